package apptest

import (
	"net/http"

	"github.com/google/uuid"

	"klasno/server/internal/api"
)

// assignHomework gives the scene's class homework by the owner.
func (s *permissionScene) assignHomework() *homeworkFixture {
	f := &homeworkFixture{teacher: s.teacher, student: s.students[0], input: s.newHomeworkInput()}
	return f.addHomework("Right triangles", 0)
}

func (s *permissionScene) newHomeworkInput() api.HomeworkInput {
	return api.HomeworkInput{Title: "Right triangles", ClassID: s.ClassID, DueAt: s.EndsAt, FileIds: api.FileIDs{}}
}

func (s *permissionScene) submitHomework(files ...api.FileRef) api.Submission {
	return decode[api.Submission](s.assignHomework().submit("Answer", files...))
}

func (s *permissionScene) getMentorThreadPath() string {
	return "/mentor-threads/" + s.students[0].listMentorThreads()[0].ID.String()
}

func init() {
	onlyStudent := []callerKind{asEnrolledStudent}
	reviewers := []callerKind{asOwner, asMentor}
	viewers := []callerKind{asEnrolledStudent, asOwner, asMentor}
	threadMembers := []callerKind{asEnrolledStudent, asMentor}

	permissionRows = append(permissionRows, []permissionRow{
		{"uploadFile", everyUser, func(s *permissionScene) reply { return s.caller.uploadFile("page.jpg", []byte("page")) }},
		{"downloadFile", viewers, func(s *permissionScene) reply {
			return s.caller.get(s.submitHomework(s.students[0].createUpload()).Files[0].Path)
		}},
		{"listHomework", everyUser, func(s *permissionScene) reply { return s.caller.get("/homework") }},
		{"getHomework", viewers, func(s *permissionScene) reply { return s.caller.get(s.assignHomework().path) }},
		// Any staff member may create homework, and only its author may replace it.
		{"saveHomework", everyStaff, func(s *permissionScene) reply {
			return s.caller.request(http.MethodPut, "/homework/"+uuid.NewString(), s.newHomeworkInput())
		}},
		{"saveHomework", onlyOwner, func(s *permissionScene) reply {
			return s.caller.request(http.MethodPut, s.assignHomework().path, s.newHomeworkInput())
		}},
		{"deleteHomework", onlyOwner, func(s *permissionScene) reply {
			return s.caller.request(http.MethodDelete, s.assignHomework().path, nil)
		}},
		{"saveSubmissionDraft", onlyStudent, func(s *permissionScene) reply {
			return s.caller.request(http.MethodPut, s.assignHomework().path+"/draft", newAnswer("Answer"))
		}},
		{"submitHomework", onlyStudent, func(s *permissionScene) reply {
			return s.caller.post(s.assignHomework().path+"/submit", newAnswer("Answer"))
		}},
		{"listHomeworkStudents", reviewers, func(s *permissionScene) reply { return s.caller.get(s.assignHomework().path + "/students") }},
		{"getSubmission", reviewers, func(s *permissionScene) reply { return s.caller.get(getSubmissionPath(s.submitHomework())) }},
		{"reviewSubmission", reviewers, func(s *permissionScene) reply { return s.caller.reviewSubmission(s.submitHomework(), "11") }},

		{"listMentorThreads", everyUser, func(s *permissionScene) reply { return s.caller.get("/mentor-threads") }},
		{"listMentorMessages", threadMembers, func(s *permissionScene) reply { return s.caller.get(s.getMentorThreadPath() + "/messages") }},
		{"sendMentorMessage", threadMembers, func(s *permissionScene) reply {
			return s.caller.post(s.getMentorThreadPath()+"/messages", api.MentorMessageInput{ClientID: uuid.New(), Text: "Hello"})
		}},
		{"markMentorThreadRead", threadMembers, func(s *permissionScene) reply {
			return s.caller.request(http.MethodPut, s.getMentorThreadPath()+"/read", api.MentorReadInput{Sequence: 1})
		}},
	}...)
}

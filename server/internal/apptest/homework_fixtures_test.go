package apptest

import (
	"bytes"
	"mime/multipart"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
	"klasno/server/internal/user"
)

// homeworkFixture is homework that is due in one day. mentor mentors student but not classmate.
type homeworkFixture struct {
	id                                  uuid.UUID
	path                                string
	input                               api.HomeworkInput
	teacher, mentor, student, classmate *actor
}

func withMentor(mentor *actor) func(*user.User) {
	return func(account *user.User) { account.MentorID = &mentor.ID }
}

func (h *harness) createHomework() *homeworkFixture {
	f := &homeworkFixture{
		id:        uuid.New(),
		teacher:   h.createUser(api.RoleTeacher, "Olena Marchenko"),
		mentor:    h.createUser(api.RoleMentor, "Natalia Koval"),
		classmate: h.createUser(api.RoleStudent, "Maksym Bondar"),
	}
	f.student = h.createUser(api.RoleStudent, "Sofia Kravets", withMentor(f.mentor))
	f.path = "/homework/" + f.id.String()
	f.input = api.HomeworkInput{
		Title: "Right triangles", Body: "Solve tasks 1-5.", ClassID: h.createClass(f.student, f.classmate).ID,
		DueAt: h.clock.Now().Add(24 * time.Hour), FileIds: api.FileIDs{},
	}
	f.save().requireOK()
	return f
}

func (f *homeworkFixture) save() reply { return f.teacher.request(http.MethodPut, f.path, f.input) }

// addHomework assigns more homework to the same class.
func (f *homeworkFixture) addHomework(title string, dueIn time.Duration) *homeworkFixture {
	added := *f
	added.id = uuid.New()
	added.path = "/homework/" + added.id.String()
	added.input.Title, added.input.DueAt = title, f.teacher.h.clock.Now().Add(dueIn)
	added.save().requireOK()
	return &added
}

func (f *homeworkFixture) saveDraft(text string, files ...api.FileRef) reply {
	return f.student.request(http.MethodPut, f.path+"/draft", newAnswer(text, files...))
}

func (f *homeworkFixture) submit(text string, files ...api.FileRef) reply {
	return f.student.post(f.path+"/submit", newAnswer(text, files...))
}

func (f *homeworkFixture) getOwnSubmission() *api.Submission {
	return decode[api.Homework](f.student.get(f.path)).Submission
}

func newAnswer(text string, files ...api.FileRef) api.AnswerInput {
	answer := api.AnswerInput{Text: text, FileIds: api.FileIDs{}}
	for _, file := range files {
		answer.FileIds = append(answer.FileIds, file.ID)
	}
	return answer
}

func getSubmissionPath(submission api.Submission) string {
	return "/submissions/" + submission.ID.String()
}

func (a *actor) reviewSubmission(submission api.Submission, grade string) reply {
	return a.request(http.MethodPut, getSubmissionPath(submission)+"/review",
		api.ReviewInput{Version: submission.Version, Grade: grade, Comment: "Check task 4."})
}

func (a *actor) newUploadRequest(name string, content []byte) *http.Request {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	require.NoError(a.h.t, form.WriteField("name", name))
	part, err := form.CreateFormFile("file", "picker-copy")
	require.NoError(a.h.t, err)
	_, err = part.Write(content)
	require.NoError(a.h.t, err)
	require.NoError(a.h.t, form.Close())
	request, err := http.NewRequest(http.MethodPost, a.h.url+"/files", &body)
	require.NoError(a.h.t, err)
	request.Header.Set("Content-Type", form.FormDataContentType())
	return request
}

func (a *actor) uploadFile(name string, content []byte) reply {
	return a.send(a.newUploadRequest(name, content))
}

func (a *actor) createUpload() api.FileRef {
	return decode[api.FileRef](a.uploadFile("page.jpg", []byte("page")))
}

func (a *actor) createUploads(count int) []api.FileRef {
	files := make([]api.FileRef, count)
	for index := range files {
		files[index] = a.createUpload()
	}
	return files
}

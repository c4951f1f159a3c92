package apptest

import (
	"encoding/json"
	"io/fs"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
	"klasno/server/internal/user"
)

// privateText is what the erased user writes, and what is written privately to them.
const privateText = "private words"

// requireNoTrace searches every row of every table for the user's ID, email, name and text.
func (h schoolHarness) requireNoTrace(subject *actor) {
	for table, rows := range h.dumpDatabase() {
		for _, trace := range []string{subject.ID.String(), subject.Email, subject.DisplayName, privateText} {
			require.NotContains(h.t, strings.Join(rows, "\n"), trace, "table %s", table)
		}
	}
}

func (h schoolHarness) listDataFiles() (paths []string) {
	require.NoError(h.t, fs.WalkDir(os.DirFS(h.Config.DataDirectory), ".", func(path string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			paths = append(paths, path)
		}
		return err
	}))
	return paths
}

// holdLessonWith has the student chat, draw, vote and raise a hand in a lesson that then ends.
func (h schoolHarness) holdLessonWith(student *actor) *lessonFixture {
	f := h.startLesson(0)
	f.enroll(student)
	socket := student.join(f.ID)
	socket.sendChat(privateText).requireOK()
	socket.drawStroke()
	socket.emit("poll:vote", buildVote(f.openPoll(), 1)).requireOK()
	socket.raiseHand()
	f.teacher.post(f.path+"/end", nil).requireOK()
	return f
}

func TestDeletionRequestIsStoredAndEmailedOnce(t *testing.T) {
	h := startSchool(t)
	student := h.createUser(api.RoleStudent, "Sofia Kravets")
	student.post("/me/deletion-request", nil).requireOK()
	h.clock.Advance(time.Hour)

	actual := decode[api.User](student.post("/me/deletion-request", nil))

	require.Equal(t, startTime, actual.DeletionRequestedAt.UTC())
	require.Len(t, h.listDeliveredMail(), 2)
	require.Equal(t, "We received your deletion request", h.mailbox.WaitForMessage(t, student.Email).Subject)
	require.Contains(t, h.mailbox.WaitForMessage(t, "office@school.example").Text, student.Email)
}

func TestErasedStudentLeavesNoPersonalDataOrFiles(t *testing.T) {
	h := startSchool(t)
	h.mailbox.IsDown.Store(true) // keeps the student's mail queued
	homework := h.createHomework()
	student := homework.student
	homework.classmate.createUpload()
	expectedFiles := h.listDataFiles()
	submission := decode[api.Submission](homework.submit(privateText, student.createUpload()))
	homework.mentor.reviewSubmission(submission, "12").requireOK()
	student.createUpload()
	thread := mentorThreadFixture{path: "/mentor-threads/" + student.listMentorThreads()[0].ID.String()}
	thread.sendMessage(student, privateText).requireOK()
	thread.sendMessage(homework.mentor, privateText).requireOK()
	h.holdLessonWith(student)
	student.post("/auth/password-reset", api.PasswordResetRequest{Email: student.Email}).requireOK()
	student.post("/me/deletion-request", nil).requireOK()

	h.erase(student)

	h.requireNoTrace(student)
	require.Equal(t, expectedFiles, h.listDataFiles())
}

// eraseDuringLesson erases a student who has chatted and raised a hand, and runs the sweep.
func (h schoolHarness) eraseDuringLesson(f *lessonFixture) *client {
	student := f.joinLate()
	student.sendChat(privateText).requireOK()
	student.raiseHand()
	h.erase(student.actor)
	h.runJob("sweep-rooms")
	return student
}

func (h schoolHarness) requireNoTraceInSnapshot(snapshot api.RoomSnapshot, subject *client) {
	encoded, err := json.Marshal(snapshot)
	require.NoError(h.t, err)
	for _, trace := range []string{subject.ID.String(), subject.DisplayName, privateText} {
		require.NotContains(h.t, string(encoded), trace)
	}
}

func TestErasedStudentIsAbsentFromLaterSnapshots(t *testing.T) {
	h := startSchool(t)
	f := h.startLesson(1)

	erased := h.eraseDuringLesson(f)

	h.requireNoTraceInSnapshot(f.students[0].join(f.ID).snapshot, erased)
}

func TestErasureSendsConnectedParticipantsASnapshotWithoutTheStudent(t *testing.T) {
	h := startSchool(t)
	f := h.startLesson(1)

	erased := h.eraseDuringLesson(f)

	h.requireNoTraceInSnapshot(receiveLatest[api.RoomSnapshot](f.clients[0], "room:snapshot"), erased)
}

func TestErasureRemovesAStudentWhoNeverJoinedFromTheHostsExpectedAttendees(t *testing.T) {
	h := startSchool(t)
	f := h.createLesson(1)
	f.teacher.post(f.path+"/open", nil).requireOK()
	host := f.teacher.join(f.ID)

	h.erase(f.students[0])
	h.runJob("sweep-rooms")

	require.Empty(t, receiveLatest[api.RoomSnapshot](host, "room:snapshot").ExpectedAttendees)
}

func TestUnenrolledStudentStaysListedAsLeft(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(1)

	f.unenroll(f.students[0])
	h.runJob("sweep-rooms")

	require.Equal(t, []api.Presence{api.PresenceConnected, api.PresenceLeft}, listPresences(f.teacher.join(f.ID).snapshot))
}

func TestErasureDeletesConsultationsThatTheUserAttendedAsAGuest(t *testing.T) {
	h := startSchool(t)
	student := h.createUser(api.RoleStudent, "Test Guest", func(account *user.User) { account.Email = consultationGuestEmail })
	h.createConsultation(0).startCall()
	h.listDeliveredMail()

	h.erase(student)

	h.requireNoTrace(student)
}

func TestErasureDeletesAnUnsentInvitationToTheUser(t *testing.T) {
	h := startSchool(t)
	h.mailbox.IsDown.Store(true)
	student := h.createUser(api.RoleStudent, "Sofia Kravets", func(account *user.User) { account.Email = consultationGuestEmail })
	h.createConsultation(time.Hour)

	h.erase(student)

	h.requireNoTrace(student)
}

func TestErasedTeacherLeavesNoPersonalDataOrRecordings(t *testing.T) {
	h := startSchool(t)
	f := h.holdLessonWith(h.createUser(api.RoleStudent, "Sofia Kravets"))
	h.createReadyRecording(f)
	f.teacher.createUpload()
	f.teacher.hostConsultation(h.buildNewConsultation(time.Hour))

	h.erase(f.teacher)

	h.requireNoTrace(f.teacher)
	require.Empty(t, h.listDataFiles())
}

func TestErasingATeacherKeepsTheStudentsGradedWork(t *testing.T) {
	h := startSchool(t)
	homework := h.createHomework()
	homework.teacher.reviewSubmission(decode[api.Submission](homework.submit("5 cm")), "12").requireOK()

	h.erase(homework.teacher)

	require.Equal(t, api.SubmissionStatusReviewed, homework.getOwnSubmission().Status)
}

func TestRefusesToEraseATeacherWithAnUpcomingLesson(t *testing.T) {
	h := startSchool(t)
	f := h.createLesson(1)

	err := h.operator.Administration.Erase(t.Context(), f.teacher.User)

	require.ErrorContains(t, err, "has unfinished lessons (1)")
	f.teacher.get(f.path).requireOK()
}

func TestUploadSweepJobDeletesAnUnattachedFile(t *testing.T) {
	h := startSchool(t)
	h.createUser(api.RoleStudent, "Sofia").createUpload()
	h.clock.Advance(25 * time.Hour)

	h.runJob("sweep-uploads")
	h.runJob("sweep-uploads")

	require.Empty(t, h.listDataFiles())
}

func TestRetentionJobDeletesAnOldRecording(t *testing.T) {
	h := schoolHarness{harness: startHarness(t, map[string]string{"RECORDING_RETENTION_DAYS": "30"})}
	h.createReadyRecording(h.createLesson(0))
	h.clock.Advance(31 * 24 * time.Hour)

	h.runJob("delete-expired-recordings")
	h.runJob("delete-expired-recordings")

	require.Empty(t, h.listDataFiles())
}

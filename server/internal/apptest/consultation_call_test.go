package apptest

import (
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
)

func buildConsultationListPath(from, to time.Time) string {
	return "/consultations?" + url.Values{"from": {from.Format(time.RFC3339)}, "to": {to.Format(time.RFC3339)}}.Encode()
}

func TestListsOwnConsultationsInRange(t *testing.T) {
	h := startHarness(t)
	f := h.createConsultation(time.Hour)
	f.host.hostConsultation(h.buildNewConsultation(48 * time.Hour))
	h.createConsultation(time.Hour)

	actual := decode[api.ConsultationList](f.host.get(buildConsultationListPath(startTime, startTime.Add(24*time.Hour))))

	require.Equal(t, []api.Consultation{f.Consultation}, actual.Consultations)
}

func TestRejectsConsultationInPast(t *testing.T) {
	h := startHarness(t)

	actual := h.createUser(api.RoleTeacher, "Host").post("/consultations", h.buildNewConsultation(-time.Hour))

	actual.requireCode(api.ErrorCodeConsultationInPast)
}

func TestRejectsGuestEmailWithHeaderLine(t *testing.T) {
	h := startHarness(t)
	request := h.buildNewConsultation(time.Hour)
	request.GuestEmail = "parent@mail.example\r\nBcc: other@mail.example"

	h.createUser(api.RoleTeacher, "Host").post("/consultations", request).requireCode(api.ErrorCodeInvalidEmail)
}

func TestRejectsConsultationWithIDOfLesson(t *testing.T) {
	h := startHarness(t)
	request := h.buildNewConsultation(time.Hour)
	request.ID = h.createLesson(0).ID

	h.createUser(api.RoleTeacher, "Host").post("/consultations", request).requireCode(api.ErrorCodeInvalidRequest)
}

func TestRejectsOpenOfConsultationBeforeLinkIsValid(t *testing.T) {
	f := startHarness(t).createConsultation(31 * time.Minute)

	f.host.post(f.path+"/open", nil).requireCode(api.ErrorCodeOutsideJoinWindow)
}

func TestGuestCannotJoinBeforeHostOpens(t *testing.T) {
	f := startHarness(t).createConsultation(0)
	guest := f.admitGuest("Test Guest")

	actual := guest.connect().emit("room:join", api.JoinCommand{RoomID: f.ID, DeviceID: guest.deviceID})

	actual.requireCode(api.ErrorCodeRoomNotOpen)
}

func TestTellsWaitingGuestThatConsultationIsLive(t *testing.T) {
	f := startHarness(t).createConsultation(0)
	guest := f.admitGuest("Test Guest").connect()

	f.host.post(f.path+"/open", nil).requireOK()

	require.Equal(t, api.LessonStatusLive, receive[api.LessonStatusEvent](guest, "lesson:status").Status)
}

func TestGuestCannotJoinAnotherConsultation(t *testing.T) {
	h := startHarness(t)
	guest := h.createConsultation(0).admitGuest("Test Guest")
	other := h.createConsultation(0)
	other.startCall()

	actual := guest.connect().emit("room:join", api.JoinCommand{RoomID: other.ID, DeviceID: guest.deviceID})

	actual.requireCode(api.ErrorCodeNotEnrolled)
}

func TestRunningConsultationOutlastsItsLink(t *testing.T) {
	h := startHarness(t)
	f := h.createConsultation(0)
	guest := f.startCall()

	h.clock.Advance(3 * time.Hour)
	h.runJob("sweep-rooms")
	h.runJob("end-abandoned-consultations")

	require.Equal(t, api.LessonStatusLive, decode[api.Consultation](guest.get(f.path)).Status)
}

func TestEmptyConsultationEndsOnceLinkExpires(t *testing.T) {
	h := startHarness(t)
	f := h.createConsultation(0)
	f.host.post(f.path+"/open", nil).requireOK()
	h.runJob("end-abandoned-consultations")
	require.Equal(t, api.LessonStatusLive, f.getStatus())

	h.clock.Advance(2*time.Hour + time.Second)
	h.runJob("end-abandoned-consultations")

	require.Equal(t, api.LessonStatusEnded, f.getStatus())
}

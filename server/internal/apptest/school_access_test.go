package apptest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
)

func (h schoolHarness) deactivate(subject *actor) {
	require.NoError(h.t, h.operator.Administration.Deactivate(h.t.Context(), subject.User))
}

func (h schoolHarness) erase(subject *actor) {
	require.NoError(h.t, h.operator.Administration.Erase(h.t.Context(), subject.User))
}

// The server's own schedule runs the sweep here, as it does after a real operator command.
func TestUserLosesAPISocketAndMediaAccessDuringALesson(t *testing.T) {
	t.Parallel()
	for name, removeAccess := range map[string]func(schoolHarness, *actor){
		"deactivated": schoolHarness.deactivate,
		"erased":      schoolHarness.erase,
	} {
		t.Run(name, func(t *testing.T) {
			h := startSchool(t)
			f := h.startLesson(2)
			student, classmatePeer := f.clients[0], f.clients[1].connectMedia()
			peer := student.connectMedia()

			removeAccess(h, student.actor)

			student.get("/me").requireCode(api.ErrorCodeUnauthenticated)
			h.anonymous().post("/auth/refresh", api.RefreshToken{RefreshToken: student.refreshToken}).requireCode(api.ErrorCodeSessionExpired)
			student.waitUntilClosed()
			_, handshakeCode := student.tryConnect()
			require.Equal(t, api.ErrorCodeUnauthenticated, handshakeCode)
			peer.waitUntilDisconnected()
			h.requireMediaRefused(student.snapshot.Media)
			require.False(t, classmatePeer.isDisconnected.Load())
		})
	}
}

func TestDeactivatedTeacherLosesSocketAndMediaDuringALesson(t *testing.T) {
	h := startSchool(t)
	f := h.startLesson(1)
	peer := f.host.connectMedia()

	h.deactivate(f.teacher)

	f.host.waitUntilClosed()
	peer.waitUntilDisconnected()
}

func TestDeactivatedUserSignsInOnlyAfterActivation(t *testing.T) {
	h, student, link := startPasswordReset(t)
	h.setPassword(link, chosenPassword).requireOK()
	h.deactivate(student)
	h.signInWithPassword(student.Email, chosenPassword).requireCode(api.ErrorCodeInvalidCredentials)

	require.NoError(t, h.operator.Users.Activate(t.Context(), student.ID))

	h.signInWithPassword(student.Email, chosenPassword).requireOK()
}

func TestDeactivationRevokesSessionsAndLinksForGood(t *testing.T) {
	h, student, link := startPasswordReset(t)

	h.deactivate(student)
	require.NoError(t, h.operator.Users.Activate(t.Context(), student.ID))

	student.get("/me").requireCode(api.ErrorCodeUnauthenticated)
	require.Equal(t, http.StatusGone, h.openPage(link).status)
}

func TestPasswordChangeEndsTheCallOfADeviceThatHasOnlyMedia(t *testing.T) {
	h := startSchool(t)
	f := h.startLesson(2)
	student, classmatePeer := f.clients[0], f.clients[1].connectMedia()
	peer := student.connectMedia()
	student.dropConnection()

	h.setPassword(h.requestResetLink(student.Email), chosenPassword).requireOK()

	peer.waitUntilDisconnected()
	require.False(t, classmatePeer.isDisconnected.Load())
}

func TestRevokedSessionLeavesTheRoomAfterARestart(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(1)
	h.restart()

	h.anonymous().post("/auth/sign-out", api.RefreshToken{RefreshToken: f.students[0].refreshToken}).requireOK()
	h.runJob("sweep-rooms")

	require.Equal(t, 1, h.Rooms.CountPresent(f.ID))
}

func TestSignOutOnAReplacedDeviceKeepsTheCall(t *testing.T) {
	h := startSchool(t)
	f := h.startLesson(1)
	secondDevice := h.startSession(f.students[0].Email).join(f.ID)

	h.anonymous().post("/auth/sign-out", api.RefreshToken{RefreshToken: f.students[0].refreshToken}).requireOK()
	h.runJob("sweep-rooms")

	secondDevice.sendChat("Still here").requireOK()
}

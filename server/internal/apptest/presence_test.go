package apptest

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
)

// waitForPresence consumes participant updates until subject has the expected presence.
func (c *client) waitForPresence(subject *client, expected api.Presence) {
	c.h.t.Helper()
	for {
		participant := receive[api.ParticipantEvent](c, "participant:update").Participant
		if participant.ID == subject.ID && participant.Presence == expected {
			return
		}
	}
}

// disconnect drops subject's connection and waits until the server has noticed.
func (c *client) disconnect(subject *client) {
	subject.dropConnection()
	c.waitForPresence(subject, api.PresenceReconnecting)
}

func (c *client) getReference() api.ParticipantReference {
	return api.ParticipantReference{RoomID: c.snapshot.RoomID, ParticipantID: c.ID}
}

func listPresences(snapshot api.RoomSnapshot) []api.Presence {
	var presences []api.Presence
	for _, participant := range snapshot.Participants {
		presences = append(presences, participant.Presence)
	}
	return presences
}

func (a *actor) tryJoin(roomID uuid.UUID) reply {
	return a.connect().emit("room:join", api.JoinCommand{RoomID: roomID, DeviceID: a.deviceID})
}

func TestRejectsJoinBeforeLessonOpens(t *testing.T) {
	f := startHarness(t).createLesson(1)

	f.students[0].tryJoin(f.ID).requireCode(api.ErrorCodeRoomNotOpen)
}

func TestRejectsJoinAfterLessonEnds(t *testing.T) {
	f := startHarness(t).startLesson(1)
	f.teacher.post(f.path+"/end", nil).requireOK()

	f.students[0].tryJoin(f.ID).requireCode(api.ErrorCodeRoomEnded)
}

func TestRejectsJoinAsSoonAsTheEndIsCommitted(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(1)

	require.NoError(t, h.DB.Model(&f.Lesson).Update("status", api.LessonStatusEnded).Error)

	f.students[0].tryJoin(f.ID).requireCode(api.ErrorCodeRoomEnded)
}

func TestRejectsJoinAsSoonAsTheStudentIsUnenrolled(t *testing.T) {
	f := startHarness(t).startLesson(1)

	f.unenroll(f.students[0])

	f.students[0].tryJoin(f.ID).requireCode(api.ErrorCodeNotEnrolled)
}

func TestRefusesMediaAccessAsSoonAsTheStudentIsUnenrolled(t *testing.T) {
	f := startHarness(t).startLesson(1)

	f.unenroll(f.students[0])

	f.students[0].requestMediaAccess(f.ID).requireCode(api.ErrorCodeNotEnrolled)
}

func TestRefusesStudentWhoIsNotEnrolledByHTTPSocketAndMedia(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(1)
	unrelated := h.createUser(api.RoleStudent, "Unrelated")

	unrelated.get(f.path).requireCode(api.ErrorCodeNotEnrolled)
	unrelated.tryJoin(f.ID).requireCode(api.ErrorCodeNotEnrolled)
	unrelated.requestMediaAccess(f.ID).requireCode(api.ErrorCodeNotEnrolled)
}

func TestLateJoinerSeesEveryoneInJoinOrder(t *testing.T) {
	late := startHarness(t).startLesson(2).joinLate()

	var actual []string
	for _, participant := range late.snapshot.Participants {
		actual = append(actual, participant.DisplayName)
	}

	require.Equal(t, []string{"Olena Marchenko", "Student 1", "Student 2", "Late Student"}, actual)
}

func TestRejoinKeepsOneParticipantPerUser(t *testing.T) {
	f := startHarness(t).startLesson(1)

	rejoined := f.students[0].join(f.ID)

	require.Equal(t, []api.Presence{api.PresenceConnected, api.PresenceConnected}, listPresences(rejoined.snapshot))
}

func TestSecondDeviceReplacesFirst(t *testing.T) {
	f := startHarness(t).startLesson(1)
	secondDevice := *f.students[0]
	secondDevice.deviceID = uuid.New()

	secondDevice.join(f.ID)

	require.Equal(t, api.ExitReasonReplaced, receive[api.ExitEvent](f.clients[0], "room:exit").Reason)
	f.clients[0].sendChat("Hello").requireCode(api.ErrorCodeNotInRoom)
}

func TestReplacedDeviceCannotReconnectAutomatically(t *testing.T) {
	f := startHarness(t).startLesson(1)
	firstDevice, secondDevice := f.students[0], *f.students[0]
	secondDevice.deviceID = uuid.New()
	secondDevice.join(f.ID)

	actual := firstDevice.connect().emit("room:join", api.JoinCommand{RoomID: f.ID, DeviceID: firstDevice.deviceID, IsReconnect: new(true)})

	actual.requireCode(api.ErrorCodeReplaced)
	firstDevice.requestMediaAccess(f.ID).requireCode(api.ErrorCodeReplaced)
}

func TestShowsDisconnectedStudentAsReconnectingForSixtySeconds(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(1)
	f.host.disconnect(f.clients[0])

	h.clock.Advance(59 * time.Second)
	h.runJob("sweep-rooms")

	require.Empty(t, drain[api.ParticipantEvent](f.host, "participant:update"))
}

func TestMarksDisconnectedStudentAsLeftAfterSixtySeconds(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(1)
	f.host.disconnect(f.clients[0])

	h.clock.Advance(60 * time.Second)
	h.runJob("sweep-rooms")

	require.Equal(t, api.PresenceLeft, receiveLatest[api.ParticipantEvent](f.host, "participant:update").Participant.Presence)
}

func TestHostLeavingKeepsLessonLiveWithNoNewHost(t *testing.T) {
	f := startHarness(t).startLesson(1)

	f.host.emit("room:leave", f.reference).requireOK()

	require.Equal(t, api.LessonStatusLive, f.getStatus())
	f.clients[0].emit("hand:lower-all", f.reference).requireCode(api.ErrorCodeHostOnly)
}

func TestJoiningAnotherRoomLeavesFirst(t *testing.T) {
	h := startHarness(t)
	first, second := h.startLesson(1), h.startLesson(0)
	student := first.clients[0]
	second.enroll(student.actor)

	student.emit("room:join", api.JoinCommand{RoomID: second.ID, DeviceID: student.deviceID}).requireOK()

	require.Equal(t, api.PresenceLeft, receiveLatest[api.ParticipantEvent](first.host, "participant:update").Participant.Presence)
}

func TestRejectsParticipantAboveLimit(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(99)
	extra := h.createUser(api.RoleStudent, "Student 100")
	f.enroll(extra)

	extra.tryJoin(f.ID).requireCode(api.ErrorCodeRoomFull)
}

func TestRestartKeepsRoomState(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(4)
	f.host.setLock(api.LockTargetBoard, true)
	f.startGroups(f.clients[:2], f.clients[2:])
	f.clients[0].sendChat("Before the restart").requireOK()
	f.clients[1].raiseHand()
	expected := f.students[0].join(f.ID).snapshot

	h.restart()

	actual := f.students[0].join(f.ID).snapshot
	require.Equal(t, expected.SpaceID, actual.SpaceID)
	require.Equal(t, expected.Groups, actual.Groups)
	require.Equal(t, expected.Chat, actual.Chat)
	require.Equal(t, expected.Hands, actual.Hands)
	require.Equal(t, expected.Moderation, actual.Moderation)
	require.False(t, slices.Contains(listPresences(actual), api.PresenceLeft))
}

package apptest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
)

func (c *client) setLock(target api.LockTarget, isLocked bool) {
	c.emit("moderation:lock", api.LockCommand{RoomID: c.snapshot.RoomID, Target: target, IsLocked: isLocked}).requireOK()
}

// leaveHostAway disconnects the host's socket and lets duration pass.
func (f *lessonFixture) leaveHostAway(duration time.Duration) {
	h := f.host.h
	f.clients[0].disconnect(f.host)
	h.runJob("sweep-rooms")
	h.clock.Advance(duration)
	h.runJob("sweep-rooms")
}

func TestChatLockRefusesStudentsButNotHost(t *testing.T) {
	f := startHarness(t).startLesson(1)

	f.host.setLock(api.LockTargetChat, true)

	f.clients[0].sendChat("Hello").requireCode(api.ErrorCodeLocked)
	f.host.sendChat("Hello").requireOK()
}

func TestLocksDoNotApplyInGroups(t *testing.T) {
	f := startHarness(t).startLesson(2)
	f.host.setLock(api.LockTargetChat, true)
	f.host.setLock(api.LockTargetMicrophone, true)

	f.startGroups(f.clients)

	require.Equal(t, api.Restrictions{}, f.clients[0].snapshot.Moderation.Restrictions)
}

func TestMuteReachesOnlyNamedStudent(t *testing.T) {
	f := startHarness(t).startLesson(2)

	f.host.emit("moderation:mute", f.clients[0].getReference()).requireOK()

	require.Equal(t, 1, receive[api.ModerationState](f.clients[0], "moderation:state").MuteCount)
	require.Empty(t, drain[any](f.clients[1], "moderation:state"))
}

func TestMuteAllReachesStudentWhoIsReconnecting(t *testing.T) {
	f := startHarness(t).startLesson(1)
	f.host.disconnect(f.clients[0])

	f.host.emit("moderation:mute-all", f.reference).requireOK()

	require.Equal(t, 1, f.students[0].join(f.ID).snapshot.Moderation.MuteCount)
}

func TestRemovedStudentReceivesNoEvents(t *testing.T) {
	f := startHarness(t).startLesson(1)

	f.host.emit("moderation:remove", f.clients[0].getReference()).requireOK()
	f.host.sendChat("Hello").requireOK()

	require.Equal(t, api.ExitReasonRemoved, receive[api.ExitEvent](f.clients[0], "room:exit").Reason)
	require.Empty(t, drain[any](f.clients[0], "chat:message"))
}

func TestRemovedStudentCannotRejoinAfterRestart(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(1)
	f.host.emit("moderation:remove", f.clients[0].getReference()).requireOK()

	h.restart()

	f.students[0].tryJoin(f.ID).requireCode(api.ErrorCodeRemoved)
	f.students[0].requestMediaAccess(f.ID).requireCode(api.ErrorCodeRemoved)
}

func TestReadmittedStudentIsToldAndCanJoin(t *testing.T) {
	f := startHarness(t).startLesson(1)
	f.host.emit("moderation:remove", f.clients[0].getReference()).requireOK()

	f.host.emit("moderation:readmit", f.clients[0].getReference()).requireOK()

	require.Equal(t, f.reference, receive[api.RoomReference](f.clients[0], "moderation:readmit"))
	f.students[0].tryJoin(f.ID).requireOK()
}

func TestHostCannotRemoveThemselves(t *testing.T) {
	f := startHarness(t).startLesson(0)

	f.host.emit("moderation:remove", f.host.getReference()).requireCode(api.ErrorCodeNotFound)
}

func TestDoesNotLockBeforeHostIsAwayForTwoMinutes(t *testing.T) {
	f := startHarness(t).startLesson(1)

	f.leaveHostAway(2*time.Minute - time.Second)

	f.clients[0].sendChat("Hello").requireOK()
}

func TestLocksStudentsInGroupsAfterHostIsAwayForTwoMinutes(t *testing.T) {
	f := startHarness(t).startLesson(2)
	f.startGroups(f.clients)

	f.leaveHostAway(2 * time.Minute)

	expected := api.Restrictions{Microphone: true, Camera: true, Chat: true, Board: true}
	require.Equal(t, expected, receiveLatest[api.ModerationState](f.clients[0], "moderation:state").Restrictions)
}

func TestUnlocksWhenHostReturns(t *testing.T) {
	f := startHarness(t).startLesson(1)
	f.leaveHostAway(2 * time.Minute)

	f.teacher.join(f.ID)

	require.Equal(t, api.Restrictions{}, receiveLatest[api.ModerationState](f.clients[0], "moderation:state").Restrictions)
}

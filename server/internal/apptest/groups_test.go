package apptest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
)

func (f *lessonFixture) move(subject *client, spaceID uuid.UUID) reply {
	return f.host.emit("groups:move", api.GroupMoveCommand{RoomID: f.ID, ParticipantID: subject.ID, SpaceID: spaceID})
}

func TestStartedGroupsEqualPreview(t *testing.T) {
	f := startHarness(t).startLesson(7)
	preview := decode[api.GroupAssignment](f.host.emit("groups:preview", api.GroupPreviewCommand{RoomID: f.ID, Size: 2}))

	f.host.emit("groups:assign", preview).requireOK()

	snapshot := f.host.receiveSnapshot()
	memberIDs := map[uuid.UUID][]uuid.UUID{}
	for _, participant := range snapshot.Participants {
		memberIDs[participant.SpaceID] = append(memberIDs[participant.SpaceID], participant.ID)
	}
	require.Len(t, snapshot.Groups, 3)
	for index, group := range snapshot.Groups {
		require.ElementsMatch(t, preview.Groups[index], memberIDs[group.ID])
	}
}

func TestRejectsGroupsWithOneStudent(t *testing.T) {
	f := startHarness(t).startLesson(1)

	f.host.emit("groups:preview", api.GroupPreviewCommand{RoomID: f.ID, Size: 2}).requireCode(api.ErrorCodeTooFewStudents)
}

func TestRejectsSecondStartOfGroups(t *testing.T) {
	f := startHarness(t).startLesson(2)
	f.startGroups(f.clients)

	f.host.emit("groups:assign", api.GroupAssignment{RoomID: f.ID, Groups: [][]uuid.UUID{{f.clients[0].ID}}}).requireCode(api.ErrorCodeGroupsRunning)
}

func TestChatAndReactionsStayInGroup(t *testing.T) {
	f := startHarness(t).startLesson(4)
	f.startGroups(f.clients[:2], f.clients[2:])

	f.clients[0].sendChat("Group one").requireOK()
	f.clients[0].emit("reaction", api.ReactionCommand{RoomID: f.ID, Emoji: api.EmojiClap}).requireOK()

	for _, name := range []string{"chat:message", "reaction"} {
		require.Len(t, drain[any](f.clients[1], name), 1)
		require.Empty(t, drain[any](f.clients[2], name))
		require.Empty(t, drain[any](f.host, name))
	}
	require.Empty(t, f.students[2].join(f.ID).snapshot.Chat.Messages)
}

func TestReconnectingStudentReturnsToSameGroup(t *testing.T) {
	f := startHarness(t).startLesson(5)
	f.startGroups(f.clients[:3], f.clients[3:])
	f.host.disconnect(f.clients[0])

	actual := f.students[0].join(f.ID).snapshot.SpaceID

	require.Equal(t, f.clients[0].snapshot.SpaceID, actual)
}

func TestLateStudentJoinsSmallestGroup(t *testing.T) {
	f := startHarness(t).startLesson(5)
	f.startGroups(f.clients[:3], f.clients[3:])

	actual := f.joinLate().snapshot.SpaceID

	require.Equal(t, f.clients[3].snapshot.SpaceID, actual)
}

func TestMovedStudentReceivesChatOfNewGroup(t *testing.T) {
	f := startHarness(t).startLesson(4)
	f.startGroups(f.clients[:2], f.clients[2:])
	f.clients[2].sendChat("Group two").requireOK()

	f.move(f.clients[0], f.clients[2].snapshot.SpaceID).requireOK()

	require.Equal(t, []string{"Group two"}, listTexts(f.clients[0].receiveSnapshot().Chat.Messages))
}

func TestVisitingHostIsVisibleInGroup(t *testing.T) {
	f := startHarness(t).startLesson(2)
	f.startGroups(f.clients)
	groupID := f.clients[0].snapshot.SpaceID

	f.move(f.host, groupID).requireOK()

	actual := receiveLatest[api.ParticipantEvent](f.clients[0], "participant:update").Participant
	require.Equal(t, f.host.ID, actual.ID)
	require.Equal(t, groupID, actual.SpaceID)
}

func TestRejectsMoveToSpaceOfAnotherLesson(t *testing.T) {
	h := startHarness(t)
	f, other := h.startLesson(2), h.startLesson(0)
	f.startGroups(f.clients)

	f.move(f.host, other.ID).requireCode(api.ErrorCodeNotFound)
}

func TestReturnAllRestoresMainChat(t *testing.T) {
	f := startHarness(t).startLesson(2)
	f.host.sendChat("Main room").requireOK()
	f.startGroups(f.clients)
	f.clients[0].sendChat("Group").requireOK()

	f.host.emit("groups:return", f.reference).requireOK()

	actual := f.clients[0].receiveSnapshot()
	require.Equal(t, f.ID, actual.SpaceID)
	require.Equal(t, []string{"Main room"}, listTexts(actual.Chat.Messages))
}

package apptest

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
)

func (c *client) raiseHand() {
	c.emit("hand", api.HandCommand{RoomID: c.snapshot.RoomID, IsRaised: true}).requireOK()
}

func (c *client) receiveHandOrder() []uuid.UUID {
	ids := []uuid.UUID{}
	for _, hand := range receiveLatest[api.HandsEvent](c, "hand").Hands {
		ids = append(ids, hand.ParticipantID)
	}
	return ids
}

func TestLoweringFourthOfTenHandsKeepsOrder(t *testing.T) {
	f := startHarness(t).startLesson(10)
	var raisedIDs []uuid.UUID
	for _, student := range slices.Backward(f.clients) {
		student.raiseHand()
		raisedIDs = append(raisedIDs, student.ID)
	}

	f.host.emit("hand", api.HandCommand{RoomID: f.ID, ParticipantID: new(raisedIDs[3])}).requireOK()

	require.Equal(t, slices.Delete(raisedIDs, 3, 4), f.host.receiveHandOrder())
}

func TestRaisingTwiceKeepsPosition(t *testing.T) {
	f := startHarness(t).startLesson(2)
	f.clients[0].raiseHand()
	f.clients[1].raiseHand()

	f.clients[0].raiseHand()

	require.Equal(t, []uuid.UUID{f.clients[0].ID, f.clients[1].ID}, f.host.receiveHandOrder())
}

func TestLowersAllHands(t *testing.T) {
	f := startHarness(t).startLesson(2)
	f.clients[0].raiseHand()
	f.clients[1].raiseHand()

	f.host.emit("hand:lower-all", f.reference).requireOK()

	require.Empty(t, f.clients[0].receiveHandOrder())
}

func TestStudentCannotLowerAnotherHand(t *testing.T) {
	f := startHarness(t).startLesson(2)
	f.clients[0].raiseHand()

	f.clients[1].emit("hand", api.HandCommand{RoomID: f.ID, ParticipantID: &f.clients[0].ID}).requireCode(api.ErrorCodeHostOnly)
}

func TestHandSurvivesLongDisconnect(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(2)
	f.clients[0].raiseHand()
	f.clients[1].raiseHand()
	f.host.disconnect(f.clients[0])
	h.clock.Advance(5 * time.Minute)
	h.runJob("sweep-rooms")

	f.students[0].join(f.ID)

	require.Equal(t, []uuid.UUID{f.clients[0].ID, f.clients[1].ID}, f.host.receiveHandOrder())
}

func TestHandReachesHostFromGroup(t *testing.T) {
	f := startHarness(t).startLesson(2)
	f.startGroups(f.clients)

	f.clients[1].raiseHand()

	require.Equal(t, []uuid.UUID{f.clients[1].ID}, f.host.receiveHandOrder())
}

func TestReactionCarriesSenderName(t *testing.T) {
	f := startHarness(t).startLesson(1)

	f.clients[0].emit("reaction", api.ReactionCommand{RoomID: f.ID, Emoji: api.EmojiHeart}).requireOK()

	actual := receive[api.ReactionEvent](f.host, "reaction")
	require.Equal(t, "Student 1", actual.SenderName)
	require.Equal(t, api.EmojiHeart, actual.Emoji)
}

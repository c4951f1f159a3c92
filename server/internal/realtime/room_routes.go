package realtime

import (
	"context"

	"github.com/jonboulle/clockwork"

	"klasno/server/internal/api"
	"klasno/server/internal/room"
	"klasno/server/internal/room/hand"
	"klasno/server/internal/room/moderation"
	"klasno/server/internal/room/reaction"
	"klasno/server/internal/room/roomchat"
	"klasno/server/internal/roomlifecycle"
)

var (
	// joinRateLimit is low because a join builds a whole snapshot under the room's lock.
	joinRateLimit     = RateLimit{Burst: 10, PerSecond: 1}
	reactionRateLimit = RateLimit{Burst: 10, PerSecond: 3}
)

// NewTimeRoute answers time:sync, from which the app measures its clock offset.
func NewTimeRoute(clock clockwork.Clock) Route {
	return NewQuery("time:sync", defaultRateLimit, func(context.Context, room.Caller, api.Empty) (api.Health, error) {
		return api.Health{ServerTime: clock.Now()}, nil
	})
}

// NewLifecycleRoutes routes the events that put people into a room or move them.
func NewLifecycleRoutes(lifecycle *roomlifecycle.Service) []Route {
	return []Route{
		NewQuery("lobby:enter", defaultRateLimit, lifecycle.EnterLobby),
		NewCommand("lobby:leave", defaultRateLimit, lifecycle.LeaveLobby),
		NewCommand("room:join", joinRateLimit, lifecycle.Join),
		NewCommand("room:leave", defaultRateLimit, lifecycle.Leave),
		NewQuery("groups:preview", defaultRateLimit, lifecycle.PreviewGroups),
		NewCommand("groups:assign", defaultRateLimit, lifecycle.StartGroups),
		NewCommand("groups:move", defaultRateLimit, lifecycle.MoveParticipant),
		NewCommand("groups:return", defaultRateLimit, lifecycle.ReturnAll),
		NewCommand("moderation:remove", defaultRateLimit, lifecycle.RemoveParticipant),
		NewCommand("moderation:readmit", defaultRateLimit, lifecycle.ReadmitParticipant),
	}
}

// NewConversationRoutes routes hands, reactions, chat and the host's mutes and locks.
func NewConversationRoutes(hands *hand.Service, reactions *reaction.Service, chat *roomchat.Service, moderator *moderation.Service) []Route {
	return []Route{
		NewCommand("hand", defaultRateLimit, hands.SetHand),
		NewCommand("hand:lower-all", defaultRateLimit, hands.LowerAll),
		NewCommand("reaction", reactionRateLimit, reactions.SendReaction),
		NewQuery("chat:message", chatRateLimit, chat.SendMessage),
		NewQuery("chat:history", defaultRateLimit, chat.ListHistory),
		NewCommand("chat:delete", defaultRateLimit, chat.DeleteMessage),
		NewCommand("moderation:mute", defaultRateLimit, moderator.MuteOne),
		NewCommand("moderation:mute-all", defaultRateLimit, moderator.MuteAll),
		NewCommand("moderation:lock", defaultRateLimit, moderator.SetLock),
	}
}

package main

import (
	"context"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"

	"klasno/server/internal/api"
)

// sendCommand only logs a refusal: a lock or a closed poll is normal in a lesson.
func (a *attendee) sendCommand(ctx context.Context, name string, payload any) {
	a.logError(a.getSocket().Send(ctx, name, payload, nil))
}

func (a *attendee) sendMessage(ctx context.Context, text string) {
	a.sendCommand(ctx, "chat:message", api.ChatMessageCommand{
		RoomID: a.roomID, SpaceID: a.getSnapshot().SpaceID, ClientID: uuid.New(), Text: text,
	})
}

func (a *attendee) sendReaction(ctx context.Context, emoji api.Emoji) {
	a.sendCommand(ctx, "reaction", api.ReactionCommand{RoomID: a.roomID, Emoji: emoji})
}

func (a *attendee) setHand(ctx context.Context, isRaised bool) {
	a.sendCommand(ctx, "hand", api.HandCommand{RoomID: a.roomID, IsRaised: isRaised})
}

func (a *attendee) speak(ctx context.Context, duration time.Duration) {
	if !a.getSnapshot().Moderation.Restrictions.Microphone {
		a.logError(a.media.speak(ctx, duration))
	}
}

// sleepRandomly sleeps for minimum to maximum, and reports false if ctx ends first.
func sleepRandomly(ctx context.Context, minimum, maximum time.Duration) bool {
	return sleep(ctx, minimum+rand.N(maximum-minimum))
}

func pickRandomly[Item any](items []Item) Item {
	return items[rand.N(len(items))]
}

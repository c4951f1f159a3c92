// Package roomchat gives each space of a room its own chat thread.
package roomchat

import (
	"context"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/chat"
	"klasno/server/internal/event"
	"klasno/server/internal/room"
)

// Service sends, lists and deletes the messages of a room.
type Service struct {
	rooms    *room.Registry
	messages *chat.Store
	retries  *event.RetryTracker
}

// NewService returns a Service.
func NewService(rooms *room.Registry, messages *chat.Store) *Service {
	return &Service{rooms: rooms, messages: messages, retries: event.NewRetryTracker()}
}

// SendMessage stores a message and publishes it once to the caller's space, the caller included.
func (s *Service) SendMessage(ctx context.Context, caller room.Caller, command api.ChatMessageCommand) (message api.ChatMessage, err error) {
	err = s.rooms.WithParticipant(caller, command.RoomID, func(current *room.Room, sender *room.Participant) error {
		if err := sender.RequireSpace(command.SpaceID); err != nil {
			return err
		}
		if current.GetRestrictions(sender).Chat {
			return apperror.Forbidden(api.ErrorCodeLocked, "the chat is locked")
		}
		var isNew bool
		message, isNew, err = s.messages.Append(ctx, chat.Draft{
			ThreadID: sender.SpaceID,
			RoomID:   &current.ID,
			ClientID: command.ClientID,
			Sender:   api.Person{ID: sender.ID, DisplayName: sender.DisplayName},
			IsGuest:  sender.UserID == nil,
			Text:     command.Text,
		})
		if s.retries.RecordAttempt(command.ClientID, isNew, err) {
			current.PublishToSpace(sender.SpaceID, "chat:message", message)
		}
		return err
	})
	return message, err
}

// ListHistory returns earlier messages of the caller's space.
func (s *Service) ListHistory(ctx context.Context, caller room.Caller, command api.ChatHistoryCommand) (page api.ChatPage, err error) {
	err = s.rooms.WithParticipant(caller, command.RoomID, func(_ *room.Room, viewer *room.Participant) error {
		page, err = s.messages.ListPage(ctx, viewer.SpaceID, command.BeforeSequence)
		return err
	})
	return page, err
}

// DeleteMessage deletes a message of the host's current space.
func (s *Service) DeleteMessage(ctx context.Context, caller room.Caller, command api.ChatMessageReference) error {
	return s.rooms.WithHost(caller, command.RoomID, func(current *room.Room, host *room.Participant) error {
		if err := s.messages.Delete(ctx, host.SpaceID, command.MessageID); err != nil {
			return err
		}
		current.PublishToSpace(host.SpaceID, "chat:delete", command)
		return nil
	})
}

// AddToSnapshot is a room.Hooks function.
func (s *Service) AddToSnapshot(ctx context.Context, current *room.Room, viewer *room.Participant, snapshot *api.RoomSnapshot) (err error) {
	snapshot.Chat, err = room.ReadCached(current, "chat:"+viewer.SpaceID.String(), func() (api.ChatPage, error) {
		return s.messages.ListPage(ctx, viewer.SpaceID, chat.LatestSequence)
	})
	return err
}

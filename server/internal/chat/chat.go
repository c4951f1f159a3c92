// Package chat stores the messages of any thread: a space of a room, or a mentor thread.
// Callers check permissions, serialize the appends to one thread, and publish the events.
package chat

import (
	"context"
	"fmt"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/text"
)

const (
	maxTextLength = 1000
	pageSize      = 50
	// LatestSequence makes ListPage return the newest page.
	LatestSequence = math.MaxInt64
)

const messageColumns = "id, thread_id, sequence, client_id, sender_id, sender_name, text, sent_at"

// Draft is a message that has not been stored.
type Draft struct {
	ThreadID uuid.UUID
	// RoomID is nil in a mentor thread.
	RoomID   *uuid.UUID
	ClientID uuid.UUID
	Sender   api.Person
	IsGuest  bool
	Text     string
}

// Store reads and writes chat_messages.
type Store struct {
	db    *gorm.DB
	clock clockwork.Clock
}

// NewStore returns a Store on db, which may be a transaction.
func NewStore(db *gorm.DB, clock clockwork.Clock) *Store { return &Store{db: db, clock: clock} }

// Append validates and stores draft. If its sender has already used the ClientID in this thread,
// it returns that message with isNew false, or not_found if the message has been deleted.
func (s *Store) Append(ctx context.Context, draft Draft) (message api.ChatMessage, isNew bool, err error) {
	content, err := text.ParseRequired("text", draft.Text, maxTextLength)
	if err != nil {
		return message, false, err
	}
	senderUserID := &draft.Sender.ID
	if draft.IsGuest {
		senderUserID = nil
	}
	id := uuid.Must(uuid.NewV7())
	// The no-op update makes RETURNING yield the existing row of a resend.
	result := s.db.WithContext(ctx).Raw(`
		INSERT INTO chat_messages (id, thread_id, room_id, client_id, sender_id, sender_user_id, sender_name, text, sent_at)
		VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
		ON CONFLICT (thread_id, sender_id, client_id) DO UPDATE SET client_id = excluded.client_id
			WHERE chat_messages.deleted_at IS NULL
		RETURNING `+messageColumns,
		id, draft.ThreadID, draft.RoomID, draft.ClientID, draft.Sender.ID, senderUserID, draft.Sender.DisplayName,
		content, s.clock.Now().Truncate(time.Millisecond)).Scan(&message)
	if result.Error != nil {
		return message, false, fmt.Errorf("store chat message: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return message, false, apperror.NotFound("the message with clientId %s has been deleted", draft.ClientID)
	}
	return message, message.ID == id, nil
}

// ListPage returns the messages that precede beforeSequence, oldest first.
func (s *Store) ListPage(ctx context.Context, threadID uuid.UUID, beforeSequence int64) (api.ChatPage, error) {
	messages := []api.ChatMessage{}
	err := s.db.WithContext(ctx).Raw(`
		SELECT `+messageColumns+` FROM chat_messages
		WHERE thread_id = ? AND sequence < ? AND deleted_at IS NULL
		ORDER BY sequence DESC LIMIT ?`, threadID, beforeSequence, pageSize+1).Scan(&messages).Error
	page := api.ChatPage{Messages: messages[:min(len(messages), pageSize)], HasEarlier: len(messages) > pageSize}
	slices.Reverse(page.Messages)
	return page, err
}

// Delete erases the text of a message. The row stays, so that a resend cannot restore it.
func (s *Store) Delete(ctx context.Context, threadID, messageID uuid.UUID) error {
	result := s.db.WithContext(ctx).Exec(
		"UPDATE chat_messages SET text = '', deleted_at = ? WHERE thread_id = ? AND id = ?", s.clock.Now(), threadID, messageID)
	if result.Error == nil && result.RowsAffected == 0 {
		return apperror.NotFound("message %s is not in thread %s", messageID, threadID)
	}
	return result.Error
}

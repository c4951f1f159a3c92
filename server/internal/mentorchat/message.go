package mentorchat

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/auth"
	"klasno/server/internal/chat"
)

// ListMessages returns the page before beforeSequence, or the latest page if it is nil.
func (s *Service) ListMessages(ctx context.Context, viewer auth.Principal, threadID uuid.UUID, beforeSequence *int64) (api.ChatPage, error) {
	if _, err := s.getOpenThread(ctx, viewer.ID, threadID); err != nil {
		return api.ChatPage{}, err
	}
	if beforeSequence == nil {
		beforeSequence = new(int64(chat.LatestSequence))
	}
	return chat.NewStore(s.db, s.clock).ListPage(ctx, threadID, *beforeSequence)
}

// SendMessage stores the message once per clientId and publishes it to both members.
func (s *Service) SendMessage(ctx context.Context, sender auth.Principal, threadID uuid.UUID, input api.MentorMessageInput) (api.ChatMessage, error) {
	members, err := s.getOpenThread(ctx, sender.ID, threadID)
	if err != nil {
		return api.ChatMessage{}, err
	}
	if !s.sendThrottle.Allow(sender.ID.String()) {
		return api.ChatMessage{}, apperror.RateLimited("the limit is %d messages, then one per %s", sendBurst, sendInterval)
	}
	var message api.ChatMessage
	var isNew bool
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock makes a thread's messages commit in sequence order, so a read position skips none.
		err := tx.Exec("SELECT FROM mentor_threads WHERE id = ? FOR UPDATE", threadID).Error
		if err != nil {
			return fmt.Errorf("lock mentor thread: %w", err)
		}
		message, isNew, err = chat.NewStore(tx, s.clock).Append(ctx, chat.Draft{
			ThreadID: threadID,
			ClientID: input.ClientID,
			Sender:   api.Person{ID: sender.ID, DisplayName: sender.DisplayName},
			Text:     input.Text,
		})
		return err
	})
	if s.sendRetries.RecordAttempt(input.ClientID, isNew, err) {
		s.publisher.Publish("mentor:message", message, members.listChannels()...)
	}
	return message, err
}

// MarkRead advances the reader's position to the last message at or before sequence.
func (s *Service) MarkRead(ctx context.Context, reader auth.Principal, threadID uuid.UUID, sequence int64) error {
	members, err := s.getOpenThread(ctx, reader.ID, threadID)
	if err != nil {
		return err
	}
	column := "mentor_read_sequence"
	if reader.ID == members.StudentID {
		column = "student_read_sequence"
	}
	read := api.MentorReadEvent{ThreadID: threadID, ReaderID: reader.ID}
	result := s.db.WithContext(ctx).Raw(`
		UPDATE mentor_threads SET `+column+` = latest.sequence
		FROM (SELECT max(sequence) AS sequence FROM chat_messages WHERE thread_id = ? AND sequence <= ?) latest
		WHERE id = ? AND `+column+` < latest.sequence
		RETURNING latest.sequence`, threadID, sequence, threadID).Scan(&read.Sequence)
	if result.Error != nil {
		return fmt.Errorf("store read position: %w", result.Error)
	}
	if result.RowsAffected > 0 {
		s.publisher.Publish("mentor:read", read, members.listChannels()...)
	}
	return nil
}

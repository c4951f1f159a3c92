// Package mentorchat holds the private thread between a student and their current mentor.
package mentorchat

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/auth"
	"klasno/server/internal/event"
	"klasno/server/internal/throttle"
)

const (
	sendBurst    = 10
	sendInterval = 500 * time.Millisecond
)

// currentPairsSQL selects each active student with their active mentor.
const currentPairsSQL = `
	SELECT student.id AS student_id, student.display_name AS student_name,
		mentor.id AS mentor_id, mentor.display_name AS mentor_name
	FROM users student JOIN users mentor ON mentor.id = student.mentor_id
	WHERE student.deactivated_at IS NULL AND mentor.deactivated_at IS NULL
		AND (student.id = @viewer OR student.mentor_id = @viewer)
`

// Service writes mentor_threads, and stores messages through the chat package.
type Service struct {
	db           *gorm.DB
	clock        clockwork.Clock
	publisher    event.Publisher
	sendThrottle *throttle.Throttle
	sendRetries  *event.RetryTracker
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, clock clockwork.Clock, publisher event.Publisher) *Service {
	return &Service{
		db: db, clock: clock, publisher: publisher,
		sendThrottle: throttle.New(clock, sendBurst, sendInterval), sendRetries: event.NewRetryTracker(),
	}
}

// ListThreads returns the viewer's threads, and first creates those that a roster change has made possible.
func (s *Service) ListThreads(ctx context.Context, viewer auth.Principal) ([]api.MentorThread, error) {
	db := s.db.WithContext(ctx)
	values := map[string]any{"viewer": viewer.ID}
	err := db.Exec(`
		INSERT INTO mentor_threads (student_id, mentor_id)
		SELECT student_id, mentor_id FROM (`+currentPairsSQL+`) pairs ORDER BY student_id
		ON CONFLICT DO NOTHING`, values).Error
	if err != nil {
		return nil, fmt.Errorf("create mentor threads: %w", err)
	}

	var rows []struct {
		ID               uuid.UUID
		Peer             api.Person      `gorm:"embedded;embeddedPrefix:peer_"`
		LastMessage      api.ChatMessage `gorm:"embedded;embeddedPrefix:last_"`
		UnreadCount      int
		ReadSequence     int64
		PeerReadSequence int64
	}
	err = db.Raw(`
		WITH threads AS (
			SELECT id,
				CASE WHEN student_id = @viewer THEN mentor_id ELSE student_id END AS peer_id,
				CASE WHEN student_id = @viewer THEN mentor_name ELSE student_name END AS peer_display_name,
				CASE WHEN student_id = @viewer THEN student_read_sequence ELSE mentor_read_sequence END AS read_sequence,
				CASE WHEN student_id = @viewer THEN mentor_read_sequence ELSE student_read_sequence END AS peer_read_sequence
			FROM mentor_threads JOIN (`+currentPairsSQL+`) pairs USING (student_id, mentor_id)
		)
		SELECT threads.*, latest.*, (
			SELECT count(*) FROM chat_messages
			WHERE thread_id = threads.id AND sequence > read_sequence AND sender_id = peer_id
		) AS unread_count
		FROM threads
		LEFT JOIN LATERAL (
			SELECT id AS last_id, thread_id AS last_thread_id, sequence AS last_sequence, client_id AS last_client_id,
				sender_id AS last_sender_id, sender_name AS last_sender_name, text AS last_text, sent_at AS last_sent_at
			FROM chat_messages WHERE thread_id = threads.id ORDER BY sequence DESC LIMIT 1
		) latest ON true
		ORDER BY last_sequence DESC NULLS LAST, peer_display_name, peer_id`, values).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list mentor threads: %w", err)
	}

	threads := make([]api.MentorThread, len(rows))
	for index, row := range rows {
		threads[index] = api.MentorThread{
			ID: row.ID, Peer: row.Peer, UnreadCount: row.UnreadCount,
			ReadSequence: row.ReadSequence, PeerReadSequence: row.PeerReadSequence,
		}
		if row.LastMessage.ID != uuid.Nil {
			threads[index].LastMessage = &row.LastMessage
		}
	}
	return threads, nil
}

type thread struct {
	StudentID uuid.UUID
	MentorID  uuid.UUID
	IsCurrent bool
}

func (t thread) listChannels() []event.Channel {
	return event.UserChannels([]uuid.UUID{t.StudentID, t.MentorID})
}

// getOpenThread returns a thread of viewerID whose student still has the same mentor.
func (s *Service) getOpenThread(ctx context.Context, viewerID, id uuid.UUID) (thread, error) {
	var found thread
	result := s.db.WithContext(ctx).Raw(`
		SELECT student_id, mentor_id, pairs.student_name IS NOT NULL AS is_current
		FROM mentor_threads LEFT JOIN (`+currentPairsSQL+`) pairs USING (student_id, mentor_id)
		WHERE id = @id`, map[string]any{"viewer": viewerID, "id": id}).Scan(&found)
	switch {
	case result.Error != nil:
		return found, fmt.Errorf("read mentor thread: %w", result.Error)
	case result.RowsAffected == 0:
		return found, apperror.NotFound("mentor thread %s does not exist", id)
	case viewerID != found.StudentID && viewerID != found.MentorID:
		return found, apperror.Forbidden(api.ErrorCodeForbidden, "the caller is not a member of mentor thread %s", id)
	case !found.IsCurrent:
		return found, apperror.Forbidden(api.ErrorCodeMentorChanged, "the mentorship of thread %s has ended", id)
	}
	return found, nil
}

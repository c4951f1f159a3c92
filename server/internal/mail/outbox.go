package mail

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
)

const (
	defaultLifetime = 7 * 24 * time.Hour
	insertBatchSize = 1000
)

type outgoingMail struct {
	ID           int64 `gorm:"->"`
	UserID       *uuid.UUID
	Recipient    string
	Content      Message `gorm:"serializer:json"`
	IsBulk       bool
	NotAfter     time.Time
	AttemptCount int
	RetryAt      *time.Time
}

func (outgoingMail) TableName() string { return "outgoing_mail" }

// Outbox queues messages for the Sender, which may run in another process.
type Outbox struct {
	clock clockwork.Clock
}

// NewOutbox returns an Outbox.
func NewOutbox(clock clockwork.Clock) *Outbox {
	return &Outbox{clock: clock}
}

// Enqueue stores messages in tx, so they are sent only if tx commits.
func (o *Outbox) Enqueue(tx *gorm.DB, messages ...Message) error {
	rows := make([]outgoingMail, len(messages))
	for index, message := range messages {
		if message.NotAfter.IsZero() {
			message.NotAfter = o.clock.Now().Add(defaultLifetime)
		}
		rows[index] = outgoingMail{
			UserID:    message.UserID,
			Recipient: message.To,
			Content:   message,
			IsBulk:    message.IsBulk,
			NotAfter:  message.NotAfter,
		}
	}
	if err := tx.CreateInBatches(rows, insertBatchSize).Error; err != nil {
		return fmt.Errorf("enqueue %d messages: %w", len(messages), err)
	}
	return nil
}

// DeleteQueued drops the unsent messages to recipient.
func DeleteQueued(db *gorm.DB, recipient string) error {
	return db.Delete(&outgoingMail{}, "recipient = ?", recipient).Error
}

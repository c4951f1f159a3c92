package mail

import (
	"context"
	"fmt"
	"log/slog"
	netmail "net/mail"
	"strings"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
)

const (
	pollInterval     = 250 * time.Millisecond
	maxOutageBackoff = 30 * time.Second
	firstRetryDelay  = time.Minute
	// maxAttemptCount gives a refused message about 17 hours, at doubling delays.
	maxAttemptCount = 11
	sendBatchSize   = 20
)

// Sender delivers the queued messages. One Sender runs per database. Delivery is at least once:
// a crash between the SMTP server's acceptance and the row's deletion repeats that message.
type Sender struct {
	db     *gorm.DB
	clock  clockwork.Clock
	server smtpServer
	from   *netmail.Address
}

// NewSender validates smtpURL and from, and opens no connection.
func NewSender(db *gorm.DB, clock clockwork.Clock, smtpURL, from string) (*Sender, error) {
	server, err := parseSMTPURL(smtpURL)
	if err != nil {
		return nil, err
	}
	fromAddress, err := netmail.ParseAddress(from)
	if err != nil {
		return nil, fmt.Errorf("MAIL_FROM %q is not an email address: %w", from, err)
	}
	return &Sender{db: db, clock: clock, server: server, from: fromAddress}, nil
}

// Run delivers messages until ctx is cancelled, and backs off while SMTP or the database is down.
func (s *Sender) Run(ctx context.Context) error {
	delay := pollInterval
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(delay):
		}
		if err := s.DeliverDue(ctx); err != nil && ctx.Err() == nil {
			delay = min(2*delay, maxOutageBackoff)
			slog.WarnContext(ctx, "mail delivery failed", "error", err, "retry_delay", delay)
		} else {
			delay = pollInterval
		}
	}
}

// DeliverDue attempts every message that is due. After an error the remaining ones stay queued.
func (s *Sender) DeliverDue(ctx context.Context) error {
	for {
		rows, err := s.loadBatch(ctx)
		if err != nil || len(rows) == 0 {
			return err
		}
		if err := s.deliverBatch(ctx, rows); err != nil {
			return fmt.Errorf("deliver through %s: %w", s.server.address, err)
		}
	}
}

func (s *Sender) loadBatch(ctx context.Context) ([]outgoingMail, error) {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	expired := db.Where("not_after < ?", now).Delete(&outgoingMail{})
	if expired.Error != nil {
		return nil, fmt.Errorf("delete expired mail: %w", expired.Error)
	}
	if expired.RowsAffected > 0 {
		slog.WarnContext(ctx, "mail expired before delivery", "message_count", expired.RowsAffected)
	}
	var rows []outgoingMail
	err := db.Where("retry_at IS NULL OR retry_at <= ?", now).
		Order("is_bulk, not_after, id").Limit(sendBatchSize).Find(&rows).Error
	return rows, err
}

func (s *Sender) deliverBatch(ctx context.Context, rows []outgoingMail) error {
	sessionContext, closeSession := context.WithCancel(ctx)
	defer closeSession()
	_, domain, _ := strings.Cut(s.from.Address, "@")
	session, err := s.server.openSession(sessionContext, domain)
	if err != nil {
		return err
	}
	for _, row := range rows {
		// An earlier message of the batch may have been slow. The next loadBatch deletes this one.
		if s.clock.Now().After(row.NotAfter) {
			continue
		}
		if err := s.deliverMessage(ctx, session, row); err != nil {
			return err
		}
	}
	// Every message is already accepted or rescheduled, so a failed QUIT loses nothing.
	_ = session.client.Quit()
	return nil
}

func (s *Sender) deliverMessage(ctx context.Context, session *smtpSession, row outgoingMail) error {
	// The outcome is recorded during shutdown too, or a restart would repeat the message.
	db := s.db.WithContext(context.WithoutCancel(ctx))
	body, err := renderMessage(s.from.String(), row)
	if err != nil {
		slog.ErrorContext(ctx, "mail dropped: it cannot be encoded", "mail_id", row.ID, "error", err)
		return db.Delete(&row).Error
	}
	refusal, err := session.sendMessage(s.from.Address, row.Recipient, body)
	if err != nil {
		return err
	}
	if refusal == nil {
		return db.Delete(&row).Error
	}

	// A 5xx reply is retried too: relays also use it for an exhausted quota or a wrong setting.
	attemptCount := row.AttemptCount + 1
	slog.WarnContext(ctx, "mail refused", "mail_id", row.ID, "user_id", row.UserID,
		"smtp_code", refusal.Code, "attempt_count", attemptCount, "max_attempt_count", maxAttemptCount)
	if attemptCount == maxAttemptCount {
		return db.Delete(&row).Error
	}
	retryAt := s.clock.Now().Add(firstRetryDelay << row.AttemptCount)
	return db.Model(&row).Updates(outgoingMail{AttemptCount: attemptCount, RetryAt: &retryAt}).Error
}

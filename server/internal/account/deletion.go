package account

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"klasno/server/internal/api"
	"klasno/server/internal/mail"
	"klasno/server/internal/user"
)

// School is the recipient of deletion requests.
type School struct {
	Email  string
	Locale api.Locale
}

// DeletionRequests records users' requests to be erased.
type DeletionRequests struct {
	db     *gorm.DB
	clock  clockwork.Clock
	users  *user.Service
	outbox *mail.Outbox
	school School
}

// NewDeletionRequests returns a DeletionRequests service.
func NewDeletionRequests(db *gorm.DB, clock clockwork.Clock, school School) *DeletionRequests {
	return &DeletionRequests{db: db, clock: clock, users: user.NewService(db), outbox: mail.NewOutbox(clock), school: school}
}

// Submit stores the request and emails the user and the school. Repeating it changes nothing.
func (d *DeletionRequests) Submit(ctx context.Context, userID uuid.UUID) (user.User, error) {
	account, err := d.users.GetByID(ctx, userID)
	if err != nil {
		return user.User{}, err
	}
	err = d.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		isFirstRequest, err := user.MarkDeletionRequested(tx, userID, d.clock.Now())
		if err != nil || !isFirstRequest {
			return err
		}
		return d.outbox.Enqueue(tx, newDeletionReceiptMessage(account, d.school), newDeletionNoticeMessage(account, d.school))
	})
	if err != nil {
		return user.User{}, err
	}
	return d.users.GetByID(ctx, userID)
}

package roster

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"klasno/server/internal/account"
	"klasno/server/internal/api"
	"klasno/server/internal/auth"
	"klasno/server/internal/lesson"
	"klasno/server/internal/user"
)

var errDryRun = errors.New("roll back the dry run")

// Importer applies rosters to the database.
type Importer struct {
	db            *gorm.DB
	clock         clockwork.Clock
	links         *account.PasswordLinks
	defaultLocale api.Locale
}

// NewImporter returns an Importer that gives defaultLocale to new accounts without a locale.
func NewImporter(db *gorm.DB, clock clockwork.Clock, links *account.PasswordLinks, defaultLocale api.Locale) *Importer {
	return &Importer{db: db, clock: clock, links: links, defaultLocale: defaultLocale}
}

// Import applies roster in one transaction. A dry run does the same work and rolls it back, so its
// summary is exact. A roster that conflicts with the school's data gives an *InvalidError.
func (i *Importer) Import(ctx context.Context, roster Roster, isDryRun bool) (Summary, error) {
	var plan importPlan
	err := i.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		state, err := i.loadState(tx)
		if err != nil {
			return fmt.Errorf("read accounts and classes: %w", err)
		}
		if plan, err = planImport(roster, state, i.defaultLocale); err != nil {
			return err
		}
		if err := i.saveAccounts(tx, plan); err != nil {
			return fmt.Errorf("save accounts: %w", err)
		}
		if err := i.saveClasses(tx, &plan); err != nil {
			return fmt.Errorf("save classes: %w", err)
		}
		if isDryRun {
			return errDryRun
		}
		return nil
	})
	if err != nil && !errors.Is(err, errDryRun) {
		return Summary{}, err
	}
	return plan.summary, nil
}

func (i *Importer) loadState(tx *gorm.DB) (state schoolState, err error) {
	if err := user.LockClassMembers(tx); err != nil {
		return state, err
	}
	if state.accounts, err = user.ListRosterAccounts(tx); err != nil {
		return state, err
	}
	if state.activeTeacherIDs, err = lesson.ListActiveTeacherIDs(tx, i.clock.Now()); err != nil {
		return state, err
	}
	return state, errors.Join(tx.Find(&state.classes).Error, tx.Find(&state.members).Error)
}

func (i *Importer) saveAccounts(tx *gorm.DB, plan importPlan) error {
	if err := user.SaveRosterAccounts(tx, plan.accounts); err != nil {
		return err
	}
	for _, userID := range plan.passwordChangedIDs {
		if err := auth.RevokeSessions(tx, userID); err != nil {
			return err
		}
	}
	return i.links.SendInvitations(tx, plan.invitedAccounts)
}

func (i *Importer) saveClasses(tx *gorm.DB, plan *importPlan) error {
	if err := user.CreateClasses(tx, plan.newClasses); err != nil {
		return err
	}
	if err := user.ChangeClassMembers(tx, plan.addedMembers, plan.removedMembers); err != nil {
		return err
	}
	var classIDs []uuid.UUID
	for _, member := range slices.Concat(plan.addedMembers, plan.removedMembers) {
		classIDs = append(classIDs, member.ClassID)
	}
	change, err := lesson.SyncClassEnrollments(tx, classIDs, i.clock.Now())
	plan.summary.AddedEnrollmentCount, plan.summary.RemovedEnrollmentCount = change.AddedCount, change.RemovedCount
	return err
}

package user

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"klasno/server/internal/api"
	"klasno/server/internal/postgres"
)

const rosterBatchSize = 2000

// RosterAccount is the columns of users that a roster import reads and writes.
type RosterAccount struct {
	ID           uuid.UUID
	Email        string
	DisplayName  string
	Role         api.Role
	Locale       api.Locale
	RosterLocale api.Locale
	MentorID     uuid.NullUUID
	PasswordHash string

	HasOwnPassword bool `gorm:"->"`
	IsDeactivated  bool `gorm:"->"`
}

// TableName implements gorm's schema.Tabler.
func (RosterAccount) TableName() string { return "users" }

// LockClassMembers excludes other writers and readers of class membership until tx ends.
func LockClassMembers(tx *gorm.DB) error {
	return tx.Exec("SELECT pg_advisory_xact_lock(hashtext('class_members'))").Error
}

// LockClassMembersForReading keeps class membership unchanged until tx ends.
func LockClassMembersForReading(tx *gorm.DB) error {
	return tx.Exec("SELECT pg_advisory_xact_lock_shared(hashtext('class_members'))").Error
}

// ListRosterAccounts returns every account.
func ListRosterAccounts(tx *gorm.DB) ([]RosterAccount, error) {
	var accounts []RosterAccount
	err := tx.Raw(`
		SELECT id, email, display_name, role, locale, roster_locale, mentor_id, password_hash,
			password_set_at IS NOT NULL AS has_own_password, deactivated_at IS NOT NULL AS is_deactivated
		FROM users`).Scan(&accounts).Error
	return accounts, err
}

// SaveRosterAccounts inserts or updates accounts, in which a mentor must precede their students.
// It keeps a password or language that the user set after the accounts were read.
func SaveRosterAccounts(tx *gorm.DB, accounts []RosterAccount) error {
	updates := append(clause.AssignmentColumns([]string{"display_name", "role", "mentor_id", "roster_locale"}),
		clause.Assignments(map[string]any{
			"locale": gorm.Expr(
				"CASE WHEN users.roster_locale = excluded.roster_locale THEN users.locale ELSE excluded.locale END"),
			"password_hash": gorm.Expr(
				"CASE WHEN users.password_set_at IS NULL THEN excluded.password_hash ELSE users.password_hash END"),
		})...)
	return tx.Clauses(clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoUpdates: updates}).
		CreateInBatches(accounts, rosterBatchSize).Error
}

// CreateClasses inserts classes.
func CreateClasses(tx *gorm.DB, classes []Class) error {
	return tx.CreateInBatches(classes, rosterBatchSize).Error
}

// ChangeClassMembers inserts added, and moves removed to former_class_members.
func ChangeClassMembers(tx *gorm.DB, added, removed []ClassMember) error {
	classIDs, userIDs := splitClassMembers(removed)
	err := tx.Exec(`
		WITH deleted AS (
			DELETE FROM class_members
			WHERE (class_id, user_id) IN (SELECT * FROM unnest(CAST(? AS uuid[]), CAST(? AS uuid[])))
			RETURNING user_id, class_id)
		INSERT INTO former_class_members (user_id, class_id) SELECT user_id, class_id FROM deleted
		ON CONFLICT DO NOTHING`,
		classIDs, userIDs).Error
	if err != nil {
		return err
	}
	return tx.CreateInBatches(added, rosterBatchSize).Error
}

func splitClassMembers(members []ClassMember) (classIDs, userIDs postgres.UUIDArray) {
	for _, member := range members {
		classIDs = append(classIDs, member.ClassID)
		userIDs = append(userIDs, member.UserID)
	}
	return classIDs, userIDs
}

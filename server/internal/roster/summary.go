package roster

import (
	"fmt"
	"strings"
)

const maxListedUpdates = 50

// Summary describes what an import changed, or what a dry run would change.
type Summary struct {
	CreatedCount   int
	Updates        []Update
	UnchangedCount int
	// AbsentCount is the number of accounts that the file does not list.
	AbsentCount int
	// DeactivatedCount is the number of listed accounts that are deactivated, and stay so.
	DeactivatedCount       int
	NewClassNames          []string
	AddedEnrollmentCount   int64
	RemovedEnrollmentCount int64
	InvitationCount        int
	IgnoredColumns         []string
}

// Update names the columns that changed for one existing account.
type Update struct {
	Email   string
	Columns []string
}

// String returns the report that the operator reads.
func (s Summary) String() string {
	lines := []string{fmt.Sprintf("Accounts: %d created, %d updated, %d unchanged, %d not in the file",
		s.CreatedCount, len(s.Updates), s.UnchangedCount, s.AbsentCount)}
	for _, update := range s.Updates[:min(len(s.Updates), maxListedUpdates)] {
		lines = append(lines, fmt.Sprintf("  %s: %s", update.Email, strings.Join(update.Columns, ", ")))
	}
	if omittedCount := len(s.Updates) - maxListedUpdates; omittedCount > 0 {
		lines = append(lines, fmt.Sprintf("  and %d more", omittedCount))
	}
	if len(s.NewClassNames) > 0 {
		lines = append(lines, "New classes: "+strings.Join(s.NewClassNames, ", "))
	}
	lines = append(lines,
		fmt.Sprintf("Lesson enrollments: %d added, %d removed", s.AddedEnrollmentCount, s.RemovedEnrollmentCount),
		fmt.Sprintf("Set-password emails: %d", s.InvitationCount))
	if s.DeactivatedCount > 0 {
		lines = append(lines, fmt.Sprintf("Listed accounts that stay deactivated: %d", s.DeactivatedCount))
	}
	if len(s.IgnoredColumns) > 0 {
		lines = append(lines, "Ignored columns: "+strings.Join(s.IgnoredColumns, ", "))
	}
	return strings.Join(lines, "\n")
}

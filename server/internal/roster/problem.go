package roster

import (
	"fmt"
	"slices"
	"strings"
)

const maxReportedProblems = 50

// Problem is one reason for which a roster is refused.
type Problem struct {
	// Row is the row number that a spreadsheet shows, or 0 for the file as a whole.
	Row     int
	Column  string
	Message string
}

func (p Problem) String() string {
	switch {
	case p.Row == 0:
		return p.Message
	case p.Column == "":
		return fmt.Sprintf("row %d: %s", p.Row, p.Message)
	default:
		return fmt.Sprintf("row %d, column %s: %s", p.Row, p.Column, p.Message)
	}
}

// InvalidError lists every problem of a roster.
type InvalidError struct {
	Problems []Problem
}

func (e *InvalidError) Error() string {
	lines := []string{"the roster is invalid and nothing was imported:"}
	for _, problem := range e.Problems[:min(len(e.Problems), maxReportedProblems)] {
		lines = append(lines, problem.String())
	}
	if omittedCount := len(e.Problems) - maxReportedProblems; omittedCount > 0 {
		lines = append(lines, fmt.Sprintf("and %d more", omittedCount))
	}
	return strings.Join(lines, "\n  ")
}

// problemList collects problems so that the operator can fix them all in one pass.
type problemList []Problem

func (l *problemList) add(row int, column, format string, arguments ...any) {
	*l = append(*l, Problem{Row: row, Column: column, Message: fmt.Sprintf(format, arguments...)})
}

// toError returns nil for an empty list, and otherwise an InvalidError in row order.
func (l *problemList) toError() error {
	if len(*l) == 0 {
		return nil
	}
	slices.SortStableFunc(*l, func(a, b Problem) int { return a.Row - b.Row })
	return &InvalidError{Problems: *l}
}

func newInvalidError(row int, column, format string, arguments ...any) error {
	var problems problemList
	problems.add(row, column, format, arguments...)
	return problems.toError()
}

// Package mail queues email in PostgreSQL, inside the caller's transaction, and delivers it over SMTP.
package mail

import (
	netmail "net/mail"
	"strings"
	"time"

	"github.com/google/uuid"

	"klasno/server/internal/api"
	"klasno/server/internal/i18n"
)

const maxAddressBytes = 254

// Message is one email. Every string is plain text; the shared layout escapes it.
// The JSON fields are the stored content, and the others have columns of their own.
type Message struct {
	To string `json:"-"`
	// UserID is the user whom the message is for or about. Erasing that user deletes the message.
	UserID *uuid.UUID `json:"-"`
	// NotAfter is the time after which the message is dropped instead of sent. Zero means 7 days.
	NotAfter time.Time `json:"-"`
	// IsBulk makes the message wait for all others, so that a large import delays no password reset.
	IsBulk bool `json:"-"`

	Locale     api.Locale `json:"locale"`
	Subject    string     `json:"subject"`
	Heading    string     `json:"heading"`
	Paragraphs []string   `json:"paragraphs"`
	Details    []Detail   `json:"details,omitempty"`
	Action     *Action    `json:"action,omitempty"`
	Note       string     `json:"note,omitempty"`
}

// Detail is one labelled row of a message's summary table.
type Detail struct {
	Label string `json:"label"`
	Value string `json:"value"`
}

// Action is a message's button.
type Action struct {
	Label string `json:"label"`
	URL   string `json:"url"`
}

var (
	dateLabel = i18n.Text{UK: "Дата", RU: "Дата", EN: "Date"}
	timeLabel = i18n.Text{UK: "Час", RU: "Время", EN: "Time"}
)

// DescribeTime returns the date and time rows of an event in start's location, which they name.
func DescribeTime(start, end time.Time, locale api.Locale) []Detail {
	return []Detail{
		{Label: dateLabel.Get(locale), Value: i18n.FormatDate(start, locale)},
		{Label: timeLabel.Get(locale), Value: i18n.FormatTimeRange(start, end) + " " + i18n.FormatZone(start, locale)},
	}
}

// NormalizeAddress trims and lower-cases text, and reports whether it is one bare email address
// with a dot in its domain.
func NormalizeAddress(text string) (string, bool) {
	address := strings.ToLower(strings.TrimSpace(text))
	parsed, err := netmail.ParseAddress(address)
	if err != nil || parsed.Address != address || len(address) > maxAddressBytes {
		return "", false
	}
	if _, domain, _ := strings.Cut(address, "@"); !strings.Contains(domain, ".") {
		return "", false
	}
	return address, true
}

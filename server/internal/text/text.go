// Package text normalizes text that users type and enforces its length limits.
package text

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
)

// PostgreSQL cannot store NUL.
var controlReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n", "\x00", "")

// Trim unifies line breaks and removes surrounding white space, as JavaScript's trim does.
func Trim(value string) string {
	return strings.TrimFunc(controlReplacer.Replace(value), func(character rune) bool {
		return unicode.IsSpace(character) || character == '\uFEFF'
	})
}

// ParseOptional returns the trimmed value, or text_too_long above maxLength code points.
func ParseOptional(field, value string, maxLength int) (string, error) {
	value = Trim(value)
	if length := utf8.RuneCountInString(value); length > maxLength {
		return "", apperror.Invalid(api.ErrorCodeTextTooLong, "%s has %d code points; the limit is %d", field, length, maxLength)
	}
	return value, nil
}

// ParseRequired is ParseOptional that also refuses a blank value with text_empty.
func ParseRequired(field, value string, maxLength int) (string, error) {
	value, err := ParseOptional(field, value, maxLength)
	if err == nil && value == "" {
		return "", apperror.Invalid(api.ErrorCodeTextEmpty, "%s is empty", field)
	}
	return value, err
}

// ParseLine is ParseRequired for names and titles: each run of white space becomes one space.
func ParseLine(field, value string, maxLength int) (string, error) {
	return ParseRequired(field, strings.Join(strings.Fields(value), " "), maxLength)
}

// Package i18n translates the text and dates of the server's emails and web pages.
package i18n

import (
	"fmt"

	"golang.org/x/text/language"

	"klasno/server/internal/api"
)

// Text is one string in each supported language.
type Text struct {
	UK, RU, EN string
}

// Get returns the string for locale, or the English one for an unknown locale.
func (t Text) Get(locale api.Locale) string {
	switch locale {
	case api.LocaleUk:
		return t.UK
	case api.LocaleRu:
		return t.RU
	default:
		return t.EN
	}
}

// Format uses the string for locale as a fmt format.
func (t Text) Format(locale api.Locale, arguments ...any) string {
	return fmt.Sprintf(t.Get(locale), arguments...)
}

// MatchLocale returns the most preferred supported language of an Accept-Language header, or English.
func MatchLocale(acceptLanguage string) api.Locale {
	tags, _, err := language.ParseAcceptLanguage(acceptLanguage)
	if err != nil {
		return api.LocaleEn
	}
	for _, tag := range tags {
		base, _ := tag.Base()
		if locale := api.Locale(base.String()); locale.Valid() {
			return locale
		}
	}
	return api.LocaleEn
}

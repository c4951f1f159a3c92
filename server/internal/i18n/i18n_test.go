package i18n_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
	"klasno/server/internal/i18n"
)

func TestMatchLocaleSelectsTheMostPreferredSupportedLanguage(t *testing.T) {
	for header, expected := range map[string]api.Locale{
		"uk-UA,uk;q=0.9,en;q=0.8": api.LocaleUk,
		"de,en;q=0.5,ru;q=0.8":    api.LocaleRu,
		"pl":                      api.LocaleEn,
		"":                        api.LocaleEn,
		";;q=":                    api.LocaleEn,
	} {
		assert.Equal(t, expected, i18n.MatchLocale(header), header)
	}
}

func TestFormatDateUsesTheGenitiveMonth(t *testing.T) {
	date := time.Date(2027, time.January, 11, 9, 0, 0, 0, time.UTC)

	assert.Equal(t, "понеділок, 11 січня 2027", i18n.FormatDate(date, api.LocaleUk))
}

func TestFormatZoneNamesTheZoneAndItsOffset(t *testing.T) {
	for zoneName, expected := range map[string]string{
		"Europe/Kyiv":      "Kyiv time (UTC+3)",
		"Asia/Kolkata":     "Asia/Kolkata (UTC+5:30)",
		"Pacific/Honolulu": "Pacific/Honolulu (UTC-10)",
	} {
		zone, err := time.LoadLocation(zoneName)
		require.NoError(t, err)

		actual := i18n.FormatZone(time.Date(2027, time.July, 1, 9, 0, 0, 0, zone), api.LocaleEn)

		assert.Equal(t, expected, actual)
	}
}

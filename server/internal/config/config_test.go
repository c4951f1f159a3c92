package config

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func createEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":       "postgres://127.0.0.1/klasno",
		"PUBLIC_URL":         "https://klasno.school.example/",
		"TOKEN_SECRET":       "a-test-secret-of-at-least-32-bytes",
		"DATA_DIRECTORY":     "data",
		"LIVEKIT_URL":        "wss://media.school.example",
		"LIVEKIT_API_KEY":    "key",
		"LIVEKIT_API_SECRET": "secret",
		"SMTP_URL":           "smtp://127.0.0.1:2525",
		"MAIL_FROM":          "no-reply@school.example",
		"SCHOOL_EMAIL":       "office@school.example",
	}
}

func TestErrorNamesEachMissingSetting(t *testing.T) {
	for name := range createEnvironment() {
		environment := createEnvironment()
		delete(environment, name)

		_, err := Parse(environment)

		require.ErrorContains(t, err, name)
	}
}

func TestRejectsShortTokenSecret(t *testing.T) {
	environment := createEnvironment()
	environment["TOKEN_SECRET"] = "short"

	_, err := Parse(environment)

	require.ErrorContains(t, err, "TOKEN_SECRET has 5 bytes")
}

func TestDefaultsToLoopbackAndKyivTime(t *testing.T) {
	actual, err := Parse(createEnvironment())

	require.NoError(t, err)
	require.Equal(t, "127.0.0.1:8080", actual.ListenAddress)
	require.Equal(t, "Europe/Kyiv", actual.SchoolTimeZone.String())
}

func TestErrorNamesAnInvalidSetting(t *testing.T) {
	for name, value := range map[string]string{
		"PUBLIC_URL":       "klasno.school.example",
		"LIVEKIT_URL":      "media.school.example:7880",
		"LIVEKIT_API_URL":  "127.0.0.1:7880",
		"ACCESS_TOKEN_TTL": "0s",
	} {
		environment := createEnvironment()
		environment[name] = value

		_, err := Parse(environment)

		require.ErrorContains(t, err, name)
	}
}

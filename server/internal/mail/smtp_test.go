package mail

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/mail/mailtest"
)

func TestOnlyLoopbackGoesWithoutTLS(t *testing.T) {
	for url, expected := range map[string]transportSecurity{
		"smtp://127.0.0.1:1025":         securityNone,
		"smtp://[::1]:25":               securityNone,
		"smtp://localhost":              securityNone,
		"smtp://mail.school.example":    securityStartTLS,
		"smtp://127.0.0.1.example:25":   securityStartTLS,
		"smtps://a:b@mail.example:2465": securityImplicitTLS,
	} {
		server, err := parseSMTPURL(url)

		require.NoError(t, err)
		assert.Equal(t, expected, server.security, url)
	}
}

func TestSessionRefusesAServerWithoutStartTLS(t *testing.T) {
	server, err := parseSMTPURL(mailtest.NewSink(t).URL())
	require.NoError(t, err)
	server.security = securityStartTLS

	_, err = server.openSession(t.Context(), "school.example")

	assert.ErrorContains(t, err, "STARTTLS is required")
}

func TestInvalidSMTPURLIsReportedWithoutItsPassword(t *testing.T) {
	_, err := parseSMTPURL("smtp://user:sun/flower@mail.school.example")

	require.ErrorContains(t, err, "percent-encoded")
	assert.NotContains(t, err.Error(), "flower")
}

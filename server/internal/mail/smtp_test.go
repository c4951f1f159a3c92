package mail

import (
	"crypto/tls"
	"crypto/x509"
	"net"
	"net/http/httptest"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/mail/mailtest"
)

// loginSession accepts one password. go-smtp offers AUTH only over TLS.
type loginSession struct{ smtp.Session }

func (loginSession) AuthMechanisms() []string { return []string{sasl.Plain} }
func (loginSession) Reset()                   {}
func (loginSession) Logout() error            { return nil }

func (loginSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != "office@school.example" || password != "sun/flower" {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

// startTLSRelay returns the settings for a loopback relay that uses security, and its certificate.
func startTLSRelay(t *testing.T, security transportSecurity) (smtpServer, *x509.Certificate) {
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	relay := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return loginSession{}, nil }))
	relay.TLSConfig = &tls.Config{Certificates: certificateSource.TLS.Certificates}
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	if security == securityImplicitTLS {
		listener = tls.NewListener(listener, relay.TLSConfig)
	}
	go func() { _ = relay.Serve(listener) }()
	t.Cleanup(func() { _ = relay.Close() })

	server, err := parseSMTPURL("smtp://office%40school.example:sun%2Fflower@" + listener.Addr().String())
	require.NoError(t, err)
	server.security = security
	return server, certificateSource.Certificate()
}

func TestSessionLogsInOverEitherKindOfTLS(t *testing.T) {
	for _, security := range []transportSecurity{securityStartTLS, securityImplicitTLS} {
		server, certificate := startTLSRelay(t, security)
		server.tlsConfig.RootCAs = x509.NewCertPool()
		server.tlsConfig.RootCAs.AddCert(certificate)

		_, err := server.openSession(t.Context(), "school.example")

		assert.NoError(t, err)
	}
}

func TestSessionRefusesAnUntrustedCertificate(t *testing.T) {
	server, _ := startTLSRelay(t, securityStartTLS)

	_, err := server.openSession(t.Context(), "school.example")

	assert.ErrorAs(t, err, new(*tls.CertificateVerificationError))
}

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

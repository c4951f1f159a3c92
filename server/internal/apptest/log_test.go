package apptest

import (
	"log/slog"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
)

// captureLog sends every log level to a file until the test ends. The test must not be parallel.
func captureLog(t *testing.T) (path string) {
	file, err := os.Create(filepath.Join(t.TempDir(), "log"))
	require.NoError(t, err)
	previous := slog.Default()
	slog.SetDefault(slog.New(slog.NewJSONHandler(file, &slog.HandlerOptions{Level: slog.LevelDebug})))
	t.Cleanup(func() {
		slog.SetDefault(previous)
		require.NoError(t, file.Close())
	})
	return file.Name()
}

func TestLogHoldsNoTokenPasswordOrMessageText(t *testing.T) {
	logPath := captureLog(t)
	h := startSerialHarness(t)
	f, consultation := h.startLesson(1), h.createConsultation(0)
	student := f.clients[0]
	passwordLink, _, err := h.PasswordLinks.IssueLink(t.Context(), student.User)
	require.NoError(t, err)
	_, passwordToken, _ := strings.Cut(passwordLink, "token=")

	student.sendChat(privateText).requireOK()
	student.sendChat(strings.Repeat(privateText, 100)).requireCode(api.ErrorCodeTextTooLong)
	h.refresh(student.refreshToken).requireOK()
	h.anonymous().get("/invitation/" + consultation.token).requireOK()
	h.signIn(student.Email, chosenPassword).requireCode(api.ErrorCodeInvalidCredentials)
	h.setPassword(passwordLink, chosenPassword).requireOK()
	h.stop()

	actual, err := os.ReadFile(logPath)
	require.NoError(t, err)
	require.Contains(t, string(actual), `"operation":"signIn"`)
	for _, secret := range []string{
		privateText, chosenPassword, passwordToken, consultation.token, student.accessToken, student.refreshToken, student.snapshot.Media.Token,
	} {
		require.NotContains(t, string(actual), secret)
	}
}

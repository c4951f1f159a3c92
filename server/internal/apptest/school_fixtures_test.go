package apptest

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
	"klasno/server/internal/app"
	"klasno/server/internal/mail/mailtest"
	"klasno/server/internal/postgres/postgrestest"
	"klasno/server/internal/roster"
)

// schoolHarness adds a mailbox and the operator's view of the server.
type schoolHarness struct {
	*harness
	mailbox *mailtest.Sink
	// operator shares only the database and the data directory with the server, as a command does.
	operator *app.App
}

func startSchool(t *testing.T) schoolHarness {
	mailbox := mailtest.NewSink(t)
	h := startHarness(t, map[string]string{"SMTP_URL": mailbox.URL()})
	operator, err := app.New(h.Config, postgrestest.Connect(t, h.Config.DatabaseURL), h.clock)
	require.NoError(t, err)
	return schoolHarness{harness: h, mailbox: mailbox, operator: operator}
}

func (h schoolHarness) tryImport(isDryRun bool, lines ...string) (roster.Summary, error) {
	parsed, err := roster.Parse(strings.NewReader(strings.Join(lines, "\n")))
	require.NoError(h.t, err)
	return h.operator.RosterImporter.Import(h.t.Context(), parsed, isDryRun)
}

func (h schoolHarness) importRoster(lines ...string) roster.Summary {
	h.t.Helper()
	summary, err := h.tryImport(false, lines...)
	require.NoError(h.t, err)
	return summary
}

// startSession signs an imported account in without a password.
func (h schoolHarness) startSession(email string) *actor {
	account, err := h.Users.GetByEmail(h.t.Context(), email)
	require.NoError(h.t, err)
	session, err := h.Sessions.StartSession(h.t.Context(), account)
	require.NoError(h.t, err)
	return &actor{User: account, h: h.harness, accessToken: session.AccessToken, refreshToken: session.RefreshToken, deviceID: uuid.New()}
}

// listDeliveredMail waits until the outbox is empty, so an empty result proves that nothing was sent.
func (h schoolHarness) listDeliveredMail() []mailtest.Message {
	h.waitUntil("the outbox to empty", func() bool { return h.countTableRows("outgoing_mail") == 0 })
	return h.mailbox.ListMessages()
}

func (h schoolHarness) countTableRows(table string) (count int64) {
	require.NoError(h.t, h.DB.Table(table).Count(&count).Error)
	return count
}

func (h schoolHarness) signInWithPassword(email, password string) reply {
	return h.anonymous().post("/auth/sign-in", api.Credentials{Email: email, Password: password})
}

func (h schoolHarness) requestResetLink(email string) string {
	h.anonymous().post("/auth/password-reset", api.PasswordResetRequest{Email: email}).requireOK()
	return h.mailbox.WaitForMessage(h.t, email).Link()
}

func (h *harness) openPage(link string) reply {
	return h.anonymous().get(strings.TrimPrefix(link, h.url))
}

func (h *harness) submitPasswordForm(link, password, confirmation string) reply {
	form := url.Values{"password": {password}, "confirmation": {confirmation}}
	request, err := http.NewRequestWithContext(h.t.Context(), http.MethodPost, link, strings.NewReader(form.Encode()))
	require.NoError(h.t, err)
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	return h.anonymous().send(request)
}

func (h *harness) setPassword(link, password string) reply {
	return h.submitPasswordForm(link, password, password)
}

// listSchedule returns the actor's lessons in the 60 days from startTime.
func (a *actor) listSchedule() []api.Lesson {
	query := url.Values{"from": {startTime.Format(time.RFC3339)}, "to": {startTime.AddDate(0, 0, 60).Format(time.RFC3339)}}
	return decode[api.LessonList](a.get("/lessons?" + query.Encode())).Lessons
}

// dumpDatabase returns every row of every table as JSON text, by table name.
func (h schoolHarness) dumpDatabase() map[string][]string {
	tables, err := h.DB.Migrator().GetTables()
	require.NoError(h.t, err)
	rowsByTable := map[string][]string{}
	for _, table := range tables {
		var rows []string
		require.NoError(h.t, h.DB.Raw("SELECT to_json(item)::text FROM "+table+" AS item ORDER BY 1").Scan(&rows).Error)
		rowsByTable[table] = rows
	}
	return rowsByTable
}

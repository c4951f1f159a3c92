package apptest

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
	"klasno/server/internal/user"
)

const chosenPassword = "соняшник 2030"

func startPasswordReset(t *testing.T) (schoolHarness, *actor, string) {
	h := startSchool(t)
	student := h.createUser(api.RoleStudent, "Sofia")
	return h, student, h.requestResetLink(student.Email)
}

func TestResetLinkSetsThePassword(t *testing.T) {
	h, student, link := startPasswordReset(t)

	page := h.setPassword(link, chosenPassword).requireOK()

	require.Contains(t, string(page.body), "Password saved")
	h.signInWithPassword(student.Email, chosenPassword).requireOK()
}

func TestOpeningAPasswordLinkDoesNotConsumeIt(t *testing.T) {
	h, _, link := startPasswordReset(t)

	h.openPage(link).requireOK()

	h.setPassword(link, chosenPassword).requireOK()
}

func TestPasswordLinkWorksOnceEvenWhenSubmittedConcurrently(t *testing.T) {
	h, _, link := startPasswordReset(t)
	statuses := make([]int, 3)

	var submissions sync.WaitGroup
	for index := range statuses {
		submissions.Go(func() { statuses[index] = h.setPassword(link, chosenPassword).status })
	}
	submissions.Wait()

	require.ElementsMatch(t, []int{http.StatusOK, http.StatusGone, http.StatusGone}, statuses)
}

func TestSettingAPasswordInvalidatesTheOtherLinks(t *testing.T) {
	h, student, firstLink := startPasswordReset(t)
	secondLink := h.requestResetLink(student.Email)

	h.setPassword(firstLink, chosenPassword).requireOK()

	require.Equal(t, http.StatusGone, h.openPage(secondLink).status)
}

func TestResetLinkExpiresAfterAnHour(t *testing.T) {
	h, _, link := startPasswordReset(t)

	h.clock.Advance(time.Hour)

	page := h.setPassword(link, chosenPassword)
	require.Equal(t, http.StatusGone, page.status)
	require.Contains(t, string(page.body), "This link is no longer valid")
}

func TestPasswordChangeRevokesRefreshTokens(t *testing.T) {
	h, student, link := startPasswordReset(t)

	h.setPassword(link, chosenPassword).requireOK()

	h.anonymous().post("/auth/refresh", api.RefreshToken{RefreshToken: student.refreshToken}).requireCode(api.ErrorCodeSessionExpired)
}

func TestRefusedPasswordShowsTheReasonAndKeepsTheLink(t *testing.T) {
	h, _, link := startPasswordReset(t)

	for expected, page := range map[string]reply{
		"too short":    h.setPassword(link, strings.Repeat("я", 7)),
		"too long":     h.setPassword(link, strings.Repeat("я", 37)),
		"do not match": h.submitPasswordForm(link, chosenPassword, "another password"),
	} {
		require.Equal(t, http.StatusUnprocessableEntity, page.status)
		require.Contains(t, string(page.body), expected)
	}
	h.setPassword(link, strings.Repeat("я", 36)).requireOK()
}

func TestResetEmailAndPageUseTheAccountsLanguage(t *testing.T) {
	h := startSchool(t)
	student := h.createUser(api.RoleStudent, "Софія", func(account *user.User) { account.Locale = api.LocaleUk })

	h.anonymous().post("/auth/password-reset", api.PasswordResetRequest{Email: " " + strings.ToUpper(student.Email)}).requireOK()

	message := h.mailbox.WaitForMessage(t, student.Email)
	require.Equal(t, "Відновлення пароля Klasno", message.Subject)
	require.Contains(t, string(h.openPage(message.Link()).body), "Придумайте пароль")
}

func TestResetForAnUnknownOrDeactivatedAccountSucceedsAndSendsNothing(t *testing.T) {
	h := startSchool(t)
	deactivated := h.createUser(api.RoleStudent, "Sofia", func(account *user.User) { account.DeactivatedAt = &startTime })

	for _, email := range []string{"nobody@school.example", deactivated.Email} {
		require.Equal(t, http.StatusNoContent, h.anonymous().post("/auth/password-reset", api.PasswordResetRequest{Email: email}).status)
	}

	require.Empty(t, h.listDeliveredMail())
}

func TestRepeatedResetRequestsSendThreeEmails(t *testing.T) {
	h := startSchool(t)
	student := h.createUser(api.RoleStudent, "Sofia")

	for range 10 {
		h.anonymous().post("/auth/password-reset", api.PasswordResetRequest{Email: student.Email}).requireOK()
	}

	require.Len(t, h.listDeliveredMail(), 3)
}

func TestResetEmailArrivesAfterAnSMTPOutageAndARestart(t *testing.T) {
	h := startSchool(t)
	student := h.createUser(api.RoleStudent, "Sofia")
	h.mailbox.IsDown.Store(true)
	h.anonymous().post("/auth/password-reset", api.PasswordResetRequest{Email: student.Email}).requireOK()

	h.restart()
	h.mailbox.IsDown.Store(false)

	require.Len(t, h.listDeliveredMail(), 1)
}

func TestTokenSweepDeletesOnlyExpiredLinks(t *testing.T) {
	h, student, _ := startPasswordReset(t)
	h.clock.Advance(time.Hour)
	validLink := h.requestResetLink(student.Email)

	h.runJob("sweep-tokens")
	h.runJob("sweep-tokens")

	require.EqualValues(t, 1, h.countTableRows("password_links"))
	h.openPage(validLink).requireOK()
}

func TestPasswordSavedPageLinksToTheConfiguredStore(t *testing.T) {
	h := startHarness(t, map[string]string{"PLAY_STORE_URL": "https://store.example/klasno"})
	link, _, err := h.PasswordLinks.IssueLink(t.Context(), h.createUser(api.RoleStudent, "Sofia").User)
	require.NoError(t, err)

	actual := string(h.setPassword(link, chosenPassword).body)

	require.Contains(t, actual, `href="https://store.example/klasno"`)
	require.NotContains(t, actual, "App Store")
}

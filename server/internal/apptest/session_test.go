package apptest

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"klasno/server/internal/api"
	"klasno/server/internal/user"
)

const validPassword = "їжачок у тумані"

func (h *harness) createUserWithPassword(changes ...func(*user.User)) *actor {
	return h.createUser(api.RoleStudent, "Sofia Kravets", append([]func(*user.User){h.withPassword(validPassword)}, changes...)...)
}

func (h *harness) withPassword(password string) func(*user.User) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.MinCost)
	require.NoError(h.t, err)
	return func(account *user.User) { account.PasswordHash = string(hash) }
}

func (h *harness) signIn(email, password string) reply {
	return h.anonymous().post("/auth/sign-in", api.Credentials{Email: email, Password: password})
}

func (h *harness) refresh(refreshToken string) reply {
	return h.anonymous().post("/auth/refresh", api.RefreshToken{RefreshToken: refreshToken})
}

func (h *harness) exhaustSignInAttempts(email string) {
	for range 10 {
		h.signIn(email, "wrong password").requireCode(api.ErrorCodeInvalidCredentials)
	}
}

func TestSignInIgnoresEmailCaseAndSurroundingSpaces(t *testing.T) {
	h := startHarness(t)
	account := h.createUserWithPassword()

	session := decode[api.Session](h.signIn("  "+strings.ToUpper(account.Email)+"\u00a0", validPassword))

	require.Equal(t, account.ID, session.User.ID)
}

func TestSignInAnswersUnknownAccountLikeWrongPassword(t *testing.T) {
	h := startHarness(t)
	expected := h.signIn(h.createUserWithPassword().Email, "wrong password")

	actual := h.signIn("nobody@school.example", "wrong password")

	actual.requireCode(api.ErrorCodeInvalidCredentials)
	require.Equal(t, expected.body, actual.body)
}

func TestSignInRejectsAccountWithoutPassword(t *testing.T) {
	h := startHarness(t)

	h.signIn(h.createUser(api.RoleStudent, "Sofia").Email, "").requireCode(api.ErrorCodeInvalidCredentials)
}

func TestSignInRejectsDeactivatedAccount(t *testing.T) {
	h := startHarness(t)
	account := h.createUserWithPassword(func(account *user.User) { account.DeactivatedAt = &startTime })

	h.signIn(account.Email, validPassword).requireCode(api.ErrorCodeInvalidCredentials)
}

func TestSignInRejectsExtraBytesAfterLongestPassword(t *testing.T) {
	h := startHarness(t)
	longestPassword := strings.Repeat("ї", 36)
	account := h.createUserWithPassword(h.withPassword(longestPassword))

	h.signIn(account.Email, longestPassword+"x").requireCode(api.ErrorCodeInvalidCredentials)
}

func TestSignInIsThrottledAfterTenFailures(t *testing.T) {
	h := startHarness(t)
	account := h.createUserWithPassword()
	h.exhaustSignInAttempts(account.Email)

	h.signIn(account.Email, validPassword).requireCode(api.ErrorCodeRateLimited)
}

func TestSignInThrottleSparesClassmateAtSameAddress(t *testing.T) {
	h := startHarness(t)
	h.exhaustSignInAttempts(h.createUserWithPassword().Email)

	h.signIn(h.createUserWithPassword().Email, validPassword).requireOK()
}

func TestSignInThrottleSparesSameAccountAtAnotherAddress(t *testing.T) {
	h := startHarness(t)
	account := h.createUserWithPassword()
	h.exhaustSignInAttempts(account.Email)

	_, err := h.Sessions.SignIn(t.Context(), api.Credentials{Email: account.Email, Password: validPassword}, "127.0.0.2")

	require.NoError(t, err)
}

func TestSignInThrottleCountsAnIPv6PrefixAsOneAddress(t *testing.T) {
	h := startHarness(t)
	signInFrom := func(forwardedAddress string) reply {
		request, err := http.NewRequest(http.MethodPost, h.url+"/auth/sign-in", strings.NewReader(`{"email":"sofia@school.example","password":"wrong"}`))
		require.NoError(t, err)
		request.Header.Set("Content-Type", "application/json")
		request.Header.Set("X-Forwarded-For", forwardedAddress)
		return h.anonymous().send(request)
	}
	for range 10 {
		signInFrom("2001:db8:0:1::1").requireCode(api.ErrorCodeInvalidCredentials)
	}

	signInFrom("2001:db8:0:1::2").requireCode(api.ErrorCodeRateLimited)
	signInFrom("2001:db8:0:2::1").requireCode(api.ErrorCodeInvalidCredentials)
}

func TestRefreshReturnsSameSuccessorAfterLostResponse(t *testing.T) {
	h := startHarness(t)
	first := h.createUser(api.RoleStudent, "Sofia").refreshToken
	expected := decode[api.Session](h.refresh(first)).RefreshToken

	actual := decode[api.Session](h.refresh(first)).RefreshToken

	require.NotEqual(t, first, actual)
	require.Equal(t, expected, actual)
}

func TestRefreshTokenReuseRevokesFamily(t *testing.T) {
	h := startHarness(t)
	first := h.createUser(api.RoleStudent, "Sofia").refreshToken
	second := decode[api.Session](h.refresh(first)).RefreshToken
	third := decode[api.Session](h.refresh(second)).RefreshToken

	h.refresh(first).requireCode(api.ErrorCodeSessionExpired)

	h.refresh(third).requireCode(api.ErrorCodeSessionExpired)
}

func TestRefreshRejectsAccessToken(t *testing.T) {
	h := startHarness(t)

	h.refresh(h.createUser(api.RoleStudent, "Sofia").accessToken).requireCode(api.ErrorCodeSessionExpired)
}

func TestAuthenticationRejectsRefreshToken(t *testing.T) {
	student := startHarness(t).createUser(api.RoleStudent, "Sofia")
	student.accessToken = student.refreshToken

	student.get("/me").requireCode(api.ErrorCodeUnauthenticated)
}

func TestSignOutRevokesBothTokens(t *testing.T) {
	h := startHarness(t)
	student := h.createUser(api.RoleStudent, "Sofia")

	student.post("/auth/sign-out", api.RefreshToken{RefreshToken: student.refreshToken}).requireOK()

	h.refresh(student.refreshToken).requireCode(api.ErrorCodeSessionExpired)
	student.get("/me").requireCode(api.ErrorCodeUnauthenticated)
}

func TestSignOutClosesSocket(t *testing.T) {
	h := startHarness(t)
	student := h.createUser(api.RoleStudent, "Sofia").connect()

	student.post("/auth/sign-out", api.RefreshToken{RefreshToken: student.refreshToken}).requireOK()
	h.runJob("sweep-rooms")

	student.waitUntilClosed()
}

func TestExpiredAccessTokenIsRejectedButKeepsItsSocket(t *testing.T) {
	h := startHarness(t, map[string]string{"ACCESS_TOKEN_TTL": "15m"})
	student := h.startLesson(1).clients[0]

	h.clock.Advance(16 * time.Minute)
	h.runJob("sweep-rooms")

	student.get("/me").requireCode(api.ErrorCodeUnauthenticated)
	student.sendChat("Still here").requireOK()
}

func TestProfileUpdateChangesOnlyNamedFields(t *testing.T) {
	student := startHarness(t).createUser(api.RoleStudent, "Sofia")
	expected := student.ToAPI()
	expected.RemindersEnabled = false

	actual := decode[api.User](student.request(http.MethodPatch, "/me", api.ProfileUpdate{RemindersEnabled: new(false)}))

	require.Equal(t, expected, actual)
}

func TestRejectsBodyAboveLimit(t *testing.T) {
	startHarness(t).signIn("sofia@school.example", strings.Repeat("x", 256<<10)).requireCode(api.ErrorCodePayloadTooLarge)
}

func TestValidationErrorDoesNotQuotePassword(t *testing.T) {
	actual := startHarness(t).anonymous().post("/auth/sign-in", map[string]string{"password": "secret-value"})

	actual.requireCode(api.ErrorCodeInvalidRequest)
	require.NotContains(t, string(actual.body), "secret-value")
}

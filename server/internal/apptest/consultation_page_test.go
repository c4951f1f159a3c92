package apptest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
)

const hostNameWithMarkup = "<b>Natalia</b>\r\nBcc: other@mail.example"

var publishedAppSettings = map[string]string{
	"APP_STORE_URL":             "https://apps.example/klasno",
	"PLAY_STORE_URL":            "https://play.example/klasno",
	"IOS_APP_ID":                "TEAM123456.example.school.klasno",
	"ANDROID_PACKAGE":           "example.school.klasno",
	"ANDROID_CERT_FINGERPRINTS": "AA:BB,CC:DD",
}

func (f *consultationFixture) openPage() reply {
	return f.host.h.anonymous().get("/invitation/" + f.token)
}

func TestInvitationPageShowsHostTimeAndLinks(t *testing.T) {
	f := startHarness(t, publishedAppSettings).createConsultation(4 * time.Hour)

	actual := string(f.openPage().requireOK().body)

	for _, expected := range []string{
		"Consultation with Natalia Koval", "13:00–13:30", `href="klasno://invitation/` + f.token,
		"https://apps.example/klasno", "https://play.example/klasno",
	} {
		require.Contains(t, actual, expected)
	}
}

func TestInvitationPageEscapesHostName(t *testing.T) {
	h := startHarness(t)
	f := h.createUser(api.RoleMentor, hostNameWithMarkup).hostConsultation(h.buildNewConsultation(0))

	actual := string(f.openPage().requireOK().body)

	require.Contains(t, actual, "&lt;b&gt;Natalia")
	require.NotContains(t, actual, "<b>")
}

func TestInvitationPageKeepsGuestSession(t *testing.T) {
	f := startHarness(t).createConsultation(0)
	guest := f.admitGuest("Test Guest")

	f.openPage().requireOK()

	guest.get(f.path).requireOK()
}

func TestInvitationPageReportsExpiredLink(t *testing.T) {
	h := startHarness(t)
	f := h.createConsultation(0)
	h.clock.Advance(3 * time.Hour)

	actual := f.openPage()

	require.Equal(t, http.StatusGone, actual.status)
	require.Contains(t, string(actual.body), "This link is no longer valid")
}

func TestAppleAssociationCoversInvitationLinks(t *testing.T) {
	actual := startHarness(t, publishedAppSettings).anonymous().get("/.well-known/apple-app-site-association")

	expected := `{"applinks": {"details": [{"appIDs": ["TEAM123456.example.school.klasno"], "components": [{"/": "/invitation/*"}]}]}}`
	require.JSONEq(t, expected, string(actual.body))
}

func TestAssetLinksListEveryFingerprint(t *testing.T) {
	actual := startHarness(t, publishedAppSettings).anonymous().get("/.well-known/assetlinks.json")

	expected := `[{"relation": ["delegate_permission/common.handle_all_urls"], "target": {
		"namespace": "android_app", "package_name": "example.school.klasno", "sha256_cert_fingerprints": ["AA:BB", "CC:DD"]}}]`
	require.JSONEq(t, expected, string(actual.body))
}

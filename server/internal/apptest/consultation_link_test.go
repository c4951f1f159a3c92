package apptest

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
	"klasno/server/internal/user"
)

func TestDescribesConsultationLinkThreeDaysEarly(t *testing.T) {
	f := startHarness(t).createConsultation(72 * time.Hour)

	actual := decode[api.Invitation](f.describeLink())

	require.Equal(t, "Natalia Koval", actual.HostName)
	require.WithinDuration(t, startTime.Add(72*time.Hour-30*time.Minute), actual.OpensAt, 0)
}

func TestConsultationLinkIsRedeemableOnlyInsideWindow(t *testing.T) {
	h := startHarness(t)
	f := h.createConsultation(72 * time.Hour)
	steps := []struct {
		sinceStart time.Duration
		expected   api.ErrorCode
	}{
		{-72 * time.Hour, api.ErrorCodeLinkNotYetValid},
		{-30*time.Minute - time.Second, api.ErrorCodeLinkNotYetValid},
		{-30 * time.Minute, ""},
		{2 * time.Hour, ""},
		{2*time.Hour + time.Second, api.ErrorCodeLinkInvalid},
	}

	for _, step := range steps {
		h.clock.Advance(h.clock.Until(f.StartsAt.Add(step.sinceStart)))
		require.Equal(t, step.expected, f.redeemLink("Test Guest").code, "%s after the start", step.sinceStart)
	}
}

func TestRejectsUnknownConsultationToken(t *testing.T) {
	f := startHarness(t).createConsultation(0)
	f.token += "x"

	f.describeLink().requireCode(api.ErrorCodeLinkInvalid)
}

func TestRejectsConsultationLinkOfDeactivatedHost(t *testing.T) {
	h := startHarness(t)
	f := h.createConsultation(0)
	require.NoError(t, h.DB.Model(&user.User{ID: f.host.ID}).Update("deactivated_at", h.clock.Now()).Error)

	f.redeemLink("Test Guest").requireCode(api.ErrorCodeLinkInvalid)
}

func TestRejectsLinkOfEndedConsultation(t *testing.T) {
	f := startHarness(t).createConsultation(0)
	f.startCall()

	f.host.post(f.path+"/end", nil).requireOK()

	f.redeemLink("Test Guest").requireCode(api.ErrorCodeLinkInvalid)
}

func TestGuestNameHasTwoToSixtyCodePoints(t *testing.T) {
	f := startHarness(t).createConsultation(0)
	expectedCodes := map[string]api.ErrorCode{
		" Я ":                   api.ErrorCodeInvalidGuestName,
		"Ія":                    "",
		strings.Repeat("ї", 60): "",
		strings.Repeat("ї", 61): api.ErrorCodeInvalidGuestName,
	}

	for name, expected := range expectedCodes {
		require.Equal(t, expected, f.redeemLink(name).code, "name %q", name)
	}
}

func TestGuestNameBecomesOneLine(t *testing.T) {
	f := startHarness(t).createConsultation(0)

	actual := decode[api.GuestSession](f.redeemLink(" Test\r\nGuest "))

	require.Equal(t, "Test Guest", actual.DisplayName)
}

func TestThrottlesRepeatedRedemption(t *testing.T) {
	f := startHarness(t).createConsultation(0)
	for range 10 {
		f.redeemLink("Test Guest").requireOK()
	}

	f.redeemLink("Test Guest").requireCode(api.ErrorCodeRateLimited)
}

func TestSecondRedemptionEvictsEarlierGuest(t *testing.T) {
	f := startHarness(t).createConsultation(0)
	earlier := f.startCall()

	f.admitGuest("Second Guest")

	require.Equal(t, api.ExitReasonReplaced, receive[api.ExitEvent](earlier, "room:exit").Reason)
	require.NotEmpty(t, earlier.get(f.path).code)
}

func TestTellsHostOfSecondRedemptionOnly(t *testing.T) {
	f := startHarness(t).createConsultation(0)
	host := f.host.connect()

	f.admitGuest("First Guest")
	f.admitGuest("Second Guest")

	expected := []api.GuestReplacedEvent{{RoomID: f.ID, GuestName: "Second Guest"}}
	require.Equal(t, expected, drain[api.GuestReplacedEvent](host, "consultation:guest-replaced"))
}

func TestResendRevokesOldLinkAndItsSession(t *testing.T) {
	f := startHarness(t).createConsultation(0)
	guest := f.admitGuest("Test Guest")

	f.host.post(f.path+"/resend", nil).requireOK()

	f.describeLink().requireCode(api.ErrorCodeLinkInvalid)
	require.NotEmpty(t, guest.get(f.path).code)
}

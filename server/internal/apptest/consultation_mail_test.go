package apptest

import (
	"path"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
	"klasno/server/internal/mail/mailtest"
)

func startConsultationMailHarness(t *testing.T) (*harness, *mailtest.Sink) {
	sink := mailtest.NewSink(t)
	return startHarness(t, map[string]string{"SMTP_URL": sink.URL()}), sink
}

func TestInvitationMailCarriesHostsLink(t *testing.T) {
	h, sink := startConsultationMailHarness(t)

	f := h.createConsultation(time.Hour)

	require.Equal(t, h.url+"/invitation/"+f.token, sink.WaitForMessage(t, consultationGuestEmail).Link())
}

func TestInvitationMailUsesChosenLanguageAndSchoolTime(t *testing.T) {
	h, sink := startConsultationMailHarness(t)
	request := h.buildNewConsultation(4 * time.Hour)
	request.Locale = api.LocaleUk

	h.createUser(api.RoleMentor, "Наталія Коваль").hostConsultation(request)

	actual := sink.WaitForMessage(t, consultationGuestEmail)
	require.Equal(t, "Запрошення на консультацію: Наталія Коваль", actual.Subject)
	require.Contains(t, actual.Text, "13:00–13:30 за київським часом")
}

func TestInvitationMailKeepsHostNameAsText(t *testing.T) {
	h, sink := startConsultationMailHarness(t)

	h.createUser(api.RoleMentor, hostNameWithMarkup).hostConsultation(h.buildNewConsultation(0))

	actual := sink.WaitForMessage(t, consultationGuestEmail)
	require.Equal(t, "Consultation with <b>Natalia</b> Bcc: other@mail.example", actual.Subject)
	require.NotContains(t, actual.HTML, "<b>Natalia")
}

func TestResentInvitationCarriesWorkingLink(t *testing.T) {
	h, sink := startConsultationMailHarness(t)
	f := h.createConsultation(0)
	sink.WaitForMessage(t, consultationGuestEmail)

	f.host.post(f.path+"/resend", nil).requireOK()

	f.token = path.Base(sink.WaitForMessage(t, consultationGuestEmail).Link())
	f.redeemLink("Test Guest").requireOK()
}

func TestCancellationIsMailedToGuest(t *testing.T) {
	h, sink := startConsultationMailHarness(t)
	f := h.createConsultation(time.Hour)
	sink.WaitForMessage(t, consultationGuestEmail)

	f.host.post(f.path+"/cancel", nil).requireOK()

	require.Equal(t, "Your consultation is cancelled", sink.WaitForMessage(t, consultationGuestEmail).Subject)
}

func TestRepeatedConsultationRequestQueuesOneInvitation(t *testing.T) {
	h := startHarness(t)
	host, request := h.createUser(api.RoleMentor, "Natalia Koval"), h.buildNewConsultation(time.Hour)

	host.hostConsultation(request)
	host.hostConsultation(request)

	var queuedCount int64
	require.NoError(t, h.DB.Table("outgoing_mail").Count(&queuedCount).Error)
	require.EqualValues(t, 1, queuedCount)
}

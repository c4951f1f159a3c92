package apptest

import (
	"path"
	"time"

	"github.com/google/uuid"

	"klasno/server/internal/api"
	"klasno/server/internal/user"
)

const consultationGuestEmail = "parent@mail.example"

// consultationFixture is a 30-minute consultation that was created through the API.
type consultationFixture struct {
	api.Consultation
	host  *actor
	path  string
	token string
}

func (h *harness) buildNewConsultation(delay time.Duration) api.NewConsultation {
	return api.NewConsultation{
		ID: uuid.New(), GuestEmail: consultationGuestEmail, StartsAt: h.clock.Now().Add(delay), DurationMinutes: 30, Locale: api.LocaleEn,
	}
}

// createConsultation makes a new mentor schedule a consultation that starts after delay.
func (h *harness) createConsultation(delay time.Duration) *consultationFixture {
	return h.createUser(api.RoleMentor, "Natalia Koval").hostConsultation(h.buildNewConsultation(delay))
}

func (a *actor) hostConsultation(request api.NewConsultation) *consultationFixture {
	f := &consultationFixture{Consultation: decode[api.Consultation](a.post("/consultations", request)), host: a}
	f.path = "/consultations/" + f.ID.String()
	f.token = path.Base(decode[api.InvitationLink](a.get(f.path + "/link")).URL)
	return f
}

func (f *consultationFixture) redeemLink(name string) reply {
	return f.host.h.anonymous().post("/consultations/redeem", api.Redemption{Token: f.token, Name: name})
}

func (f *consultationFixture) describeLink() reply {
	return f.host.h.anonymous().post("/consultations/invitation", api.InvitationToken{Token: f.token})
}

func (f *consultationFixture) admitGuest(name string) *actor {
	session := decode[api.GuestSession](f.redeemLink(name))
	return &actor{User: user.User{ID: session.GuestID}, h: f.host.h, accessToken: session.AccessToken, deviceID: uuid.New()}
}

// startCall opens the consultation and joins a guest.
func (f *consultationFixture) startCall() *client {
	f.host.post(f.path+"/open", nil).requireOK()
	return f.admitGuest("Test Guest").join(f.ID)
}

func (f *consultationFixture) getStatus() api.LessonStatus {
	return decode[api.Consultation](f.host.get(f.path)).Status
}

package apptest

import (
	"time"

	"klasno/server/internal/api"
)

// createConsultation makes the owner the host of a consultation that starts now.
func (s *permissionScene) createConsultation() *consultationFixture {
	return s.teacher.hostConsultation(s.h.buildNewConsultation(0))
}

func newConsultationActionRow(name, action string) permissionRow {
	return permissionRow{name, onlyOwner, func(s *permissionScene) reply {
		return s.caller.post(s.createConsultation().path+action, nil)
	}}
}

func init() {
	permissionRows = append(permissionRows,
		newConsultationActionRow("openConsultation", "/open"),
		newConsultationActionRow("cancelConsultation", "/cancel"),
		newConsultationActionRow("resendInvitation", "/resend"),
		permissionRow{"endConsultation", onlyOwner, func(s *permissionScene) reply {
			f := s.createConsultation()
			f.host.post(f.path+"/open", nil).requireOK()
			return s.caller.post(f.path+"/end", nil)
		}},
		permissionRow{"listConsultations", everyStaff, func(s *permissionScene) reply {
			return s.caller.get(buildConsultationListPath(startTime, startTime.Add(time.Hour)))
		}},
		permissionRow{"createConsultation", everyStaff, func(s *permissionScene) reply {
			return s.caller.post("/consultations", s.h.buildNewConsultation(0))
		}},
		permissionRow{"getConsultation", onlyOwner, func(s *permissionScene) reply {
			return s.caller.get(s.createConsultation().path)
		}},
		permissionRow{"getConsultationLink", onlyOwner, func(s *permissionScene) reply {
			return s.caller.get(s.createConsultation().path + "/link")
		}},
		permissionRow{"describeInvitation", everyCaller, func(s *permissionScene) reply {
			return s.caller.post("/consultations/invitation", api.InvitationToken{Token: s.createConsultation().token})
		}},
		permissionRow{"redeemInvitation", everyCaller, func(s *permissionScene) reply {
			return s.caller.post("/consultations/redeem", api.Redemption{Token: s.createConsultation().token, Name: "Test Guest"})
		}},
		permissionRow{"showInvitationPage", everyCaller, func(s *permissionScene) reply {
			return s.caller.get("/invitation/" + s.createConsultation().token)
		}},
		permissionRow{"getAppleAppSiteAssociation", everyCaller, func(s *permissionScene) reply {
			return s.caller.get("/.well-known/apple-app-site-association")
		}},
		permissionRow{"getAndroidAssetLinks", everyCaller, func(s *permissionScene) reply {
			return s.caller.get("/.well-known/assetlinks.json")
		}},
	)
}

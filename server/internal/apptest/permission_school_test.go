package apptest

import (
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
)

func init() { permissionRows = append(permissionRows, schoolPermissionRows...) }

var schoolPermissionRows = []permissionRow{
	{"createLesson", []callerKind{asUnrelatedTeacher, asOwner}, func(s *permissionScene) reply {
		return s.caller.post("/lessons", api.NewLesson{ID: uuid.New(), Title: "Algebra", ClassID: s.ClassID, StartsAt: s.StartsAt, EndsAt: s.EndsAt})
	}},
	{"updateLesson", onlyOwner, func(s *permissionScene) reply {
		return s.caller.request(http.MethodPut, s.createScheduledLesson().path,
			api.LessonUpdate{Title: "Algebra", StartsAt: s.StartsAt, EndsAt: s.EndsAt.Add(time.Minute)})
	}},
	{"requestPasswordReset", everyCaller, func(s *permissionScene) reply {
		return s.caller.post("/auth/password-reset", api.PasswordResetRequest{Email: s.mentor.Email})
	}},
	{"requestDeletion", everyUser, func(s *permissionScene) reply { return s.caller.post("/me/deletion-request", nil) }},
	{"showPasswordPage", everyCaller, func(s *permissionScene) reply { return s.h.openPage(s.issuePasswordLink()) }},
	{"submitPasswordPage", everyCaller, func(s *permissionScene) reply { return s.h.setPassword(s.issuePasswordLink(), chosenPassword) }},
}

func (s *permissionScene) issuePasswordLink() string {
	link, _, err := s.h.PasswordLinks.IssueLink(s.h.t.Context(), s.mentor.User)
	require.NoError(s.h.t, err)
	return link
}

package apptest

import (
	"maps"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klasno/server"
	"klasno/server/internal/api"
	"klasno/server/internal/user"
)

type callerKind string

const (
	asAnonymous        callerKind = "anonymous"
	asGuest            callerKind = "guest"
	asUnrelatedStudent callerKind = "unrelated student"
	asEnrolledStudent  callerKind = "enrolled student"
	asUnrelatedTeacher callerKind = "unrelated teacher"
	asOwner            callerKind = "owner"
	asMentor           callerKind = "mentor"
)

var (
	everyCaller  = []callerKind{asAnonymous, asGuest, asUnrelatedStudent, asEnrolledStudent, asUnrelatedTeacher, asOwner, asMentor}
	everySession = everyCaller[1:]
	everyUser    = everyCaller[2:]
	everyStaff   = []callerKind{asUnrelatedTeacher, asOwner, asMentor}
	everyMember  = []callerKind{asEnrolledStudent, asOwner}
	onlyOwner    = []callerKind{asOwner}

	refusalCodes = []api.ErrorCode{
		api.ErrorCodeUnauthenticated, api.ErrorCodeForbidden, api.ErrorCodeNotFound,
		api.ErrorCodeNotEnrolled, api.ErrorCodeNotInRoom, api.ErrorCodeHostOnly,
	}
)

// permissionRow states who may use one HTTP operation or client event. call must be a valid request:
// it has to succeed for the allowed callers, and give one of refusalCodes to the others.
type permissionRow struct {
	// name is the operation's ID or the event's name.
	name    string
	allowed []callerKind
	call    func(s *permissionScene) reply
}

// permissionRows is filled by the init function of each permission_*_test.go file.
var permissionRows []permissionRow

// permissionScene is built anew for each caller: a live lesson whose teacher is the owner, and whose
// two students have the mentor as theirs. The enrolled student is students[0].
type permissionScene struct {
	*lessonFixture
	h      *harness
	kind   callerKind
	mentor *actor
	caller *actor
}

func newPermissionScene(h *harness, kind callerKind) *permissionScene {
	s := &permissionScene{lessonFixture: h.startLesson(2), h: h, kind: kind, mentor: h.createUser(api.RoleMentor, "Natalia Koval")}
	for _, student := range s.students {
		student.MentorID = &s.mentor.ID
		require.NoError(h.t, h.DB.Model(&user.User{ID: student.ID}).Update("mentor_id", s.mentor.ID).Error)
	}
	s.caller = map[callerKind]*actor{
		asAnonymous:        h.anonymous(),
		asGuest:            h.createGuest(uuid.New(), "Guest"),
		asUnrelatedStudent: h.createUser(api.RoleStudent, "Unrelated Student"),
		asEnrolledStudent:  s.students[0],
		asUnrelatedTeacher: h.createUser(api.RoleTeacher, "Unrelated Teacher"),
		asOwner:            s.teacher,
		asMentor:           s.mentor,
	}[kind]
	return s
}

// emit sends an event as the caller, on the socket that has joined the lesson if they have one.
func (s *permissionScene) emit(name string, payload any) reply {
	switch s.kind {
	case asOwner:
		return s.host.emit(name, payload)
	case asEnrolledStudent:
		return s.clients[0].emit(name, payload)
	}
	socket, code := s.caller.tryConnect()
	if code != "" {
		return reply{t: s.h.t, code: code}
	}
	return socket.emit(name, payload)
}

func TestPermissions(t *testing.T) {
	t.Parallel()
	// Callers run in parallel and rows share a server, because starting one is the slow part.
	for _, kind := range everyCaller {
		t.Run(string(kind), func(t *testing.T) {
			h := startHarness(t)
			for _, row := range permissionRows {
				s := newPermissionScene(h, kind)
				actual := row.call(s)
				if slices.Contains(row.allowed, kind) {
					assert.Empty(t, actual.code, "%s must allow the caller: %s", row.name, actual.body)
				} else {
					assert.Contains(t, refusalCodes, actual.code, "%s must refuse the caller: %s", row.name, actual.body)
				}
				s.teacher.post(s.path+"/end", nil)
			}
		})
	}
}

func TestEveryOperationAndEventHasPermissionRow(t *testing.T) {
	contract, err := server.LoadContract()
	require.NoError(t, err)
	expected := slices.Collect(maps.Keys(contract.Components.Schemas["ClientEvents"].Value.Properties))
	for _, item := range contract.Paths.Map() {
		for _, operation := range item.Operations() {
			expected = append(expected, operation.OperationID)
		}
	}

	missing := slices.DeleteFunc(expected, func(name string) bool {
		return slices.ContainsFunc(permissionRows, func(row permissionRow) bool { return row.name == name })
	})

	require.Empty(t, missing, "add a row to a permission_*_test.go file")
}

package apptest

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
	"klasno/server/internal/lesson"
	"klasno/server/internal/user"
)

// createUser stores a signed-in account that has no password.
func (h *harness) createUser(role api.Role, displayName string, changes ...func(*user.User)) *actor {
	id := uuid.New()
	account := user.User{ID: id, Email: id.String() + "@school.example", DisplayName: displayName, Role: role, Locale: api.LocaleEn, RemindersEnabled: true}
	for _, change := range changes {
		change(&account)
	}
	require.NoError(h.t, h.DB.Create(&account).Error)
	session, err := h.Sessions.StartSession(h.t.Context(), account)
	require.NoError(h.t, err)
	return &actor{User: account, h: h, accessToken: session.AccessToken, refreshToken: session.RefreshToken, deviceID: uuid.New()}
}

// createGuest starts a guest session for roomID.
func (h *harness) createGuest(roomID uuid.UUID, displayName string) *actor {
	guest, accessToken, err := h.Sessions.StartGuestSession(h.t.Context(), roomID, displayName, h.clock.Now().Add(12*time.Hour))
	require.NoError(h.t, err)
	return &actor{User: user.User{ID: guest.ID, DisplayName: displayName}, h: h, accessToken: accessToken, deviceID: uuid.New()}
}

func (h *harness) createClass(students ...*actor) user.Class {
	class := user.Class{ID: uuid.New(), Name: "Class " + uuid.NewString()}
	require.NoError(h.t, h.DB.Create(&class).Error)
	for _, student := range students {
		require.NoError(h.t, h.DB.Create(&user.ClassMember{ClassID: class.ID, UserID: student.ID}).Error)
	}
	return class
}

// lessonFixture is a lesson with its people. host and clients are set by startLesson.
type lessonFixture struct {
	lesson.Lesson
	path      string
	reference api.RoomReference
	teacher   *actor
	students  []*actor
	host      *client
	clients   []*client
}

// createLesson stores a scheduled 45-minute lesson that starts now, with a new teacher and class.
func (h *harness) createLesson(studentCount int, changes ...func(*lesson.Lesson)) *lessonFixture {
	f := &lessonFixture{teacher: h.createUser(api.RoleTeacher, "Olena Marchenko")}
	for index := range studentCount {
		f.students = append(f.students, h.createUser(api.RoleStudent, fmt.Sprintf("Student %d", index+1)))
	}
	f.Lesson = lesson.Lesson{
		ID: uuid.New(), Title: "Geometry", TeacherID: f.teacher.ID, ClassID: h.createClass(f.students...).ID,
		StartsAt: h.clock.Now(), EndsAt: h.clock.Now().Add(45 * time.Minute), Status: api.LessonStatusScheduled, RecordingEnabled: true,
	}
	for _, change := range changes {
		change(&f.Lesson)
	}
	require.NoError(h.t, h.DB.Create(&f.Lesson).Error)
	for _, student := range f.students {
		f.enroll(student)
	}
	f.path, f.reference = "/lessons/"+f.ID.String(), api.RoomReference{RoomID: f.ID}
	return f
}

// startLesson opens a new lesson and joins its teacher and students by socket.
func (h *harness) startLesson(studentCount int, changes ...func(*lesson.Lesson)) *lessonFixture {
	f := h.createLesson(studentCount, changes...)
	f.teacher.post(f.path+"/open", nil).requireOK()
	f.host = f.teacher.join(f.ID)
	for _, student := range f.students {
		f.clients = append(f.clients, student.join(f.ID))
	}
	return f
}

func (f *lessonFixture) enroll(student *actor) {
	require.NoError(student.h.t, student.h.DB.Create(&lesson.Enrollment{LessonID: f.ID, UserID: student.ID}).Error)
}

func (f *lessonFixture) unenroll(student *actor) {
	require.NoError(student.h.t, student.h.DB.Delete(&lesson.Enrollment{LessonID: f.ID, UserID: student.ID}).Error)
}

// joinLate enrolls a new student and joins them.
func (f *lessonFixture) joinLate() *client {
	student := f.teacher.h.createUser(api.RoleStudent, "Late Student")
	f.enroll(student)
	return student.join(f.ID)
}

// startGroups starts the given groups and reads the new snapshot of the host and of each member.
func (f *lessonFixture) startGroups(groups ...[]*client) {
	assignment := api.GroupAssignment{RoomID: f.ID, Groups: make([][]uuid.UUID, len(groups))}
	for index, members := range groups {
		for _, member := range members {
			assignment.Groups[index] = append(assignment.Groups[index], member.ID)
		}
	}
	f.host.emit("groups:assign", assignment).requireOK()
	f.host.receiveSnapshot()
	for _, members := range groups {
		for _, member := range members {
			member.receiveSnapshot()
		}
	}
}

// join opens a new socket and joins roomID. The client's snapshot field holds the result.
func (a *actor) join(roomID uuid.UUID) *client {
	a.h.t.Helper()
	c := a.connect()
	c.emit("room:join", api.JoinCommand{RoomID: roomID, DeviceID: a.deviceID}).requireOK()
	c.receiveSnapshot()
	return c
}

func (c *client) receiveSnapshot() api.RoomSnapshot {
	c.h.t.Helper()
	c.snapshot = receive[api.RoomSnapshot](c, "room:snapshot")
	return c.snapshot
}

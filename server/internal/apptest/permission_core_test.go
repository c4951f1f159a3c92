package apptest

import (
	"net/http"
	"slices"

	"github.com/google/uuid"

	"klasno/server/internal/api"
	"klasno/server/internal/lesson"
)

func init() {
	permissionRows = slices.Concat(permissionRows, accountPermissionRows, lessonPermissionRows, roomPermissionRows)
}

var accountPermissionRows = []permissionRow{
	{"getHealth", everyCaller, func(s *permissionScene) reply { return s.caller.get("/health") }},
	{"signIn", everyCaller, func(s *permissionScene) reply {
		return s.caller.post("/auth/sign-in", api.Credentials{Email: s.h.createUserWithPassword().Email, Password: validPassword})
	}},
	{"refreshSession", everyCaller, func(s *permissionScene) reply {
		return s.caller.post("/auth/refresh", api.RefreshToken{RefreshToken: s.mentor.refreshToken})
	}},
	{"signOut", everyCaller, func(s *permissionScene) reply {
		return s.caller.post("/auth/sign-out", api.RefreshToken{RefreshToken: s.mentor.refreshToken})
	}},
	{"getProfile", everyUser, func(s *permissionScene) reply { return s.caller.get("/me") }},
	{"updateProfile", everyUser, func(s *permissionScene) reply {
		return s.caller.request(http.MethodPatch, "/me", api.ProfileUpdate{Locale: new(api.LocaleUk)})
	}},
	{"listClasses", everyStaff, func(s *permissionScene) reply { return s.caller.get("/classes") }},
	{"time:sync", everySession, func(s *permissionScene) reply { return s.emit("time:sync", api.Empty{}) }},
}

var lessonPermissionRows = []permissionRow{
	{"listLessons", everyUser, func(s *permissionScene) reply {
		return s.caller.get("/lessons?from=2030-01-14T00:00:00Z&to=2030-01-15T00:00:00Z")
	}},
	{"getLesson", everyMember, func(s *permissionScene) reply { return s.caller.get(s.path) }},
	{"openLesson", onlyOwner, func(s *permissionScene) reply { return s.caller.post(s.createScheduledLesson().path+"/open", nil) }},
	{"endLesson", onlyOwner, func(s *permissionScene) reply { return s.caller.post(s.path+"/end", nil) }},
	{"cancelLesson", onlyOwner, func(s *permissionScene) reply { return s.caller.post(s.createScheduledLesson().path+"/cancel", nil) }},
	{"createMediaAccess", everyMember, func(s *permissionScene) reply { return s.caller.requestMediaAccess(s.ID) }},
	{"receiveMediaWebhook", nil, func(s *permissionScene) reply { return s.caller.post("/media/webhook", api.Empty{}) }},
}

var roomPermissionRows = []permissionRow{
	newEventRow("lobby:enter", everyMember, getRoomReference),
	newEventRow("lobby:leave", everySession, getRoomReference),
	newEventRow("room:join", everyMember, func(s *permissionScene) any { return api.JoinCommand{RoomID: s.ID, DeviceID: s.caller.deviceID} }),
	newEventRow("room:leave", everySession, getRoomReference),
	newEventRow("hand", everyMember, func(s *permissionScene) any { return api.HandCommand{RoomID: s.ID, IsRaised: true} }),
	newEventRow("hand:lower-all", onlyOwner, getRoomReference),
	newEventRow("reaction", everyMember, func(s *permissionScene) any { return api.ReactionCommand{RoomID: s.ID, Emoji: api.EmojiClap} }),
	newEventRow("chat:message", everyMember, func(s *permissionScene) any {
		return api.ChatMessageCommand{RoomID: s.ID, SpaceID: s.ID, ClientID: uuid.New(), Text: "Hello"}
	}),
	newEventRow("chat:history", everyMember, func(s *permissionScene) any { return api.ChatHistoryCommand{RoomID: s.ID, BeforeSequence: 1} }),
	newEventRow("chat:delete", onlyOwner, func(s *permissionScene) any {
		return api.ChatMessageReference{RoomID: s.ID, MessageID: decode[api.ChatMessage](s.clients[0].sendChat("Hello")).ID}
	}),
	newEventRow("groups:preview", onlyOwner, func(s *permissionScene) any { return api.GroupPreviewCommand{RoomID: s.ID, Size: 2} }),
	newEventRow("groups:assign", onlyOwner, func(s *permissionScene) any {
		return api.GroupAssignment{RoomID: s.ID, Groups: [][]uuid.UUID{{s.students[0].ID, s.students[1].ID}}}
	}),
	newEventRow("groups:move", onlyOwner, func(s *permissionScene) any {
		s.startGroups(s.clients[:1], s.clients[1:])
		return api.GroupMoveCommand{RoomID: s.ID, ParticipantID: s.students[0].ID, SpaceID: s.clients[1].snapshot.SpaceID}
	}),
	newEventRow("groups:return", onlyOwner, getRoomReference),
	newEventRow("moderation:mute", onlyOwner, getClassmateReference),
	newEventRow("moderation:mute-all", onlyOwner, getRoomReference),
	newEventRow("moderation:lock", onlyOwner, func(s *permissionScene) any {
		return api.LockCommand{RoomID: s.ID, Target: api.LockTargetChat, IsLocked: true}
	}),
	newEventRow("moderation:remove", onlyOwner, getClassmateReference),
	newEventRow("moderation:readmit", onlyOwner, getClassmateReference),
}

func newEventRow(name string, allowed []callerKind, getPayload func(*permissionScene) any) permissionRow {
	return permissionRow{name, allowed, func(s *permissionScene) reply { return s.emit(name, getPayload(s)) }}
}

func getRoomReference(s *permissionScene) any { return s.reference }

func getClassmateReference(s *permissionScene) any { return s.clients[1].getReference() }

// createScheduledLesson adds a lesson of the owner with the enrolled student.
func (s *permissionScene) createScheduledLesson() *lessonFixture {
	scheduled := s.h.createLesson(0, func(row *lesson.Lesson) { row.TeacherID, row.ClassID = s.TeacherID, s.ClassID })
	scheduled.enroll(s.students[0])
	return scheduled
}

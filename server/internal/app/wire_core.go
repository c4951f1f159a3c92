package app

import (
	"context"
	"errors"
	"slices"

	"klasno/server/internal/auth"
	"klasno/server/internal/chat"
	"klasno/server/internal/httpapi"
	"klasno/server/internal/jobs"
	"klasno/server/internal/lesson"
	"klasno/server/internal/media"
	"klasno/server/internal/realtime"
	"klasno/server/internal/room"
	"klasno/server/internal/room/hand"
	"klasno/server/internal/room/mediasync"
	"klasno/server/internal/room/moderation"
	"klasno/server/internal/room/reaction"
	"klasno/server/internal/room/roomchat"
	"klasno/server/internal/roomlifecycle"
	"klasno/server/internal/user"
)

type coreServices struct {
	Users      *user.Service
	Sessions   *auth.Service
	Events     *realtime.Server
	Media      *media.Client
	Rooms      *room.Registry
	Lobby      *room.Lobby
	Lessons    *lesson.Service
	Moderation *moderation.Service
	Lifecycle  *roomlifecycle.Service
}

// wireCore wires accounts, lessons and the call with its hands, reactions, chat and moderation.
func (a *App) wireCore() {
	a.Users = user.NewService(a.DB)
	a.Sessions = auth.NewService(a.DB, a.Clock, a.Users, a.Config.TokenSecret, a.Config.AccessTokenTTL)
	a.Events = realtime.NewServer(a.Clock, a.Sessions)
	a.Media = media.NewClient(a.Config.Media)
	a.Rooms = room.NewRegistry(a.DB, a.Clock, a.Events)
	a.Lobby = room.NewLobby()
	a.Lessons = lesson.NewService(a.DB, a.Clock, a.Events, a.Rooms, a.Lobby)

	mediaSync := mediasync.NewService(a.Rooms, a.Media)
	hands := hand.NewService(a.DB, a.Clock, a.Rooms)
	roomChat := roomchat.NewService(a.Rooms, chat.NewStore(a.DB, a.Clock))
	a.Moderation = moderation.NewService(a.Rooms, mediaSync)
	a.Lifecycle = roomlifecycle.NewService(roomlifecycle.Dependencies{
		Clock: a.Clock, Events: a.Events, Rooms: a.Rooms, Lobby: a.Lobby, Hooks: &a.hooks,
		Media: mediaSync, Hands: hands, Lessons: a.Lessons,
	})

	a.hooks.GetMeeting = append(a.hooks.GetMeeting, a.Lessons.GetMeeting)
	a.hooks.AddToSnapshot = append(a.hooks.AddToSnapshot, hands.AddToSnapshot, roomChat.AddToSnapshot, moderation.AddToSnapshot)
	a.handlers.AccountHandlers = httpapi.AccountHandlers{DB: a.DB, Clock: a.Clock, Sessions: a.Sessions, Users: a.Users}
	a.handlers.LessonHandlers = httpapi.LessonHandlers{Lessons: a.Lessons, Lifecycle: a.Lifecycle, Media: a.Media, MediaSync: mediaSync}
	a.routes = append(a.routes, realtime.NewTimeRoute(a.Clock))
	a.routes = append(a.routes, realtime.NewLifecycleRoutes(a.Lifecycle)...)
	a.routes = append(a.routes, realtime.NewConversationRoutes(hands, reaction.NewService(a.Clock, a.Rooms), roomChat, a.Moderation)...)
	a.jobs = append(a.jobs, jobs.Job{Name: "sweep-rooms", Schedule: "@every 3s", Run: a.sweepRooms})
}

// sweepRooms applies the rooms' deadlines and ends the calls and sockets of revoked sessions. An
// access token that has merely expired keeps both.
func (a *App) sweepRooms(ctx context.Context) error {
	revokedIDs, err := a.Sessions.ListRevokedSessions(ctx, slices.Concat(a.Events.ListSessionIDs(), a.Rooms.ListSessionIDs()))
	// The rooms are swept after that read, so that an evicted client is told why before its socket closes.
	err = errors.Join(err, a.Lifecycle.Sweep(ctx), a.Lifecycle.EvictSessions(ctx, revokedIDs))
	a.Events.DisconnectSessions(revokedIDs)
	return err
}

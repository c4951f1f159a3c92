package apptest

import "klasno/server/internal/api"

func init() {
	permissionRows = append(permissionRows, stagePermissionRows...)
}

var stagePermissionRows = []permissionRow{
	{"board:stroke", everyMember, func(s *permissionScene) reply { return s.emit("board:stroke", s.host.buildStroke()) }},
	{"board:draft", everyMember, func(s *permissionScene) reply { return s.emit("board:draft", s.host.buildDraft()) }},
	{"board:erase", everyMember, func(s *permissionScene) reply {
		return s.emit("board:erase", api.BoardEraseCommand{RoomID: s.ID, SpaceID: s.ID, StrokeIds: []api.UUID{s.clients[0].drawStroke()}})
	}},
	{"board:clear", onlyOwner, func(s *permissionScene) reply {
		return s.emit("board:clear", api.BoardClearCommand{RoomID: s.ID, SpaceID: s.ID})
	}},
	{"board:open", onlyOwner, func(s *permissionScene) reply {
		return s.emit("board:open", api.BoardOpenCommand{RoomID: s.ID, SpaceID: s.ID, IsOpen: true})
	}},
	{"board:sync", everyMember, func(s *permissionScene) reply {
		return s.emit("board:sync", api.BoardSyncCommand{RoomID: s.ID, SpaceID: s.ID})
	}},
	{"poll:open", onlyOwner, func(s *permissionScene) reply { return s.emit("poll:open", s.buildPoll()) }},
	{"poll:vote", []callerKind{asEnrolledStudent}, func(s *permissionScene) reply { return s.emit("poll:vote", buildVote(s.openPoll(), 0)) }},
	{"poll:close", onlyOwner, func(s *permissionScene) reply { return s.emit("poll:close", s.openPoll()) }},
	{"video:start", onlyOwner, func(s *permissionScene) reply { return s.emit("video:start", s.buildVideoStart(sharedVideoURL)) }},
	{"video:state", onlyOwner, func(s *permissionScene) reply {
		return s.emit("video:state", buildVideoState(s.startVideo(sharedVideoURL), false, 1))
	}},
	{"video:stop", onlyOwner, func(s *permissionScene) reply { return s.emit("video:stop", s.startVideo(sharedVideoURL)) }},
}

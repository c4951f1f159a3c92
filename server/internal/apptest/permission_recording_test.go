package apptest

import "klasno/server/internal/api"

func init() { permissionRows = append(permissionRows, recordingPermissionRows...) }

var everyRecordingViewer = []callerKind{asEnrolledStudent, asOwner, asMentor}

var recordingPermissionRows = []permissionRow{
	{"listRecordings", everyUser, func(s *permissionScene) reply { return s.caller.get("/recordings") }},
	{"getRecording", everyRecordingViewer, func(s *permissionScene) reply {
		return s.caller.getRecording(s.h.createReadyRecording(s.lessonFixture))
	}},
	{"getRecordingBoard", everyRecordingViewer, func(s *permissionScene) reply {
		return s.caller.get("/recordings/" + s.h.createReadyRecording(s.lessonFixture).ID.String() + "/board")
	}},
	{"saveRecordingProgress", everyRecordingViewer, func(s *permissionScene) reply {
		return s.caller.saveRecordingProgress(s.h.createReadyRecording(s.lessonFixture), 30)
	}},
	// Only a signature opens a file; a session does not.
	{"getPlaybackFile", nil, func(s *permissionScene) reply {
		return s.caller.get("/playback/" + s.h.createReadyRecording(s.lessonFixture).PlaybackID.String() + "/video.mp4")
	}},
	{"recording:state", onlyOwner, func(s *permissionScene) reply {
		return s.emit("recording:state", api.RecordingCommand{RoomID: s.ID, IsRecording: true})
	}},
}

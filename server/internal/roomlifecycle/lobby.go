package roomlifecycle

import (
	"context"

	"github.com/google/uuid"

	"klasno/server/internal/api"
	"klasno/server/internal/event"
	"klasno/server/internal/room"
)

// EnterLobby counts the caller as waiting and returns the current status. The connection already
// receives lesson:status, so no change can fall between the two.
func (s *Service) EnterLobby(ctx context.Context, caller room.Caller, command api.RoomReference) (api.LessonStatusEvent, error) {
	meeting, err := s.getOwnMeeting(ctx, caller.ID, command.RoomID)
	if err != nil {
		return api.LessonStatusEvent{}, err
	}
	if caller.ID != meeting.Host.ID {
		s.Lobby.Enter(caller, meeting.ID)
		s.publishAttendance(meeting.ID, meeting.Host.ID)
	}
	return api.LessonStatusEvent{RoomID: meeting.ID, Status: meeting.Status}, nil
}

// LeaveLobby stops counting the caller as waiting.
func (s *Service) LeaveLobby(ctx context.Context, caller room.Caller, _ api.RoomReference) error {
	roomID, wasWaiting := s.Lobby.Leave(caller.ConnectionID)
	if !wasWaiting {
		return nil
	}
	// The lesson may have been reassigned to another host while the caller waited.
	meeting, err := s.getMeeting(ctx, roomID)
	if err == nil {
		s.publishAttendance(roomID, meeting.Host.ID)
	}
	return err
}

func (s *Service) publishAttendance(roomID uuid.UUID, recipientIDs ...uuid.UUID) {
	s.Events.Publish("lesson:attendance", api.AttendanceEvent{
		RoomID: roomID, WaitingCount: s.Lobby.CountWaiting(roomID), ParticipantCount: s.Rooms.CountPresent(roomID),
	}, event.UserChannels(recipientIDs)...)
}

package roomlifecycle

import (
	"context"
	"math/rand/v2"
	"slices"

	"github.com/google/uuid"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/room"
	"klasno/server/internal/room/breakout"
	"klasno/server/internal/room/mediasync"
)

// PreviewGroups shuffles the present students into groups without starting them.
func (s *Service) PreviewGroups(_ context.Context, caller room.Caller, command api.GroupPreviewCommand) (api.GroupAssignment, error) {
	preview := api.GroupAssignment{RoomID: command.RoomID}
	err := s.Rooms.WithHost(caller, command.RoomID, func(current *room.Room, _ *room.Participant) (err error) {
		random := rand.New(rand.NewPCG(rand.Uint64(), rand.Uint64()))
		preview.Groups, err = breakout.ShuffleIntoGroups(listStudentIDs(current), command.Size, random)
		return err
	})
	return preview, err
}

// StartGroups moves the students into the previewed groups, each with a media room of its own.
func (s *Service) StartGroups(ctx context.Context, caller room.Caller, command api.GroupAssignment) error {
	var members [][]uuid.UUID
	resolveMembers := func(current *room.Room, _ *room.Participant) (err error) {
		if len(current.Groups) > 0 {
			return apperror.Conflict(api.ErrorCodeGroupsRunning, "room %s already has groups", current.ID)
		}
		members, err = breakout.ResolveAssignment(command.Groups, listStudentIDs(current))
		return err
	}
	if err := s.Rooms.WithHost(caller, command.RoomID, resolveMembers); err != nil {
		return err
	}

	// The media rooms must exist before the snapshots go out, and cannot be created under the lock.
	groupIDs := make([]uuid.UUID, len(command.Groups))
	for index := range groupIDs {
		groupIDs[index] = uuid.New()
	}
	mediasync.LogFailure(ctx, command.RoomID, s.Media.CreateSpaces(ctx, groupIDs[:len(members)]...))

	hasStarted := false
	err := s.Rooms.WithHost(caller, command.RoomID, func(current *room.Room, host *room.Participant) error {
		if err := resolveMembers(current, host); err != nil {
			return err
		}
		for _, beforeGroupsStart := range s.Hooks.BeforeGroupsStart {
			if err := beforeGroupsStart(ctx, current); err != nil {
				return err
			}
		}
		if err := current.StartGroups(ctx, groupIDs[:len(members)], members); err != nil {
			return err
		}
		hasStarted = true
		return s.sendSnapshots(ctx, current, current.Participants...)
	})
	if hasStarted {
		mediasync.LogFailure(ctx, command.RoomID, s.Media.RevokeAccess(ctx, command.RoomID, slices.Concat(members...)...))
	} else {
		mediasync.LogFailure(ctx, command.RoomID, s.Media.DeleteSpaces(ctx, groupIDs...))
	}
	return err
}

// MoveParticipant moves a student to another group, or the host to any space.
func (s *Service) MoveParticipant(ctx context.Context, caller room.Caller, command api.GroupMoveCommand) error {
	revokedIDsBySpace := map[uuid.UUID][]uuid.UUID{}
	err := s.Rooms.WithHost(caller, command.RoomID, func(current *room.Room, _ *room.Participant) error {
		participant := current.FindParticipant(command.ParticipantID)
		if participant == nil || !participant.IsPresent() {
			return apperror.NotFound("participantId %s is not in room %s", command.ParticipantID, current.ID)
		}
		if !current.HasSpace(command.SpaceID) || (command.SpaceID == current.ID && !participant.IsHost()) {
			return apperror.NotFound("spaceId %s is not a running group", command.SpaceID)
		}
		previousSpaceID := participant.SpaceID
		if previousSpaceID == command.SpaceID {
			return nil
		}
		if err := current.MoveParticipant(ctx, participant, command.SpaceID); err != nil {
			return err
		}
		// The host may enter every space, and a revocation would delay their next visit.
		if !participant.IsHost() {
			revokedIDsBySpace[previousSpaceID] = []uuid.UUID{participant.ID}
		}
		return s.sendSnapshots(ctx, current, participant)
	})
	s.revokeMediaAccess(ctx, command.RoomID, revokedIDsBySpace)
	return err
}

// ReturnAll brings everyone back to the main room and deletes the groups' media rooms.
func (s *Service) ReturnAll(ctx context.Context, caller room.Caller, command api.RoomReference) error {
	err := s.Rooms.WithHost(caller, command.RoomID, func(current *room.Room, _ *room.Participant) error {
		if len(current.Groups) == 0 {
			return nil
		}
		if err := current.EndGroups(ctx); err != nil {
			return err
		}
		return s.sendSnapshots(ctx, current, current.Participants...)
	})
	if err == nil {
		s.Media.ReconcileOrLog(ctx, command.RoomID)
	}
	return err
}

func listStudentIDs(current *room.Room) []uuid.UUID {
	var ids []uuid.UUID
	for _, student := range current.ListStudents() {
		ids = append(ids, student.ID)
	}
	return ids
}

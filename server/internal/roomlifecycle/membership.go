package roomlifecycle

import (
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"

	"klasno/server/internal/api"
	"klasno/server/internal/room"
)

// applyMembership evicts whoever may no longer attend meeting, and drops erased users from its room.
func (s *Service) applyMembership(ctx context.Context, meeting room.Meeting) error {
	evictedIDsBySpace := map[uuid.UUID][]uuid.UUID{}
	err := s.Rooms.WithRoom(meeting.ID, func(current *room.Room) error {
		current.UpdateMeeting(meeting)
		nonMembers, err := s.listNonMembers(ctx, current)
		if err != nil {
			return err
		}
		for _, participant := range nonMembers {
			reason := api.ExitReasonNotEnrolled
			if participant.Role == api.ParticipantRoleGuest {
				reason = api.ExitReasonReplaced
			}
			evictedIDsBySpace[participant.SpaceID] = append(evictedIDsBySpace[participant.SpaceID], participant.ID)
			if err := errors.Join(current.Evict(ctx, participant, reason), s.Hands.PublishHands(ctx, current)); err != nil {
				return err
			}
		}
		hasDropped, err := current.DropErased(ctx)
		if !hasDropped {
			return err
		}
		// A snapshot replaces the client's participants, chat, hands and poll.
		return s.sendSnapshots(ctx, current, current.Participants...)
	})
	s.revokeMediaAccess(ctx, meeting.ID, evictedIDsBySpace)
	return err
}

// listNonMembers returns the present participants who may no longer attend.
func (s *Service) listNonMembers(ctx context.Context, current *room.Room) ([]*room.Participant, error) {
	if len(slices.DeleteFunc(current.ListPresent(), current.Meeting.IsMember)) == 0 {
		return nil, nil
	}
	// Someone may have been enrolled, and have joined, since the meeting was read.
	meeting, err := s.getMeeting(ctx, current.ID)
	if err != nil {
		return nil, err
	}
	current.UpdateMeeting(meeting)
	return slices.DeleteFunc(current.ListPresent(), meeting.IsMember), nil
}

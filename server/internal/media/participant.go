package media

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/livekit/protocol/livekit"
	"github.com/twitchtv/twirp"
)

// Grant says what a participant may publish. Everyone may subscribe; nobody may send data.
type Grant struct{ Microphone, Camera bool }

// Participant is a connection to the media server.
type Participant struct {
	ID    uuid.UUID
	Grant Grant
	// UnmutedAudioTrackIDs lists the audio tracks that are sending.
	UnmutedAudioTrackIDs []string
}

// ListParticipants returns the people connected to a space, without the hidden recorder.
func (c *Client) ListParticipants(ctx context.Context, spaceID uuid.UUID) ([]Participant, error) {
	response, err := c.rooms.ListParticipants(ctx, &livekit.ListParticipantsRequest{Room: spaceID.String()})
	var participants []Participant
	for _, info := range response.GetParticipants() {
		id, parseErr := uuid.Parse(info.GetIdentity())
		if parseErr != nil || info.GetPermission().GetHidden() {
			continue
		}
		participant := Participant{ID: id, Grant: parseGrant(info.GetPermission())}
		for _, track := range info.GetTracks() {
			if track.GetType() == livekit.TrackType_AUDIO && !track.GetMuted() {
				participant.UnmutedAudioTrackIDs = append(participant.UnmutedAudioTrackIDs, track.GetSid())
			}
		}
		participants = append(participants, participant)
	}
	return participants, ignoreNotFound(err, "list media participants")
}

// SetGrant replaces a connected participant's permissions and unpublishes what they no longer cover.
func (c *Client) SetGrant(ctx context.Context, spaceID, participantID uuid.UUID, grant Grant) error {
	_, err := c.rooms.UpdateParticipant(ctx, &livekit.UpdateParticipantRequest{
		Room: spaceID.String(), Identity: participantID.String(), Permission: grant.toPermission(),
	})
	return ignoreNotFound(err, "update media permissions")
}

// MuteTrack mutes a published track. Its owner can unmute it.
func (c *Client) MuteTrack(ctx context.Context, spaceID, participantID uuid.UUID, trackID string) error {
	_, err := c.rooms.MutePublishedTrack(ctx, &livekit.MuteRoomTrackRequest{
		Room: spaceID.String(), Identity: participantID.String(), TrackSid: trackID, Muted: true,
	})
	return ignoreNotFound(err, "mute media track")
}

// RemoveParticipant disconnects a participant from a space and revokes their tokens for it,
// whether or not they are connected.
func (c *Client) RemoveParticipant(ctx context.Context, spaceID, participantID uuid.UUID) error {
	_, err := c.rooms.RemoveParticipant(ctx, &livekit.RoomParticipantIdentity{
		Room: spaceID.String(), Identity: participantID.String(),
		// Token times have one-second resolution, so this also covers the current second.
		RevokeTokenTs: time.Now().Unix() + 1,
	})
	return ignoreNotFound(err, "remove media participant")
}

func (g Grant) toPermission() *livekit.ParticipantPermission {
	var sources []livekit.TrackSource
	if g.Microphone {
		sources = append(sources, livekit.TrackSource_MICROPHONE)
	}
	if g.Camera {
		sources = append(sources, livekit.TrackSource_CAMERA)
	}
	// LiveKit reads an empty source list as every source, so CanPublish must be false then.
	return &livekit.ParticipantPermission{CanSubscribe: true, CanPublish: len(sources) > 0, CanPublishSources: sources}
}

func parseGrant(permission *livekit.ParticipantPermission) Grant {
	return Grant{
		Microphone: slices.Contains(permission.GetCanPublishSources(), livekit.TrackSource_MICROPHONE),
		Camera:     slices.Contains(permission.GetCanPublishSources(), livekit.TrackSource_CAMERA),
	}
}

func ignoreNotFound(err error, operation string) error {
	if failure, isFailure := errors.AsType[twirp.Error](err); err == nil || isFailure && failure.Code() == twirp.NotFound {
		return nil
	}
	return fmt.Errorf("%s: %w", operation, err)
}

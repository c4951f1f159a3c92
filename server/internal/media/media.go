// Package media controls the school's LiveKit server. A LiveKit room is named by its space ID, and
// a participant's identity is their participant ID.
package media

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/livekit/protocol/auth"
	"github.com/livekit/protocol/livekit"
	"github.com/livekit/protocol/webhook"
	lksdk "github.com/livekit/server-sdk-go/v2"
	"github.com/twitchtv/twirp"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/config"
)

const (
	tokenTTL       = 2 * time.Minute
	requestTimeout = 5 * time.Second
	// idleRoomTimeoutSec keeps the main room open while everyone is in groups.
	idleRoomTimeoutSec = 6 * 60 * 60
)

// Client calls the media server.
type Client struct {
	settings config.Media
	rooms    *lksdk.RoomServiceClient
}

// NewClient returns a Client. It does not connect.
func NewClient(settings config.Media) *Client {
	return &Client{settings: settings, rooms: lksdk.NewRoomServiceClient(settings.APIURL, settings.APIKey, settings.APISecret,
		twirp.WithClientInterceptors(applyTimeout))}
}

// IssueAccess signs a token for one space. It makes no network call.
func (c *Client) IssueAccess(spaceID, participantID uuid.UUID, grant Grant) (api.MediaAccess, error) {
	videoGrant := &auth.VideoGrant{RoomJoin: true, Room: spaceID.String()}
	videoGrant.UpdateFromPermission(grant.toPermission())
	token, err := auth.NewAccessToken(c.settings.APIKey, c.settings.APISecret).
		SetIdentity(participantID.String()).SetVideoGrant(videoGrant).SetValidFor(tokenTTL).ToJWT()
	return api.MediaAccess{URL: c.settings.URL, Token: token, SpaceID: spaceID}, err
}

// CreateRoom creates the room of a space unless it exists.
func (c *Client) CreateRoom(ctx context.Context, spaceID uuid.UUID) error {
	_, err := c.rooms.CreateRoom(ctx, &livekit.CreateRoomRequest{
		Name: spaceID.String(), EmptyTimeout: idleRoomTimeoutSec, DepartureTimeout: idleRoomTimeoutSec,
	})
	if err != nil {
		return fmt.Errorf("create media room %s: %w", spaceID, err)
	}
	return nil
}

// DeleteRoom disconnects everyone in a space and makes its tokens useless.
func (c *Client) DeleteRoom(ctx context.Context, spaceID uuid.UUID) error {
	_, err := c.rooms.DeleteRoom(ctx, &livekit.DeleteRoomRequest{Room: spaceID.String()})
	return ignoreNotFound(err, "delete media room")
}

// ParseWebhook verifies a notification. It returns the space that a participant has joined, and
// uuid.Nil for any other event.
func (c *Client) ParseWebhook(request *http.Request) (uuid.UUID, error) {
	notification, err := webhook.ReceiveWebhookEvent(request, auth.NewSimpleKeyProvider(c.settings.APIKey, c.settings.APISecret))
	if err != nil {
		return uuid.Nil, apperror.Unauthorized(api.ErrorCodeUnauthenticated, "the webhook signature is invalid")
	}
	if notification.GetEvent() != webhook.EventParticipantJoined {
		return uuid.Nil, nil
	}
	spaceID, _ := uuid.Parse(notification.GetRoom().GetName()) // uuid.Nil for a room that is not ours
	return spaceID, nil
}

func applyTimeout(next twirp.Method) twirp.Method {
	return func(ctx context.Context, request any) (any, error) {
		ctx, cancel := context.WithTimeout(ctx, requestTimeout)
		defer cancel()
		return next(ctx, request)
	}
}

package recording

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"strconv"
	"time"

	"github.com/google/uuid"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/recording/render"
)

const minURLLifetime = 6 * time.Hour

var contentTypes = map[string]string{render.VideoFileName: "video/mp4", render.ThumbnailFileName: "image/jpeg"}

// PlaybackRequest holds the unverified parts of a playback URL.
type PlaybackRequest struct {
	PlaybackID, FileName, Expires, Signature string
}

// signURL rounds the expiry up to an hour, so that clients can cache by URL.
func (l *Library) signURL(playbackID uuid.UUID, fileName string) string {
	expiresAt := l.clock.Now().Truncate(time.Hour).Add(time.Hour + minURLLifetime)
	request := PlaybackRequest{PlaybackID: playbackID.String(), FileName: fileName, Expires: strconv.FormatInt(expiresAt.Unix(), 10)}
	return fmt.Sprintf("%s/playback/%s/%s?expires=%s&signature=%s",
		l.settings.PublicURL, request.PlaybackID, fileName, request.Expires, l.computeSignature(request))
}

func (l *Library) computeSignature(request PlaybackRequest) string {
	mac := hmac.New(sha256.New, []byte(l.settings.TokenSecret))
	_, _ = fmt.Fprintf(mac, "playback %q %q %q", request.PlaybackID, request.FileName, request.Expires)
	return hex.EncodeToString(mac.Sum(nil))
}

// OpenPlaybackFile opens the file of a signed URL, or returns forbidden if the URL is altered or
// expired. It does not query the database, because a player sends many range requests.
func (l *Library) OpenPlaybackFile(request PlaybackRequest) (file *os.File, contentType string, err error) {
	playbackID, idErr := uuid.Parse(request.PlaybackID)
	expiresSec, expiresErr := strconv.ParseInt(request.Expires, 10, 64)
	if idErr != nil || expiresErr != nil || !hmac.Equal([]byte(request.Signature), []byte(l.computeSignature(request))) {
		return nil, "", apperror.Forbidden(api.ErrorCodeForbidden, "signature does not match the playback URL")
	}
	if l.clock.Now().Unix() >= expiresSec {
		return nil, "", apperror.Forbidden(api.ErrorCodeForbidden, "the playback URL expired at %d", expiresSec)
	}
	file, err = os.Open(filepath.Join(l.GetMediaDirectory(playbackID), request.FileName))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, "", apperror.NotFound("the recording with playbackId %s is deleted", playbackID)
	}
	return file, contentTypes[request.FileName], err
}

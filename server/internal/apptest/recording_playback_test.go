package apptest

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
)

func createPlaybackURL(h *harness) string {
	f := h.createLesson(1)
	return f.students[0].getPlaybackURL(h.createReadyRecording(f))
}

func TestPlaybackServesWholeVideo(t *testing.T) {
	h := startHarness(t)

	actual := h.requestPlayback(createPlaybackURL(h), "").requireOK()

	assert.Equal(t, "video/mp4", actual.header.Get("Content-Type"))
	assert.Equal(t, storedVideoContent, string(actual.body))
}

func TestPlaybackServesByteRange(t *testing.T) {
	h := startHarness(t)

	actual := h.requestPlayback(createPlaybackURL(h), "bytes=2-5")

	assert.Equal(t, http.StatusPartialContent, actual.status)
	assert.Equal(t, "bytes 2-5/10", actual.header.Get("Content-Range"))
	assert.Equal(t, "2345", string(actual.body))
}

func TestPlaybackURLWorksForSixHours(t *testing.T) {
	h := startHarness(t)
	h.clock.Advance(59 * time.Minute)
	url := createPlaybackURL(h)

	h.clock.Advance(6 * time.Hour)

	h.requestPlayback(url, "").requireOK()
}

func TestPlaybackRefusesExpiredURL(t *testing.T) {
	h := startHarness(t)
	url := createPlaybackURL(h)

	h.clock.Advance(7 * time.Hour)

	h.requestPlayback(url, "").requireCode(api.ErrorCodeForbidden)
}

func TestPlaybackRefusesAlteredURL(t *testing.T) {
	h := startHarness(t)
	url := createPlaybackURL(h)
	path, query, _ := strings.Cut(url, "?")
	otherPath, _, _ := strings.Cut(createPlaybackURL(h), "?")

	for alteration, alteredURL := range map[string]string{
		"later expiry":      strings.Replace(url, "expires=1", "expires=2", 1),
		"another recording": otherPath + "?" + query,
		"another file":      strings.Replace(url, "video.mp4", "thumbnail.jpg", 1),
		"shorter signature": url[:len(url)-1],
		"no query":          path,
	} {
		assert.Equal(t, api.ErrorCodeForbidden, h.requestPlayback(alteredURL, "").code, alteration)
	}
}

func TestPlaybackOfDeletedRecordingIsNotFound(t *testing.T) {
	h := startHarness(t)
	f := h.createLesson(0)
	url := f.teacher.getPlaybackURL(h.createReadyRecording(f))

	require.NoError(t, h.Recordings.EraseHostRecordings(t.Context(), f.TeacherID))

	h.requestPlayback(url, "").requireCode(api.ErrorCodeNotFound)
}

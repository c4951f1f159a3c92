package apptest

import (
	"net"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
)

const sharedVideoURL = "https://media.example/sun.mp4"

func (f *lessonFixture) buildVideoStart(url string) api.VideoStartCommand {
	return api.VideoStartCommand{RoomID: f.ID, VideoID: uuid.New(), URL: &url}
}

func (f *lessonFixture) startVideo(url string) api.VideoReference {
	command := f.buildVideoStart(url)
	f.host.emit("video:start", command).requireOK()
	return api.VideoReference{RoomID: f.ID, VideoID: command.VideoID}
}

func buildVideoState(video api.VideoReference, playing bool, positionSec float64) api.VideoStateCommand {
	return api.VideoStateCommand{RoomID: video.RoomID, VideoID: video.VideoID, Playing: playing, PositionSec: positionSec}
}

func (c *client) receiveVideo() *api.SharedVideo {
	return receiveLatest[api.VideoStateEvent](c, "video:state").Video
}

func TestSharedVideoStartsPlayingAtTheLinksStartTime(t *testing.T) {
	f := startHarness(t).startLesson(1)
	f.startVideo("https://youtu.be/aB3_dE6-hI9?t=1m30s")

	actual := f.clients[0].receiveVideo()
	assert.Equal(t, []any{api.SharedVideoKindYoutube, "aB3_dE6-hI9", true, 90.0}, []any{actual.Kind, actual.Source, actual.Playing, actual.PositionSec})
}

func TestSharedVideoMutesStudentsOncePerStart(t *testing.T) {
	f := startHarness(t).startLesson(1)
	command := f.buildVideoStart(sharedVideoURL)
	f.host.emit("video:start", command).requireOK()
	f.host.emit("video:start", command).requireOK()

	assert.Equal(t, 1, receiveLatest[api.ModerationState](f.clients[0], "moderation:state").MuteCount)
}

func TestSharedVideoStampsEachOfThreeVideosSeeksWithServerTime(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(1)
	for range 3 {
		video := f.startVideo(sharedVideoURL)
		h.clock.Advance(5 * time.Second)
		f.host.emit("video:state", buildVideoState(video, true, 120)).requireOK()

		actual := f.clients[0].receiveVideo()
		assert.Equal(t, video.VideoID, actual.ID)
		assert.InDelta(t, 120, actual.PositionSec, 0)
		assert.WithinDuration(t, h.clock.Now(), actual.UpdatedAt, 0)
	}
}

func TestSharedVideoKeepsItsTimelineAcrossAServerRestart(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(1)
	video := f.startVideo(sharedVideoURL)
	h.clock.Advance(5 * time.Second)
	f.host.emit("video:state", buildVideoState(video, false, 0)).requireOK()
	pausedAt := h.clock.Now()
	h.restart()

	actual := f.students[0].join(f.ID).snapshot.Video
	assert.False(t, actual.Playing)
	assert.WithinDuration(t, pausedAt, actual.UpdatedAt, 0)
}

func TestSharedVideoStopsForEveryone(t *testing.T) {
	f := startHarness(t).startLesson(1)
	f.host.emit("video:stop", f.startVideo(sharedVideoURL)).requireOK()

	assert.Nil(t, f.clients[0].receiveVideo())
	assert.Nil(t, f.joinLate().snapshot.Video)
}

func TestSharedVideoIgnoresCommandsForAReplacedVideo(t *testing.T) {
	f := startHarness(t).startLesson(0)
	first, second := f.startVideo(sharedVideoURL), f.startVideo(sharedVideoURL)

	f.host.emit("video:state", buildVideoState(first, false, 5)).requireCode(api.ErrorCodeVideoChanged)
	f.host.emit("video:stop", first).requireOK()
	assert.Equal(t, second.VideoID, f.joinLate().snapshot.Video.ID)
}

func TestSharedVideoRefusesAStudentsCommands(t *testing.T) {
	f := startHarness(t).startLesson(1)
	video := f.startVideo(sharedVideoURL)

	f.clients[0].emit("video:start", f.buildVideoStart(sharedVideoURL)).requireCode(api.ErrorCodeHostOnly)
	f.clients[0].emit("video:state", buildVideoState(video, false, 5)).requireCode(api.ErrorCodeHostOnly)
	f.clients[0].emit("video:stop", video).requireCode(api.ErrorCodeHostOnly)
	assert.Len(t, drain[api.VideoStateEvent](f.host, "video:state"), 1)
}

func TestSharedVideoKeepsPlayingAfterInvalidCommands(t *testing.T) {
	f := startHarness(t).startLesson(1)
	video := f.startVideo(sharedVideoURL)

	f.host.emit("video:start", f.buildVideoStart("https://media.example/page")).requireCode(api.ErrorCodeVideoURLUnsupported)
	f.host.emit("video:start", api.VideoStartCommand{RoomID: f.ID, VideoID: uuid.New()}).requireCode(api.ErrorCodeInvalidRequest)
	f.host.emit("video:start", api.VideoStartCommand{RoomID: f.ID, VideoID: uuid.New(), RecordingID: new(uuid.New())}).requireCode(api.ErrorCodeNotFound)
	f.host.emit("video:state", buildVideoState(video, true, -1)).requireCode(api.ErrorCodeInvalidRequest)
	f.host.emit("video:state", buildVideoState(video, true, 1e300)).requireCode(api.ErrorCodeInvalidRequest)
	assert.Len(t, drain[api.VideoStateEvent](f.clients[0], "video:state"), 1)
}

func TestSharedVideoPausesAtItsCurrentPositionWhenGroupsStart(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(2)
	f.startVideo(sharedVideoURL)
	h.clock.Advance(42 * time.Second)
	f.startGroups(f.clients)

	assert.False(t, f.host.snapshot.Video.Playing)
	assert.InDelta(t, 42, f.host.snapshot.Video.PositionSec, 0)
}

func TestSharedVideoDoesNotPlayDuringGroups(t *testing.T) {
	f := startHarness(t).startLesson(2)
	video := f.startVideo(sharedVideoURL)
	f.startGroups(f.clients)

	f.host.emit("video:state", buildVideoState(video, true, 0)).requireCode(api.ErrorCodeVideoDuringGroups)
	f.host.emit("video:start", f.buildVideoStart(sharedVideoURL)).requireCode(api.ErrorCodeVideoDuringGroups)
}

func TestSharedVideoURLIsNeverFetchedByTheServer(t *testing.T) {
	f := startHarness(t).startLesson(1)
	fileServer := httptest.NewUnstartedServer(http.NotFoundHandler())
	fileServer.Config.ConnState = func(net.Conn, http.ConnState) { t.Error("the server connected to the video's host") }
	fileServer.StartTLS()
	defer fileServer.Close()

	f.startVideo(fileServer.URL + "/sun.mp4")
	require.NotNil(t, f.clients[0].receiveVideo())
}

func (f *lessonFixture) shareRecording(recordingID uuid.UUID) reply {
	return f.host.emit("video:start", api.VideoStartCommand{RoomID: f.ID, VideoID: uuid.New(), RecordingID: &recordingID})
}

func TestSharedVideoGivesStudentsAPlayableURLForARecording(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(1)
	f.shareRecording(h.createReadyRecording(f).ID).requireOK()

	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, f.clients[0].receiveVideo().Source, nil)
	require.NoError(t, err)
	assert.Equal(t, storedVideoContent, string(h.anonymous().send(request).requireOK().body))
}

func TestSharedVideoRefusesARecordingOfAnotherClass(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(0)

	f.shareRecording(h.createReadyRecording(h.createLesson(1)).ID).requireCode(api.ErrorCodeNotFound)
}

func TestSharedVideoOfADeletedRecordingDoesNotBlockAJoin(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(0)
	stored := h.createReadyRecording(f)
	f.shareRecording(stored.ID).requireOK()
	require.NoError(t, h.DB.Delete(&stored).Error)

	assert.Nil(t, f.joinLate().snapshot.Video)
}

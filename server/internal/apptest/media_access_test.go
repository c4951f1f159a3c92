package apptest

import (
	"bytes"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/livekit/protocol/auth"
	"github.com/pion/webrtc/v4"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
	"klasno/server/internal/media"
)

func isSendingAudio(participant media.Participant) bool {
	return len(participant.UnmutedAudioTrackIDs) > 0
}

func isSilent(participant media.Participant) bool { return !isSendingAudio(participant) }

func hasMicrophoneLocked(participant media.Participant) bool {
	return participant.Grant == media.Grant{Camera: true} && isSilent(participant)
}

func (h *harness) requireMediaRefused(access api.MediaAccess) {
	h.t.Helper()
	_, err := h.tryConnectMedia(access)
	require.Error(h.t, err)
}

func TestEndingLessonDisconnectsMediaAndInvalidatesTokens(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(1)
	peer := f.clients[0].connectMedia()

	f.teacher.post(f.path+"/end", nil).requireOK()

	peer.waitUntilDisconnected()
	h.requireMediaRefused(f.clients[0].snapshot.Media)
	f.students[0].requestMediaAccess(f.ID).requireCode(api.ErrorCodeRoomEnded)
}

func TestRefusesMediaAccessBeforeLessonOpens(t *testing.T) {
	f := startHarness(t).createLesson(1)

	f.students[0].requestMediaAccess(f.ID).requireCode(api.ErrorCodeRoomNotOpen)
}

func TestMediaAccessRecreatesLostMediaRoom(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(1)
	require.NoError(t, h.Media.DeleteRoom(t.Context(), f.ID))

	_, err := h.tryConnectMedia(decode[api.MediaAccess](f.students[0].requestMediaAccess(f.ID)))

	require.NoError(t, err)
}

func TestAudioAndVideoStayInGroup(t *testing.T) {
	f := startHarness(t).startLesson(3)
	f.startGroups(f.clients[:2], f.clients[2:])
	sender := f.clients[0]
	senderPeer, partnerPeer, otherGroupPeer := sender.connectMedia(), f.clients[1].connectMedia(), f.clients[2].connectMedia()

	// One track at a time, so that the SDK's negotiations do not overlap.
	senderPeer.publishAudio()
	partnerPeer.waitUntilReceived(sender, webrtc.RTPCodecTypeAudio)
	senderPeer.publishVideo()
	partnerPeer.waitUntilReceived(sender, webrtc.RTPCodecTypeVideo)

	require.False(t, otherGroupPeer.hasReceived(sender, webrtc.RTPCodecTypeAudio))
	require.False(t, otherGroupPeer.hasReceived(sender, webrtc.RTPCodecTypeVideo))
	require.Empty(t, otherGroupPeer.room.GetRemoteParticipants())
}

func TestStartingGroupsRevokesMainRoomToken(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(2)
	mainAccess, mainPeer := f.clients[0].snapshot.Media, f.clients[0].connectMedia()

	f.startGroups(f.clients)

	mainPeer.waitUntilDisconnected()
	h.requireMediaRefused(mainAccess)
}

func TestMoveRevokesUnusedTokenOfOldGroup(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(3)
	f.startGroups(f.clients[:2], f.clients[2:])
	oldAccess := f.clients[0].snapshot.Media

	f.move(f.clients[0], f.clients[2].snapshot.SpaceID).requireOK()

	h.requireMediaRefused(oldAccess)
}

func TestReturnAllInvalidatesGroupTokens(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(2)
	f.startGroups(f.clients)
	groupAccess, groupPeer := f.clients[0].snapshot.Media, f.clients[0].connectMedia()

	f.host.emit("groups:return", f.reference).requireOK()

	groupPeer.waitUntilDisconnected()
	h.requireMediaRefused(groupAccess)
}

func TestRemovedStudentLosesMediaAndCannotReuseToken(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(1)
	peer := f.clients[0].connectMedia()

	f.host.emit("moderation:remove", f.clients[0].getReference()).requireOK()

	peer.waitUntilDisconnected()
	h.requireMediaRefused(f.clients[0].snapshot.Media)
}

func TestSweepDisconnectsMediaOfStudentWhoLeft(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(1)
	peer := f.clients[0].connectMedia()

	f.clients[0].emit("room:leave", f.reference).requireOK()

	peer.waitUntilDisconnected()
}

func TestMuteAllMutesClientThatIgnoresEvent(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(1)
	f.clients[0].connectMedia().publishAudio()
	h.waitForMediaState(f.clients[0], "the student sends audio", isSendingAudio)

	f.host.emit("moderation:mute-all", f.reference).requireOK()

	h.waitForMediaState(f.clients[0], "the student is muted", isSilent)
}

func TestMicrophoneLockUnpublishesAudio(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(1)
	f.clients[0].connectMedia().publishAudio()
	h.waitForMediaState(f.clients[0], "the student sends audio", isSendingAudio)

	f.host.setLock(api.LockTargetMicrophone, true)

	h.waitForMediaState(f.clients[0], "the microphone is locked", hasMicrophoneLocked)
}

func TestWebhookAppliesLockToTokenIssuedBeforeIt(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(1)
	f.host.setLock(api.LockTargetMicrophone, true)
	f.clients[0].connectMedia()
	body := fmt.Appendf(nil, `{"event":"participant_joined","room":{"name":%q}}`, f.ID)
	checksum := sha256.Sum256(body)
	signature, err := auth.NewAccessToken(mediaServer.Settings.APIKey, mediaServer.Settings.APISecret).
		SetSha256(base64.StdEncoding.EncodeToString(checksum[:])).ToJWT()
	require.NoError(t, err)
	request, err := http.NewRequest(http.MethodPost, h.url+"/media/webhook", bytes.NewReader(body))
	require.NoError(t, err)
	request.Header.Set("Authorization", signature)

	h.anonymous().send(request).requireOK()

	h.waitForMediaState(f.clients[0], "the microphone is locked", hasMicrophoneLocked)
}

func TestHostWithMediaButNoSocketIsNotAbsent(t *testing.T) {
	h := startHarness(t)
	f := h.startLesson(1)
	peer := f.host.connectMedia()
	h.waitForMediaState(f.host, "the host is listed", isSilent)

	f.leaveHostAway(5 * time.Minute)

	f.clients[0].sendChat("Hello").requireOK()
	require.False(t, peer.isDisconnected.Load())
}

package realtime

import "klasno/server/internal/recording"

// recordingRateLimit is low because every start connects to the media server and queues a render.
var recordingRateLimit = RateLimit{Burst: 10, PerSecond: 0.2}

// NewRecordingRoute routes the host's start and stop of a recording.
func NewRecordingRoute(recorder *recording.Recorder) Route {
	return NewCommand("recording:state", recordingRateLimit, recorder.SetRecording)
}

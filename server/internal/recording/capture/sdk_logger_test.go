package capture

import (
	"testing"

	"github.com/livekit/protocol/logger/pionlogger"
	"github.com/stretchr/testify/require"
)

type formatCounter struct{ formatCount int }

func (c *formatCounter) String() string {
	c.formatCount++
	return ""
}

func TestSDKLoggerDoesNotFormatDebugMessages(t *testing.T) {
	argument := &formatCounter{}

	pionlogger.NewLoggerFactory(newSDKLogger()).NewLogger("pc").Debugf("got new track: %+v", argument)

	require.Zero(t, argument.formatCount)
}

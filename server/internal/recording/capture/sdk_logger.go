package capture

import (
	"github.com/livekit/protocol/logger"
	lksdk "github.com/livekit/server-sdk-go/v2"
)

// The SDK's default logger prints every ICE state change to standard error.
func init() { lksdk.SetLogger(newSDKLogger()) }

// newSDKLogger returns a silent logger. With any but a Zap logger, even a discarding one, the SDK
// formats Pion's debug messages, and one of them reads a track while a renegotiation writes it.
func newSDKLogger() logger.Logger {
	sdkLogger, err := logger.NewZapLogger(&logger.Config{Level: "fatal"})
	if err != nil {
		panic(err) // the configuration is constant
	}
	return sdkLogger
}

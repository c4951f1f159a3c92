package config

// Recording holds the settings of lesson recording. docs/recording.md describes each.
type Recording struct {
	FFmpegPath  string `env:"FFMPEG_PATH" envDefault:"ffmpeg"`
	FFprobePath string `env:"FFPROBE_PATH" envDefault:"ffprobe"`
	// RetentionDays of 0 keeps recordings forever.
	RetentionDays     uint16 `env:"RECORDING_RETENTION_DAYS"`
	MinFreeMegabytes  uint32 `env:"RECORDING_MIN_FREE_MB" envDefault:"2048"`
	RenderConcurrency uint8  `env:"RECORDING_RENDER_CONCURRENCY" envDefault:"1"`
	RenderNiceness    uint8  `env:"RECORDING_RENDER_NICENESS" envDefault:"10"`
}

package config

// Recording holds the settings of lesson recording.
type Recording struct{}

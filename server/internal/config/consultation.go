package config

// Consultation holds the settings of consultation links.
type Consultation struct{}

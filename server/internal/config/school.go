package config

// School holds the settings of mail and accounts.
type School struct{}

package config

// Consultation identifies the school's published apps, which open consultation links.
type Consultation struct {
	AppStoreURL  string `env:"APP_STORE_URL"`
	PlayStoreURL string `env:"PLAY_STORE_URL"`
	// IOSAppID is the Apple team ID and the bundle identifier, joined by a dot.
	IOSAppID       string `env:"IOS_APP_ID"`
	AndroidPackage string `env:"ANDROID_PACKAGE"`
	// AndroidFingerprints are the SHA-256 fingerprints of the app's signing certificates.
	AndroidFingerprints []string `env:"ANDROID_CERT_FINGERPRINTS"`
}

// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"slices"
	"strings"
	"time"
	_ "time/tzdata" // SCHOOL_TIME_ZONE must resolve on hosts without a zone database.

	"github.com/caarlos0/env/v11"
)

const minSecretLength = 32

// Config holds every setting. docs/deployment.md describes each.
type Config struct {
	DatabaseURL      string        `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int           `env:"DATABASE_POOL_SIZE" envDefault:"20"`
	ListenAddress    string        `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	MetricsAddress   string        `env:"METRICS_ADDRESS"`
	PublicURL        string        `env:"PUBLIC_URL,notEmpty"`
	AllowedOrigins   []string      `env:"ALLOWED_ORIGINS"`
	TrustedProxies   []string      `env:"TRUSTED_PROXIES" envDefault:"127.0.0.1,::1"`
	TokenSecret      string        `env:"TOKEN_SECRET,notEmpty"`
	AccessTokenTTL   time.Duration `env:"ACCESS_TOKEN_TTL" envDefault:"15m"`
	DataDirectory    string        `env:"DATA_DIRECTORY,notEmpty"`
	SchoolTimeZone   time.Location `env:"SCHOOL_TIME_ZONE" envDefault:"Europe/Kyiv"`
	LogLevel         slog.Level    `env:"LOG_LEVEL" envDefault:"info"`

	Media        Media
	School       School
	Recording    Recording
	Consultation Consultation
}

// Media locates the school's LiveKit server.
type Media struct {
	// URL is the WebSocket address that clients use.
	URL string `env:"LIVEKIT_URL,notEmpty"`
	// APIURL is the address that this server uses. It defaults to URL.
	APIURL    string `env:"LIVEKIT_API_URL"`
	APIKey    string `env:"LIVEKIT_API_KEY,notEmpty"`
	APISecret string `env:"LIVEKIT_API_SECRET,notEmpty"`
}

// Parse reads the settings from environment. The error names every missing variable.
func Parse(environment map[string]string) (*Config, error) {
	var settings Config
	if err := env.ParseWithOptions(&settings, env.Options{Environment: environment}); err != nil {
		return nil, fmt.Errorf("read configuration: %w", err)
	}
	if length := len(settings.TokenSecret); length < minSecretLength {
		return nil, fmt.Errorf("TOKEN_SECRET has %d bytes; it needs at least %d", length, minSecretLength)
	}
	if settings.DatabasePoolSize < 2 {
		return nil, fmt.Errorf("DATABASE_POOL_SIZE is %d; it needs at least 2", settings.DatabasePoolSize)
	}
	if settings.AccessTokenTTL <= 0 {
		return nil, fmt.Errorf("ACCESS_TOKEN_TTL is %s; it must be positive", settings.AccessTokenTTL)
	}
	settings.PublicURL = strings.TrimRight(settings.PublicURL, "/")
	if settings.Media.APIURL == "" {
		settings.Media.APIURL = settings.Media.URL
	}
	if err := errors.Join(
		validateURL("PUBLIC_URL", settings.PublicURL, "https", "http"),
		validateURL("LIVEKIT_URL", settings.Media.URL, "wss", "ws", "https", "http"),
		validateURL("LIVEKIT_API_URL", settings.Media.APIURL, "https", "http", "wss", "ws"),
	); err != nil {
		return nil, err
	}
	return &settings, nil
}

func validateURL(name, value string, schemes ...string) error {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || !slices.Contains(schemes, parsed.Scheme) {
		return fmt.Errorf("%s is %q; it must be an absolute URL such as %s://host", name, value, schemes[0])
	}
	return nil
}

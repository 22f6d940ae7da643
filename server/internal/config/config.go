// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"net/url"
	"reflect"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minSecretBytes = 32

// Database is the only setting that the account commands need.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Config holds the settings of `ascent serve`. docs/operations.md describes them.
type Config struct {
	Database
	JWTSecret         string   `env:"JWT_SECRET,notEmpty"`
	FilesDirectory    string   `env:"FILES_DIRECTORY,notEmpty"`
	ListenAddress     string   `env:"LISTEN_ADDRESS" envDefault:":8080"`
	OSMFile           string   `env:"OSM_FILE"`
	GTFSFile          string   `env:"GTFS_FILE"`
	PublicURL         string   `env:"PUBLIC_URL"`
	SMTPURL           string   `env:"SMTP_URL"`
	SMTPCAFile        string   `env:"SMTP_CA_FILE"`
	MailFrom          string   `env:"MAIL_FROM"`
	TrustedProxies    []string `env:"TRUSTED_PROXIES"`
	AllowedOrigins    []string `env:"ALLOWED_ORIGINS"`
	NavigateRateLimit int      `env:"NAVIGATE_RATE_LIMIT" envDefault:"600"`
	LoginRateLimit    int      `env:"LOGIN_RATE_LIMIT" envDefault:"30"`
}

// LoadDatabase parses environment, a list of NAME=value entries, for the account commands.
func LoadDatabase(environment []string) (Database, error) {
	return env.ParseAsWithOptions[Database](env.Options{Environment: env.ToMap(environment)})
}

// Load parses and checks environment, a list of NAME=value entries. An empty variable is unset.
func Load(environment []string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environment)})
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		field, _ := reflect.TypeFor[Config]().FieldByName(parseError.Name)
		return Config{}, fmt.Errorf("parse %s: %w", field.Tag.Get("env"), parseError.Err)
	}
	if err != nil {
		return Config{}, err
	}
	config.PublicURL = strings.TrimSuffix(config.PublicURL, "/")
	config.TrustedProxies = trimEntries(config.TrustedProxies)
	config.AllowedOrigins = trimEntries(config.AllowedOrigins)
	return config, config.check()
}

func (c Config) check() error {
	switch {
	case len(c.JWTSecret) < minSecretBytes:
		return fmt.Errorf("JWT_SECRET must have at least %d bytes", minSecretBytes)
	case c.NavigateRateLimit < 0 || c.LoginRateLimit < 0:
		return errors.New("NAVIGATE_RATE_LIMIT and LOGIN_RATE_LIMIT must not be negative")
	case c.PublicURL != "" && !isHTTPURL(c.PublicURL):
		return fmt.Errorf("PUBLIC_URL %q must be an http:// or https:// URL", c.PublicURL)
	}
	for _, origin := range c.AllowedOrigins {
		if !isHTTPURL(origin) {
			return fmt.Errorf("ALLOWED_ORIGINS entry %q must be an http:// or https:// URL", origin)
		}
	}
	return nil
}

func isHTTPURL(value string) bool {
	parsed, err := url.Parse(value)
	return err == nil && parsed.Host != "" && (parsed.Scheme == "http" || parsed.Scheme == "https")
}

// trimEntries removes the spaces and trailing slashes around entries, and the blank entries.
func trimEntries(entries []string) []string {
	for index, entry := range entries {
		entries[index] = strings.Trim(entry, " /")
	}
	return slices.DeleteFunc(entries, func(entry string) bool { return entry == "" })
}

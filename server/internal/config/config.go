// Package config reads and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"net/netip"
	"net/url"
	"reflect"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretLength = 32

// Config holds every setting. docs/configuration.md describes each one.
type Config struct {
	DatabaseURL string `env:"DATABASE_URL,required,notEmpty"`
	RedisURL    string `env:"REDIS_URL"`

	ListenAddress      string         `env:"LISTEN_ADDRESS" envDefault:":8443"`
	MetricsAddress     string         `env:"METRICS_ADDRESS"`
	PublicURL          string         `env:"PUBLIC_URL"`
	TLSCertFile        string         `env:"TLS_CERT_FILE"`
	TLSKeyFile         string         `env:"TLS_KEY_FILE"`
	RateLimitPerMinute int            `env:"RATE_LIMIT_PER_MINUTE" envDefault:"600"`
	TrustedProxyCIDRs  []netip.Prefix `env:"TRUSTED_PROXY_CIDRS"`

	JWTSecret string `env:"JWT_SECRET"`
	SMTPURL   string `env:"SMTP_URL"`
	MailFrom  string `env:"MAIL_FROM"`

	CrawlAllowedCIDRs []netip.Prefix `env:"CRAWL_ALLOWED_CIDRS"`

	VisionModelDir string `env:"VISION_MODEL_DIR"`

	ChatURL           string `env:"CHAT_URL"`
	ChatModel         string `env:"CHAT_MODEL"`
	ChatAPIKey        string `env:"CHAT_API_KEY"`
	ChatContextTokens int    `env:"CHAT_CONTEXT_TOKENS" envDefault:"4096"`

	ImageGenerationURL string `env:"IMAGE_GENERATION_URL"`

	TranscriptionURL       string   `env:"TRANSCRIPTION_URL"`
	TranscriptionModel     string   `env:"TRANSCRIPTION_MODEL" envDefault:"whisper-1"`
	TranscriptionAPIKey    string   `env:"TRANSCRIPTION_API_KEY"`
	TranscriptionLanguages []string `env:"TRANSCRIPTION_LANGUAGES"`
	PocketSphinxModelDir   string   `env:"POCKETSPHINX_MODEL_DIR" envDefault:"/usr/share/pocketsphinx/model/en-us"`
}

// Parse builds a Config from environment, a map of variable names to values.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	// A ParseError names the struct field, which an operator does not know.
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		field, _ := reflect.TypeFor[Config]().FieldByName(parseError.Name)
		return Config{}, fmt.Errorf("%s is invalid: %w", field.Tag.Get("env"), parseError.Err)
	}
	if err != nil {
		return Config{}, fmt.Errorf("invalid configuration: %w", err)
	}
	return config, errors.Join(
		validateOptionalURL("CHAT_URL", config.ChatURL),
		validateOptionalURL("IMAGE_GENERATION_URL", config.ImageGenerationURL),
		validateOptionalURL("TRANSCRIPTION_URL", config.TranscriptionURL),
	)
}

// ValidateForServing checks the settings that only `querent serve` needs.
func (c Config) ValidateForServing() error {
	var problems []error
	if c.TLSCertFile == "" || c.TLSKeyFile == "" {
		problems = append(problems, errors.New("TLS_CERT_FILE and TLS_KEY_FILE are required: the API is TLS only"))
	}
	if len(c.JWTSecret) < minJWTSecretLength {
		problems = append(problems, fmt.Errorf("JWT_SECRET must have at least %d characters", minJWTSecretLength))
	}
	if publicURL, err := url.Parse(c.PublicURL); c.PublicURL != "" && (err != nil || publicURL.Scheme != "https" || publicURL.Host == "") {
		problems = append(problems, fmt.Errorf("PUBLIC_URL must be an https URL, got %q", c.PublicURL))
	}
	if c.RateLimitPerMinute < 1 {
		problems = append(problems, fmt.Errorf("RATE_LIMIT_PER_MINUTE must be positive, got %d", c.RateLimitPerMinute))
	}
	return errors.Join(problems...)
}

func validateOptionalURL(name, value string) error {
	if value == "" {
		return nil
	}
	parsed, err := url.Parse(value)
	if err != nil || (parsed.Scheme != "http" && parsed.Scheme != "https") || parsed.Host == "" {
		return fmt.Errorf("%s must be an http or https URL", name)
	}
	return nil
}

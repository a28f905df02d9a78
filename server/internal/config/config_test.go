package config

import (
	"strings"
	"testing"
)

func newServingEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":  "postgres://localhost/querent",
		"PUBLIC_URL":    "https://search.example",
		"TLS_CERT_FILE": "certificate.pem",
		"TLS_KEY_FILE":  "key.pem",
		"JWT_SECRET":    strings.Repeat("s", 32),
	}
}

func parseForServing(environment map[string]string) error {
	config, err := Parse(environment)
	if err != nil {
		return err
	}
	return config.ValidateForServing()
}

func TestCompleteEnvironmentIsAccepted(t *testing.T) {
	if err := parseForServing(newServingEnvironment()); err != nil {
		t.Fatal(err)
	}
}

func TestInvalidVariableIsNamedInTheError(t *testing.T) {
	for variable, value := range map[string]string{
		"DATABASE_URL":          "",
		"TLS_CERT_FILE":         "",
		"JWT_SECRET":            "short",
		"PUBLIC_URL":            "http://search.example",
		"RATE_LIMIT_PER_MINUTE": "0",
		"CHAT_URL":              "localhost:11434",
		"TRUSTED_PROXY_CIDRS":   "192.0.2.1",
	} {
		t.Run(variable, func(t *testing.T) {
			environment := newServingEnvironment()
			environment[variable] = value
			if err := parseForServing(environment); err == nil || !strings.Contains(err.Error(), variable) {
				t.Errorf("error = %v, expected one that names %s", err, variable)
			}
		})
	}
}

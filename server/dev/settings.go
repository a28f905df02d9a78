package main

import (
	"cmp"
	"crypto/rand"
	"errors"
	"fmt"
	"io/fs"
	"maps"
	"os"
	"path/filepath"
	"strconv"
	"time"

	"querent/internal/config"
)

const (
	// A URL without a host and user means the local socket and the operating system's user name.
	defaultDatabaseURL = "postgres:///querent_dev"
	defaultRedisURL    = "redis://127.0.0.1:6379/0"
	defaultAPIPort     = "8443"
	defaultSitesPort   = "8090"
)

type devSettings struct {
	config.Config
	sitesAddress string
}

// prepareSettings completes environment with the dev defaults, and generates the certificate and
// the JWT secret in stateDirectory. The addresses are always on loopback.
func prepareSettings(environment map[string]string, stateDirectory string) (devSettings, error) {
	apiAddress, err := getLoopbackAddress(environment, "DEV_API_PORT", defaultAPIPort)
	if err != nil {
		return devSettings{}, err
	}
	sitesAddress, err := getLoopbackAddress(environment, "DEV_SITES_PORT", defaultSitesPort)
	if err != nil {
		return devSettings{}, err
	}

	if err := os.MkdirAll(stateDirectory, 0o700); err != nil {
		return devSettings{}, err
	}
	certificateFile := filepath.Join(stateDirectory, "certificate.pem")
	keyFile := filepath.Join(stateDirectory, "key.pem")
	if err := ensureCertificate(certificateFile, keyFile, time.Now()); err != nil {
		return devSettings{}, fmt.Errorf("generate %s: %w", certificateFile, err)
	}
	jwtSecret, err := ensureSecret(filepath.Join(stateDirectory, "jwt-secret"))
	if err != nil {
		return devSettings{}, err
	}

	completed := maps.Clone(environment)
	maps.Copy(completed, map[string]string{
		"DATABASE_URL":   cmp.Or(environment["DATABASE_URL"], defaultDatabaseURL),
		"REDIS_URL":      cmp.Or(environment["REDIS_URL"], defaultRedisURL),
		"PUBLIC_URL":     cmp.Or(environment["PUBLIC_URL"], "https://"+apiAddress),
		"LISTEN_ADDRESS": apiAddress,
		"TLS_CERT_FILE":  certificateFile,
		"TLS_KEY_FILE":   keyFile,
		"JWT_SECRET":     jwtSecret,
	})
	parsed, err := config.Parse(completed)
	return devSettings{Config: parsed, sitesAddress: sitesAddress}, err
}

func getLoopbackAddress(environment map[string]string, portVariable, defaultPort string) (string, error) {
	port := cmp.Or(environment[portVariable], defaultPort)
	if number, err := strconv.ParseUint(port, 10, 16); err != nil || number == 0 {
		return "", fmt.Errorf("%s must be a port from 1 to 65535, got %q", portVariable, port)
	}
	return "127.0.0.1:" + port, nil
}

// ensureSecret keeps a random secret in file, so that sessions survive a restart.
func ensureSecret(file string) (string, error) {
	stored, err := os.ReadFile(file)
	if !errors.Is(err, fs.ErrNotExist) {
		return string(stored), err
	}
	secret := rand.Text() + rand.Text()
	return secret, os.WriteFile(file, []byte(secret), 0o600)
}

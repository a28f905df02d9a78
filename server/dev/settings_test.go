package main

import (
	"strings"
	"testing"
)

func mustPrepareSettings(t *testing.T, environment map[string]string, stateDirectory string) devSettings {
	t.Helper()
	settings, err := prepareSettings(environment, stateDirectory)
	if err != nil {
		t.Fatal(err)
	}
	return settings
}

func TestEmptyEnvironmentIsValidForServing(t *testing.T) {
	if err := mustPrepareSettings(t, map[string]string{}, t.TempDir()).ValidateForServing(); err != nil {
		t.Error(err)
	}
}

func TestAPIListensOnLoopbackDespiteListenAddress(t *testing.T) {
	settings := mustPrepareSettings(t, map[string]string{"LISTEN_ADDRESS": ":443", "DEV_API_PORT": "9443"}, t.TempDir())
	if settings.ListenAddress != "127.0.0.1:9443" {
		t.Errorf("ListenAddress = %q, expected 127.0.0.1:9443", settings.ListenAddress)
	}
}

func TestJWTSecretSurvivesARestart(t *testing.T) {
	directory := t.TempDir()
	first := mustPrepareSettings(t, map[string]string{}, directory)
	second := mustPrepareSettings(t, map[string]string{}, directory)
	if first.JWTSecret != second.JWTSecret {
		t.Error("JWTSecret changed")
	}
}

func TestInvalidPortNamesItsVariable(t *testing.T) {
	for _, port := range []string{"http", "0", "65536"} {
		_, err := prepareSettings(map[string]string{"DEV_SITES_PORT": port}, t.TempDir())
		if err == nil || !strings.Contains(err.Error(), "DEV_SITES_PORT") {
			t.Errorf("port %q: error = %v", port, err)
		}
	}
}

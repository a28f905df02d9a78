package main

import (
	"io"
	"os"
	"path/filepath"
	"testing"
)

func TestFakeMailerKeepsTheLatestMessageOfARecipient(t *testing.T) {
	mailer := fakeMailer{directory: t.TempDir(), output: io.Discard}
	for _, text := range []string{"111111", "222222"} {
		if err := mailer.Send(t.Context(), "alex@example.com", "Code", text); err != nil {
			t.Fatal(err)
		}
	}
	stored, err := os.ReadFile(filepath.Join(mailer.directory, "alex@example.com.txt"))
	if string(stored) != "222222" {
		t.Errorf("stored message = %q, error %v, expected the second one", stored, err)
	}
}

func TestIsDevRedirectURI(t *testing.T) {
	for redirectURI, expected := range map[string]bool{
		"exp://192.168.1.20:8081/--/auth": true,
		"http://localhost:8081/auth":      true,
		"http://127.0.0.1:8081/auth":      true,
		"http://other.example/auth":       false,
		"http://localhost/auth?next=1":    false,
		"javascript:alert(1)":             false,
	} {
		if actual := isDevRedirectURI(redirectURI); actual != expected {
			t.Errorf("isDevRedirectURI(%q) = %t, expected %t", redirectURI, actual, expected)
		}
	}
}

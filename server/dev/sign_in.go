package main

import (
	"context"
	"fmt"
	"io"
	"net/netip"
	"net/url"
	"os"
	"path/filepath"
	"strings"
)

// fakeMailer prints each message, and keeps the latest one per recipient in directory as
// <recipient>.txt for end-to-end tests.
type fakeMailer struct {
	directory string
	output    io.Writer
}

func (m fakeMailer) Send(_ context.Context, recipient, subject, text string) error {
	fmt.Fprintf(m.output, "\n---- Mail to %s: %s ----\n%s\n", recipient, subject, text)
	if err := os.MkdirAll(m.directory, 0o700); err != nil {
		return err
	}
	return os.WriteFile(filepath.Join(m.directory, url.PathEscape(recipient)+".txt"), []byte(text), 0o600)
}

// isDevRedirectURI allows Expo Go and the browser preview, on this machine or its private network.
func isDevRedirectURI(redirectURI string) bool {
	parsed, err := url.Parse(redirectURI)
	if err != nil || (parsed.Scheme != "exp" && parsed.Scheme != "http") || strings.ContainsAny(redirectURI, "?#@\\") {
		return false
	}
	address, err := netip.ParseAddr(parsed.Hostname())
	return parsed.Hostname() == "localhost" || (err == nil && (address.IsLoopback() || address.IsPrivate()))
}

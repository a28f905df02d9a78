package app

import (
	"crypto/ed25519"
	"crypto/rand"
	"crypto/x509"
	"encoding/pem"
	"os"
	"path/filepath"
	"testing"
	"time"
)

// keyPair is a certificate for one host name, and its key, in PEM.
type keyPair struct{ certificate, key []byte }

func generateKeyPair(t *testing.T, host string) keyPair {
	publicKey, privateKey, _ := ed25519.GenerateKey(rand.Reader)
	template := &x509.Certificate{DNSNames: []string{host}}
	certificateDER, err := x509.CreateCertificate(rand.Reader, template, template, publicKey, privateKey)
	if err != nil {
		t.Fatal(err)
	}
	keyDER, err := x509.MarshalPKCS8PrivateKey(privateKey)
	if err != nil {
		t.Fatal(err)
	}
	return keyPair{pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificateDER}), pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: keyDER})}
}

func writeFileInYear(t *testing.T, path string, content []byte, year int) {
	if err := os.WriteFile(path, content, 0o600); err != nil {
		t.Fatal(err)
	}
	if err := os.Chtimes(path, time.Time{}, time.Date(year, 1, 1, 0, 0, 0, 0, time.UTC)); err != nil {
		t.Fatal(err)
	}
}

// startReloader returns a reloader that serves a certificate for old.example.
func startReloader(t *testing.T) *certificateReloader {
	certFile, keyFile := filepath.Join(t.TempDir(), "cert.pem"), filepath.Join(t.TempDir(), "key.pem")
	pair := generateKeyPair(t, "old.example")
	writeFileInYear(t, certFile, pair.certificate, 2020)
	writeFileInYear(t, keyFile, pair.key, 2020)
	reloader, err := newCertificateReloader(certFile, keyFile)
	if err != nil {
		t.Fatal(err)
	}
	return reloader
}

func requireServedHost(t *testing.T, reloader *certificateReloader, expected string) {
	t.Helper()
	certificate, err := reloader.getCertificate(nil)
	if err != nil {
		t.Fatal(err)
	}
	if host := certificate.Leaf.DNSNames[0]; host != expected {
		t.Errorf("the certificate is for %s, expected %s", host, expected)
	}
}

func TestRenewalTakesEffectOnceBothFilesAreReplaced(t *testing.T) {
	reloader, renewed := startReloader(t), generateKeyPair(t, "new.example")

	writeFileInYear(t, reloader.certFile, renewed.certificate, 2021)
	requireServedHost(t, reloader, "old.example")

	writeFileInYear(t, reloader.keyFile, renewed.key, 2021)
	requireServedHost(t, reloader, "new.example")
}

func TestMissingCertificateFileKeepsThePreviousCertificate(t *testing.T) {
	reloader := startReloader(t)
	if err := os.Remove(reloader.certFile); err != nil {
		t.Fatal(err)
	}
	requireServedHost(t, reloader, "old.example")
}

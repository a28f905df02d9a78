package main

import (
	"crypto/tls"
	"crypto/x509"
	"os"
	"path/filepath"
	"testing"
	"time"
)

func ensureAndReadCertificate(t *testing.T, directory string, now time.Time) *x509.Certificate {
	t.Helper()
	certificateFile, keyFile := filepath.Join(directory, "certificate.pem"), filepath.Join(directory, "key.pem")
	if err := ensureCertificate(certificateFile, keyFile, now); err != nil {
		t.Fatal(err)
	}
	pair, err := tls.LoadX509KeyPair(certificateFile, keyFile)
	if err != nil {
		t.Fatal(err)
	}
	return pair.Leaf
}

func TestValidCertificateIsKept(t *testing.T) {
	directory, now := t.TempDir(), time.Now()
	first := ensureAndReadCertificate(t, directory, now)
	if !ensureAndReadCertificate(t, directory, now.AddDate(0, 1, 0)).Equal(first) {
		t.Error("the certificate was replaced")
	}
}

func TestExpiredCertificateIsRenewed(t *testing.T) {
	directory := t.TempDir()
	afterExpiry := ensureAndReadCertificate(t, directory, time.Now()).NotAfter.Add(time.Hour)
	if renewed := ensureAndReadCertificate(t, directory, afterExpiry); !renewed.NotAfter.After(afterExpiry) {
		t.Errorf("NotAfter = %v, expected a time after %v", renewed.NotAfter, afterExpiry)
	}
}

func TestCertificateWithoutItsKeyIsReplaced(t *testing.T) {
	directory, now := t.TempDir(), time.Now()
	first := ensureAndReadCertificate(t, directory, now)
	if err := os.Remove(filepath.Join(directory, "key.pem")); err != nil {
		t.Fatal(err)
	}
	if ensureAndReadCertificate(t, directory, now).Equal(first) {
		t.Error("the certificate was kept")
	}
}

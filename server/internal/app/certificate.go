package app

import (
	"crypto/tls"
	"fmt"
	"log/slog"
	"os"
	"sync"
	"time"
)

// certificateReloader serves a renewed certificate without a restart.
type certificateReloader struct {
	certFile, keyFile string

	mutex       sync.Mutex
	certificate *tls.Certificate
	modifiedAt  time.Time
}

func newCertificateReloader(certFile, keyFile string) (*certificateReloader, error) {
	reloader := &certificateReloader{certFile: certFile, keyFile: keyFile}
	return reloader, reloader.reloadIfModified()
}

// getCertificate keeps the previous certificate while a renewal has replaced only one of the files.
func (r *certificateReloader) getCertificate(*tls.ClientHelloInfo) (*tls.Certificate, error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if err := r.reloadIfModified(); err != nil {
		slog.Warn("keeping the previous certificate", "error", err)
	}
	return r.certificate, nil
}

func (r *certificateReloader) reloadIfModified() error {
	info, err := os.Stat(r.certFile)
	if err != nil {
		return fmt.Errorf("read TLS_CERT_FILE: %w", err)
	}
	if info.ModTime().Equal(r.modifiedAt) {
		return nil
	}
	certificate, err := tls.LoadX509KeyPair(r.certFile, r.keyFile)
	if err != nil {
		return fmt.Errorf("load TLS_CERT_FILE and TLS_KEY_FILE: %w", err)
	}
	r.certificate, r.modifiedAt = &certificate, info.ModTime()
	return nil
}

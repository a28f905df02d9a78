// Package signin implements the OAuth 2.0 authorization code flow with PKCE, in which the user
// proves an e-mail address with a mailed code.
package signin

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/crypto/blake2b"
)

var (
	errNotConfigured  = errors.New("sign-in is not configured")
	errInvalidRequest = errors.New("the authorization request is invalid")
	errInvalidEmail   = errors.New("the e-mail address is invalid")
	errUnknownRequest = errors.New("the sign-in request does not exist or is complete")
	errWrongCode      = errors.New("the code is wrong")
	errExpiredCode    = errors.New("the code has expired")
	errLimitExceeded  = errors.New("the sign-in limit is exceeded")
	errMailFailed     = errors.New("the code could not be sent")
)

// Mailer sends a plain text message.
type Mailer interface {
	Send(ctx context.Context, recipient, subject, text string) error
}

// Options configures a Service.
type Options struct {
	// Secret keys the hashes of codes and addresses.
	Secret string
	// Mailer is nil when sign-in is off.
	Mailer Mailer
	// IsExtraRedirectURI, when set, allows redirect URIs besides AppRedirectURI.
	IsExtraRedirectURI func(redirectURI string) bool
	// Now returns the current time.
	Now func() time.Time
}

// Service runs the flow. Its state is in PostgreSQL, so any process can serve any step.
type Service struct {
	pool    *pgxpool.Pool
	options Options
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, options Options) *Service {
	return &Service{pool: pool, options: options}
}

// IsConfigured reports whether the server can send codes.
func (s *Service) IsConfigured() bool {
	return s.options.Mailer != nil
}

// DeleteExpired deletes the requests and counters that expired before now.
func (s *Service) DeleteExpired(ctx context.Context, now time.Time) error {
	batch := &pgx.Batch{}
	batch.Queue("DELETE FROM sign_in_requests WHERE expires_at < $1", now)
	batch.Queue("DELETE FROM sign_in_counters WHERE expires_at < $1", now)
	if err := s.pool.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("delete expired sign-in data: %w", err)
	}
	return nil
}

// computeHash is keyed by the secret, because an unkeyed hash of 6 digits or of an address can be
// reversed by enumeration. BLAKE2 allows a key as a prefix: it has no length extension.
func (s *Service) computeHash(parts ...string) []byte {
	hash := blake2b.Sum256([]byte(s.options.Secret + "\x00" + strings.Join(parts, "\x00")))
	return hash[:]
}

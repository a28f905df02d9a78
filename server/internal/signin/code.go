package signin

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"net/mail"
	"net/url"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/jackc/pgx/v5"
	"golang.org/x/text/unicode/norm"
)

const (
	mailedCodeLifetime        = 10 * time.Minute
	authorizationCodeLifetime = 2 * time.Minute
	maxEmailLength            = 254
)

// pendingRequest is an authorization request that waits for its mailed code.
type pendingRequest struct {
	ID    string
	Email string
	authorizationRequest
}

// startRequest mails a code to email. It never reads the users table, so its result and its
// duration do not depend on whether the account exists.
func (s *Service) startRequest(ctx context.Context, authorization authorizationRequest, email, clientKey string) (pendingRequest, error) {
	email, err := normalizeEmail(email)
	if err != nil {
		return pendingRequest{}, err
	}
	request := pendingRequest{ID: rand.Text(), Email: email, authorizationRequest: authorization}
	return request, s.sendCode(ctx, request, clientKey)
}

// sendCode mails a new code, which replaces the request's previous one.
func (s *Service) sendCode(ctx context.Context, request pendingRequest, clientKey string) error {
	if err := s.consumeLimit(ctx, sendLimit, request.Email, clientKey); err != nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return err
	}
	code, text := fmt.Sprintf("%06d", number), translations[request.Language]
	if err := s.options.Mailer.Send(ctx, request.Email, text["mailSubject"], fmt.Sprintf(text["mailBody"], code)); err != nil {
		return errors.Join(errMailFailed, err, s.refundLimit(ctx, sendLimit, request.Email))
	}
	_, err = s.pool.Exec(ctx, `
		INSERT INTO sign_in_requests (id, email, redirect_uri, state, code_challenge, language, theme, mailed_code_hash, expires_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
		ON CONFLICT (id) DO UPDATE SET mailed_code_hash = $8, authorization_code_hash = NULL, expires_at = $9`,
		request.ID, request.Email, request.RedirectURI, request.State, request.CodeChallenge, request.Language, request.Theme,
		s.computeHash(request.ID, code), s.options.Now().Add(mailedCodeLifetime))
	if err != nil {
		return fmt.Errorf("store sign-in request: %w", err)
	}
	return nil
}

func (s *Service) getPendingRequest(ctx context.Context, requestID string) (pendingRequest, error) {
	if !s.IsConfigured() {
		return pendingRequest{}, errNotConfigured
	}
	if !utf8.ValidString(requestID) || strings.ContainsRune(requestID, 0) {
		return pendingRequest{}, errUnknownRequest
	}
	request := pendingRequest{ID: requestID}
	err := s.pool.QueryRow(ctx, `
		SELECT email, redirect_uri, state, code_challenge, language, theme
		FROM sign_in_requests WHERE id = $1 AND mailed_code_hash IS NOT NULL`, requestID).
		Scan(&request.Email, &request.RedirectURI, &request.State, &request.CodeChallenge, &request.Language, &request.Theme)
	if errors.Is(err, pgx.ErrNoRows) {
		return pendingRequest{}, errUnknownRequest
	}
	return request, err
}

// verifyCode uses up the mailed code and returns the redirect URL with an authorization code.
func (s *Service) verifyCode(ctx context.Context, request pendingRequest, code, clientKey string) (redirectURL string, err error) {
	// The attempt counts before the comparison, so that concurrent guesses cannot exceed the limit.
	if err := s.consumeLimit(ctx, attemptLimit, request.Email, clientKey); err != nil {
		return "", err
	}
	codeHash, authorizationCode, now := s.computeHash(request.ID, normalizeCode(code)), rand.Text(), s.options.Now()
	var isVerified, isExpired bool
	err = s.pool.QueryRow(ctx, `
		WITH verified AS (
			UPDATE sign_in_requests SET mailed_code_hash = NULL, authorization_code_hash = $4, expires_at = $5
			WHERE id = $1 AND mailed_code_hash = $2 AND expires_at > $3
			RETURNING id
		)
		SELECT EXISTS (SELECT FROM verified), EXISTS (SELECT FROM sign_in_requests WHERE id = $1 AND expires_at <= $3)`,
		request.ID, codeHash, now, s.computeHash(authorizationCode), now.Add(authorizationCodeLifetime)).Scan(&isVerified, &isExpired)
	switch {
	case err != nil:
		return "", fmt.Errorf("verify sign-in code: %w", err)
	case isExpired:
		return "", errExpiredCode
	case !isVerified:
		return "", errWrongCode
	}
	redirectURL = request.RedirectURI + "?" + url.Values{"code": {authorizationCode}, "state": {request.State}}.Encode()
	return redirectURL, s.refundLimit(ctx, attemptLimit, request.Email, clientKey)
}

// normalizeEmail accepts a bare address only: no display name, list or header line.
func normalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	address, err := mail.ParseAddress(email)
	if err != nil || address.Address != email || len(email) > maxEmailLength || !utf8.ValidString(input) {
		return "", errInvalidEmail
	}
	return email, nil
}

// normalizeCode converts the full-width and Arabic-Indic digits of non-Latin keyboards, and drops
// the separators of a pasted code.
func normalizeCode(input string) string {
	return strings.Map(func(character rune) rune {
		for _, zero := range []rune{'0', '٠', '۰'} {
			if character >= zero && character <= zero+9 {
				return '0' + character - zero
			}
		}
		return -1
	}, norm.NFKC.String(input))
}

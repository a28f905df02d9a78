package signin

import (
	"context"
	"crypto/sha256"
	"encoding/base64"
	"errors"
	"fmt"
	"net/url"
	"regexp"

	"github.com/jackc/pgx/v5"

	"querent/internal/apperror"
)

const (
	// AppRedirectURI is the only redirect URI that production allows.
	AppRedirectURI = "querent://auth"
	clientID       = "querent"
)

var (
	codeChallengePattern = regexp.MustCompile(`^[A-Za-z0-9_-]{43}$`)
	statePattern         = regexp.MustCompile(`^[\x20-\x7E]{1,512}$`)
)

// authorizationRequest holds the parameters with which the app opened the first page.
type authorizationRequest struct {
	RedirectURI   string
	State         string
	CodeChallenge string
	Language      string
	Theme         string
}

// parseAuthorizationRequest returns Language and Theme also with an error, for the error page.
func (s *Service) parseAuthorizationRequest(query url.Values, acceptLanguage string) (authorizationRequest, error) {
	request := authorizationRequest{
		RedirectURI:   query.Get("redirect_uri"),
		State:         query.Get("state"),
		CodeChallenge: query.Get("code_challenge"),
		Language:      matchLanguage(query.Get("ui_locales"), acceptLanguage),
	}
	if theme := query.Get("theme"); theme == "light" || theme == "dark" {
		request.Theme = theme
	}
	if !s.IsConfigured() {
		return request, errNotConfigured
	}
	isValid := query.Get("response_type") == "code" &&
		query.Get("client_id") == clientID &&
		query.Get("code_challenge_method") == "S256" &&
		codeChallengePattern.MatchString(request.CodeChallenge) &&
		statePattern.MatchString(request.State) &&
		s.isAllowedRedirectURI(request.RedirectURI)
	if !isValid {
		return request, errInvalidRequest
	}
	return request, nil
}

func (s *Service) isAllowedRedirectURI(redirectURI string) bool {
	return redirectURI == AppRedirectURI || (s.options.IsExtraRedirectURI != nil && s.options.IsExtraRedirectURI(redirectURI))
}

// encodeQuery is the inverse of parseAuthorizationRequest.
func (r authorizationRequest) encodeQuery() string {
	return url.Values{
		"response_type":         {"code"},
		"client_id":             {clientID},
		"code_challenge_method": {"S256"},
		"code_challenge":        {r.CodeChallenge},
		"redirect_uri":          {r.RedirectURI},
		"state":                 {r.State},
		"ui_locales":            {r.Language},
		"theme":                 {r.Theme},
	}.Encode()
}

// RedeemAuthorizationCode returns the verified e-mail address. Any attempt uses up the code.
func (s *Service) RedeemAuthorizationCode(ctx context.Context, code, codeVerifier, redirectURI string) (email string, err error) {
	verifierHash := sha256.Sum256([]byte(codeVerifier))
	var isValid bool
	err = s.pool.QueryRow(ctx, `
		DELETE FROM sign_in_requests WHERE authorization_code_hash = $1
		RETURNING email, code_challenge = $2 AND redirect_uri = $3 AND expires_at > $4`,
		s.computeHash(code), base64.RawURLEncoding.EncodeToString(verifierHash[:]), redirectURI, s.options.Now()).Scan(&email, &isValid)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return "", fmt.Errorf("redeem authorization code: %w", err)
	}
	if !isValid {
		return "", apperror.New(apperror.Invalid, "invalid_grant", "code is unknown, used or expired, or does not match codeVerifier and redirectUri")
	}
	return email, nil
}

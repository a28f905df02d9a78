package account

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"querent/internal/apperror"
)

const sessionLifetime = 180 * 24 * time.Hour

var errInvalidToken = apperror.New(apperror.Unauthenticated, "invalid_token", "the session token is malformed, expired or revoked")

// Session is one sign-in of a user. Its token is a JWT whose "jti" is ID and whose "sub" is User.ID.
type Session struct {
	ID        uuid.UUID
	User      User
	Token     string
	ExpiresAt time.Time
}

// CreateSession signs user in.
func (s *Service) CreateSession(ctx context.Context, user User) (Session, error) {
	session := Session{ID: uuid.New(), User: user, ExpiresAt: time.Now().Add(sessionLifetime).Truncate(time.Second)}
	claims := jwt.RegisteredClaims{ID: session.ID.String(), Subject: user.ID.String(), ExpiresAt: jwt.NewNumericDate(session.ExpiresAt)}
	var err error
	if session.Token, err = jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.jwtSecret); err != nil {
		return Session{}, fmt.Errorf("sign session token: %w", err)
	}
	if _, err := s.pool.Exec(ctx, "INSERT INTO sessions (id, user_id, expires_at) VALUES ($1, $2, $3)", session.ID, user.ID, session.ExpiresAt); err != nil {
		return Session{}, fmt.Errorf("store session: %w", err)
	}
	return session, nil
}

// Authenticate returns the session of token, or an Unauthenticated error.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.jwtSecret, nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired()); err != nil {
		return Session{}, errInvalidToken
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Session{}, errInvalidToken
	}
	rows, _ := s.pool.Query(ctx, `
		SELECT `+userColumns+` FROM sessions JOIN users ON users.id = user_id
		WHERE sessions.id = $1 AND user_id::text = $2`, sessionID, claims.Subject)
	user, err := collectUser(rows)
	if err != nil {
		return Session{}, err
	}
	return Session{ID: sessionID, User: user, Token: token, ExpiresAt: claims.ExpiresAt.Time}, nil
}

// RevokeSession makes a session's token invalid in every process.
func (s *Service) RevokeSession(ctx context.Context, sessionID uuid.UUID) error {
	if _, err := s.pool.Exec(ctx, "DELETE FROM sessions WHERE id = $1", sessionID); err != nil {
		return fmt.Errorf("revoke session: %w", err)
	}
	return nil
}

// DeleteExpired deletes the sessions that expired before now.
func (s *Service) DeleteExpired(ctx context.Context, now time.Time) error {
	if _, err := s.pool.Exec(ctx, "DELETE FROM sessions WHERE expires_at < $1", now); err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	return nil
}

package apptest

import (
	"context"
	"testing"

	"querent/internal/account"
)

// SignIn returns a client with a new session of the user with email, who is created on first use
// with region US, language en and history on.
func (s *Server) SignIn(t testing.TB, email string) (*Client, account.User) {
	t.Helper()
	client, user, err := s.CreateSignedInClient(t.Context(), email)
	if err != nil {
		t.Fatal(err)
	}
	return client, user
}

// CreateSignedInClient is SignIn for benchmarks.
func (s *Server) CreateSignedInClient(ctx context.Context, email string) (*Client, account.User, error) {
	user, err := s.App.Accounts.GetOrCreateUser(ctx, email, account.Preferences{Region: "US", Language: "en", SaveHistory: true})
	if err != nil {
		return nil, account.User{}, err
	}
	session, err := s.App.Accounts.CreateSession(ctx, user)
	return &Client{BaseURL: s.BaseURL, HTTP: s.HTTP, Token: session.Token}, user, err
}

package httpapi

import (
	"context"
	"time"

	"querent/internal/account"
)

// CreateSession implements POST /auth/token.
func (s *Server) CreateSession(ctx context.Context, request CreateSessionRequestObject) (CreateSessionResponseObject, error) {
	body := request.Body
	email, err := s.SignIn.RedeemAuthorizationCode(ctx, body.Code, body.CodeVerifier, body.RedirectURI)
	if err != nil {
		return nil, err
	}
	preferences := account.Preferences{Region: body.Region, Language: body.Language, SaveHistory: body.SaveHistory == nil || *body.SaveHistory}
	user, err := s.Accounts.GetOrCreateUser(ctx, email, preferences)
	if err != nil {
		return nil, err
	}
	session, err := s.Accounts.CreateSession(ctx, user)
	return CreateSession200JSONResponse{Token: session.Token, ExpiresAt: session.ExpiresAt, User: convertUser(user)}, err
}

// DeleteSession implements DELETE /auth/session.
func (s *Server) DeleteSession(ctx context.Context, _ DeleteSessionRequestObject) (DeleteSessionResponseObject, error) {
	return DeleteSession204Response{}, s.Accounts.RevokeSession(ctx, mustGetSession(ctx).ID)
}

// GetUser implements GET /me.
func (s *Server) GetUser(ctx context.Context, _ GetUserRequestObject) (GetUserResponseObject, error) {
	return GetUser200JSONResponse(convertUser(mustGetUser(ctx))), nil
}

// UpdateUser implements PATCH /me.
func (s *Server) UpdateUser(ctx context.Context, request UpdateUserRequestObject) (UpdateUserResponseObject, error) {
	body := request.Body
	update := account.Update{DisplayName: body.DisplayName, Region: body.Region, Language: body.Language, SaveHistory: body.SaveHistory}
	user, err := s.Accounts.UpdateUser(ctx, mustGetUser(ctx).ID, update)
	return UpdateUser200JSONResponse(convertUser(user)), err
}

// DeleteUser implements DELETE /me.
func (s *Server) DeleteUser(ctx context.Context, _ DeleteUserRequestObject) (DeleteUserResponseObject, error) {
	return DeleteUser204Response{}, s.Accounts.DeleteUser(ctx, mustGetUser(ctx).ID)
}

// ExportUserData implements GET /me/export.
func (s *Server) ExportUserData(ctx context.Context, _ ExportUserDataRequestObject) (ExportUserDataResponseObject, error) {
	user := mustGetUser(ctx)
	data, err := s.Accounts.ExportUserData(ctx, user.ID)
	return ExportUserData200JSONResponse{ExportedAt: time.Now(), User: convertUser(user), Data: data}, err
}

func convertUser(user account.User) User {
	return User{
		ID:          user.ID,
		Email:       user.Email,
		DisplayName: user.DisplayName,
		Region:      user.Region,
		Language:    user.Language,
		SaveHistory: user.SaveHistory,
		CreatedAt:   user.CreatedAt,
	}
}

package httpapi

import (
	"context"
	"errors"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"querent/internal/account"
	"querent/internal/apperror"
)

type sessionContextKey struct{}

// authenticate enforces the security requirements of openapi.yaml. An operation without any ignores
// the Authorization header, and one with an empty requirement also accepts anonymous requests.
func authenticate(operations operationTable, accounts *account.Service) MiddlewareFunc {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			security, header := operations[r.Pattern].route.Operation.Security, r.Header.Get("Authorization")
			if security == nil || (header == "" && allowsAnonymous(*security)) {
				next.ServeHTTP(w, r)
				return
			}
			session, err := authenticateHeader(r.Context(), accounts, header)
			if err != nil {
				if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
					w.Header().Set("WWW-Authenticate", "Bearer")
				}
				writeProblem(w, r, err)
				return
			}
			next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), sessionContextKey{}, session)))
		})
	}
}

func allowsAnonymous(security openapi3.SecurityRequirements) bool {
	return slices.ContainsFunc(security, func(requirement openapi3.SecurityRequirement) bool { return len(requirement) == 0 })
}

func authenticateHeader(ctx context.Context, accounts *account.Service, header string) (account.Session, error) {
	scheme, token, _ := strings.Cut(header, " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return account.Session{}, apperror.New(apperror.Unauthenticated, "missing_token", "the Authorization header must hold a Bearer token")
	}
	return accounts.Authenticate(ctx, token)
}

// getUser returns the request's user, for an operation whose token is optional.
func getUser(ctx context.Context) (user account.User, isSignedIn bool) {
	session, isSignedIn := ctx.Value(sessionContextKey{}).(account.Session)
	return session.User, isSignedIn
}

// mustGetUser returns the request's user. It panics unless the operation requires a token.
func mustGetUser(ctx context.Context) account.User {
	return mustGetSession(ctx).User
}

func mustGetSession(ctx context.Context) account.Session {
	return ctx.Value(sessionContextKey{}).(account.Session)
}

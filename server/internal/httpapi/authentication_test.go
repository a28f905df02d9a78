package httpapi_test

import (
	"fmt"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/golang-jwt/jwt/v5"
	"github.com/google/go-cmp/cmp"

	"querent/internal/app/apptest"
	"querent/internal/httpapi"
)

const (
	testJWTSecret = "a secret with more than 32 characters"
	// ownedID identifies each resource that createOwnedData creates.
	ownedID    = "0b9e7c52-6f0a-4c57-9d3e-5a1f2b8c7d64"
	secretText = "quokka rash"
)

type authenticatedOperation struct {
	method, path    string
	allowsAnonymous bool
}

// listAuthenticatedOperations reads openapi.yaml, and fills each path parameter with ownedID.
func listAuthenticatedOperations(t *testing.T) (operations []authenticatedOperation) {
	document, err := httpapi.GetSpec()
	if err != nil {
		t.Fatal(err)
	}
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if operation.Security != nil {
				operations = append(operations, authenticatedOperation{
					method:          method,
					path:            regexp.MustCompile(`\{\w+\}`).ReplaceAllString(path, ownedID),
					allowsAnonymous: slices.ContainsFunc(*operation.Security, func(r openapi3.SecurityRequirement) bool { return len(r) == 0 }),
				})
			}
		}
	}
	return operations
}

// createOwnedData stores secretText under ownedID in each kind of resource that a user can own.
func createOwnedData(t *testing.T, client *apptest.Client) {
	mustSendJSON(t, client, http.MethodPut, "/history/"+ownedID, httpapi.HistoryEntryRequest{Query: secretText, InputType: "text"}, nil)
	mustSendJSON(t, client, http.MethodPost, "/threads/"+ownedID+"/messages", apptest.NewAnswerRequest(secretText), nil)
}

func mustSendJSON(t *testing.T, client *apptest.Client, method, path string, request, response any) {
	t.Helper()
	if err := client.SendJSON(t.Context(), method, path, request, response); err != nil {
		t.Fatalf("%s %s: %v", method, path, err)
	}
}

// resignToken returns token with its claims changed by edit and signed with secret.
func resignToken(t *testing.T, token, secret string, edit func(claims jwt.MapClaims)) string {
	claims := jwt.MapClaims{}
	if _, _, err := jwt.NewParser().ParseUnverified(token, claims); err != nil {
		t.Fatal(err)
	}
	edit(claims)
	signed, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(secret))
	if err != nil {
		t.Fatal(err)
	}
	return signed
}

func TestEveryAuthenticatedOperationRefusesAnInvalidToken(t *testing.T) {
	server := apptest.Start(t, apptest.Options{Environment: map[string]string{"JWT_SECRET": testJWTSecret}})
	client, _ := server.SignIn(t, "alex@example.com")
	_, otherUser := server.SignIn(t, "sam@example.com")
	revokedClient, _ := server.SignIn(t, "alex@example.com")
	mustSendJSON(t, revokedClient, http.MethodDelete, "/auth/session", nil, nil)
	tokens := map[string]string{
		"missing":           "",
		"malformed":         "token",
		"revoked":           revokedClient.Token,
		"wrongly signed":    resignToken(t, client.Token, "another secret, also with 32 characters", func(jwt.MapClaims) {}),
		"expired":           resignToken(t, client.Token, testJWTSecret, func(claims jwt.MapClaims) { claims["exp"] = time.Now().Unix() - 1 }),
		"another user's id": resignToken(t, client.Token, testJWTSecret, func(claims jwt.MapClaims) { claims["sub"] = otherUser.ID }),
	}
	for _, operation := range listAuthenticatedOperations(t) {
		for name, token := range tokens {
			if token == "" && operation.allowsAnonymous {
				continue
			}
			t.Run(fmt.Sprint(operation.method, " ", operation.path, " ", name), func(t *testing.T) {
				caller := apptest.Client{BaseURL: server.BaseURL, HTTP: server.HTTP, Token: token}
				apptest.RequireProblem(t, caller.SendJSON(t.Context(), operation.method, operation.path, nil, nil), http.StatusUnauthorized)
			})
		}
	}
}

func TestNoOperationReadsOrChangesAnotherUsersData(t *testing.T) {
	server := apptest.Start(t, apptest.Options{})
	owner, ownerUser := server.SignIn(t, "alex@example.com")
	createOwnedData(t, owner)
	var before, after httpapi.UserExport
	mustSendJSON(t, owner, http.MethodGet, "/me/export", nil, &before)
	// The body is valid for each operation that writes to a resource by its id.
	body := []byte(`{"query": "other", "inputType": "text", "title": "other", "followed": true, "region": "US", "language": "en",
		"messages": [{"id": "` + ownedID + `", "role": "user", "text": "other"}]}`)

	for _, operation := range listAuthenticatedOperations(t) {
		otherClient, _ := server.SignIn(t, "sam@example.com")
		for _, caller := range []*apptest.Client{otherClient, server.Client} {
			response, _ := caller.Send(t.Context(), operation.method, operation.path, "application/json", body)
			if strings.Contains(string(response), secretText) || strings.Contains(string(response), ownerUser.ID.String()) {
				t.Errorf("%s %s returned the owner's data: %s", operation.method, operation.path, response)
			}
		}
	}

	mustSendJSON(t, owner, http.MethodGet, "/me/export", nil, &after)
	if diff := cmp.Diff(before.Data, after.Data); diff != "" || !strings.Contains(fmt.Sprint(after.Data), secretText) {
		t.Errorf("the owner's data is %v (-before +after):\n%s", after.Data, diff)
	}
}

package httpapi_test

import (
	"context"
	"net/http"
	"net/url"
	"regexp"
	"testing"

	"querent/internal/app"
	"querent/internal/app/apptest"
	"querent/internal/httpapi"
)

// fakeMailer passes on the code of each message.
type fakeMailer chan string

func (m fakeMailer) Send(_ context.Context, _, _, text string) error {
	m <- regexp.MustCompile(`\d{6}`).FindString(text)
	return nil
}

func startWithMailer(t *testing.T) (*apptest.Server, fakeMailer) {
	mailer := make(fakeMailer, 1)
	return apptest.Start(t, apptest.Options{Overrides: app.Overrides{Mailer: mailer}}), mailer
}

// signInThroughPages submits both forms as a browser does, and exchanges the authorization code.
func signInThroughPages(t *testing.T, server *apptest.Server, mailer fakeMailer, email, region string) (session httpapi.Session) {
	browser := http.Client{Transport: server.HTTP.Transport, CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }}
	submitForm := func(pageURL, field, value string) *url.URL {
		response, err := browser.PostForm(pageURL, url.Values{field: {value}})
		if err != nil {
			t.Fatal(err)
		}
		defer response.Body.Close()
		location, err := response.Location()
		if err != nil {
			t.Fatalf("status %d: %v", response.StatusCode, err)
		}
		return location
	}
	codePage := submitForm(server.BaseURL+"/auth/authorize?response_type=code&client_id=querent&redirect_uri=querent://auth&state=s"+
		"&code_challenge_method=S256&code_challenge=E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM", "email", email)
	redirect := submitForm(codePage.String(), "code", <-mailer)
	mustSendJSON(t, server.Client, http.MethodPost, "/auth/token", httpapi.SessionRequest{
		Code:         redirect.Query().Get("code"),
		CodeVerifier: "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk",
		RedirectURI:  "querent://auth",
		Region:       region,
		Language:     "en",
	}, &session)
	return session
}

func TestFirstSignInCreatesTheAccount(t *testing.T) {
	server, mailer := startWithMailer(t)

	server.Token = signInThroughPages(t, server, mailer, "alex.kim@example.com", "gb").Token

	var user httpapi.User
	mustSendJSON(t, server.Client, http.MethodGet, "/me", nil, &user)
	if user.DisplayName != "Alex Kim" || user.Region != "GB" || !user.SaveHistory {
		t.Errorf("user = %+v", user)
	}
}

func TestSecondSignInKeepsTheAccountAndItsSettings(t *testing.T) {
	server, mailer := startWithMailer(t)

	first := signInThroughPages(t, server, mailer, "alex@example.com", "GB")
	second := signInThroughPages(t, server, mailer, " ALEX@example.com", "FR")

	if second.User != first.User {
		t.Errorf("user = %+v, expected %+v", second.User, first.User)
	}
}

func TestSignOutKeepsTheUsersOtherSessions(t *testing.T) {
	server := apptest.Start(t, apptest.Options{})
	phone, _ := server.SignIn(t, "alex@example.com")
	tablet, _ := server.SignIn(t, "alex@example.com")

	mustSendJSON(t, phone, http.MethodDelete, "/auth/session", nil, nil)

	mustSendJSON(t, tablet, http.MethodGet, "/me", nil, nil)
}

func TestUpdateUserChangesOnlyTheSentFields(t *testing.T) {
	client, _ := apptest.Start(t, apptest.Options{}).SignIn(t, "alex@example.com")

	var user httpapi.User
	mustSendJSON(t, client, http.MethodPatch, "/me", map[string]any{"language": "fr"}, &user)

	if user.Language != "fr" || user.Region != "US" || !user.SaveHistory {
		t.Errorf("user = %+v", user)
	}
}

package signin

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"
)

func TestRedirectCarriesTheStateAndARedeemableCode(t *testing.T) {
	p := start(t)
	redirect := p.authorize("alex@example.com")

	email, err := p.service.RedeemAuthorizationCode(t.Context(), redirect.Query().Get("code"), codeVerifier, AppRedirectURI)

	if email != "alex@example.com" || err != nil || redirect.Query().Get("state") != "a b&c" || redirect.Scheme != "querent" {
		t.Errorf("redirect = %s, email = %q, error = %v", redirect, email, err)
	}
}

func TestInvalidAuthorizationRequestIsNeverRedirected(t *testing.T) {
	p := start(t)
	for name, parameter := range map[string][2]string{
		"plain challenge method":      {"code_challenge_method", "plain"},
		"no challenge":                {"code_challenge", ""},
		"no state":                    {"state", ""},
		"implicit grant":              {"response_type", "token"},
		"unknown client":              {"client_id", "other"},
		"redirect URI with a suffix":  {"redirect_uri", "querent://auth/other"},
		"redirect URI of development": {"redirect_uri", "exp://127.0.0.1:8081/--/auth"},
	} {
		t.Run(name, func(t *testing.T) {
			query := newAuthorizationQuery()
			query.Set(parameter[0], parameter[1])
			for _, method := range []string{http.MethodGet, http.MethodPost} {
				requireStatus(t, p.request(method, "authorize?"+query.Encode(), map[string][]string{"email": {"alex@example.com"}}), http.StatusBadRequest)
			}
		})
	}
}

func TestAuthorizationCodeIsRefused(t *testing.T) {
	p := start(t)
	redeem := func(code, verifier, redirectURI string) error {
		_, err := p.service.RedeemAuthorizationCode(t.Context(), code, verifier, redirectURI)
		return err
	}
	for name, attempt := range map[string]func(code string) error{
		"with another verifier":     func(code string) error { return redeem(code, strings.Repeat("a", 43), AppRedirectURI) },
		"with another redirect URI": func(code string) error { return redeem(code, codeVerifier, "querent://other") },
		"on its second use": func(code string) error {
			_ = redeem(code, codeVerifier, AppRedirectURI)
			return redeem(code, codeVerifier, AppRedirectURI)
		},
		"after its lifetime": func(code string) error {
			p.now = p.now.Add(authorizationCodeLifetime)
			return redeem(code, codeVerifier, AppRedirectURI)
		},
	} {
		t.Run(name, func(t *testing.T) {
			if attempt(p.authorize("alex@example.com").Query().Get("code")) == nil {
				t.Error("the code was accepted")
			}
		})
	}
}

func TestPageFollowsUILocales(t *testing.T) {
	query := newAuthorizationQuery()
	query.Set("ui_locales", "ar-EG")

	requireText(t, start(t).request(http.MethodGet, "authorize?"+query.Encode(), nil), `lang="ar" dir="rtl"`)
}

func TestEveryLanguageHasEveryText(t *testing.T) {
	expected := slices.Sorted(maps.Keys(translations["en"]))
	for _, code := range languageCodes {
		if keys := slices.Sorted(maps.Keys(translations[code])); !slices.Equal(keys, expected) {
			t.Errorf("keys of %s = %v, expected %v", code, keys, expected)
		}
	}
}

func TestPageExplainsThatSignInIsOff(t *testing.T) {
	p := start(t)
	p.service.options.Mailer = nil

	requireText(t, p.submitEmail("alex@example.com"), translations["en"]["notConfigured"])
}

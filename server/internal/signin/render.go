package signin

import (
	"crypto/rand"
	"embed"
	"errors"
	"html/template"
	"log/slog"
	"net/http"

	"querent/internal/database"
)

//go:embed templates
var templateFiles embed.FS

var templates = template.Must(template.ParseFS(templateFiles, "templates/*"))

// failures maps each expected error to its status and its key in translations.
var failures = []struct {
	cause   error
	status  int
	textKey string
}{
	{errNotConfigured, http.StatusServiceUnavailable, "notConfigured"},
	{errInvalidRequest, http.StatusBadRequest, "invalidRequest"},
	{errUnknownRequest, http.StatusBadRequest, "invalidRequest"},
	{errInvalidEmail, http.StatusBadRequest, "invalidEmail"},
	{errWrongCode, http.StatusBadRequest, "wrongCode"},
	{errExpiredCode, http.StatusBadRequest, "expiredCode"},
	{errLimitExceeded, http.StatusTooManyRequests, "limitExceeded"},
	{errMailFailed, http.StatusServiceUnavailable, "mailFailed"},
}

// page is the data of a template.
type page struct {
	Name           string
	Language       string
	Theme          string
	Text           map[string]string
	StyleNonce     string
	ErrorMessage   string
	Email          string
	Code           string
	RequestID      string
	ChangeEmailURL string
	IsResent       bool
}

func newPage(name string, request authorizationRequest) page {
	return page{Name: name, Language: request.Language, Theme: request.Theme, Text: translations[request.Language], StyleNonce: rand.Text()}
}

func newCodePage(request pendingRequest) page {
	page := newPage("code", request.authorizationRequest)
	page.Email, page.RequestID, page.ChangeEmailURL = request.Email, request.ID, "authorize?"+request.encodeQuery()
	return page
}

// renderPage writes page, with the message and status of err when it is not nil.
func renderPage(w http.ResponseWriter, r *http.Request, page page, err error) {
	status := http.StatusOK
	if err != nil {
		var textKey string
		status, textKey = classifyError(err)
		page.ErrorMessage = page.Text[textKey]
	}
	if status >= http.StatusInternalServerError {
		slog.ErrorContext(r.Context(), "sign-in failed", "error", err)
	}
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.Header().Set("Content-Security-Policy", "default-src 'none'; style-src 'nonce-"+page.StyleNonce+"'; base-uri 'none'; frame-ancestors 'none'")
	// With no-referrer, browsers post the forms with "Origin: null", which proxies can reject.
	w.Header().Set("Referrer-Policy", "same-origin")
	w.WriteHeader(status)
	_ = templates.ExecuteTemplate(w, page.Name+".html", page) // A failed write means that the client is gone.
}

func classifyError(err error) (status int, textKey string) {
	for _, failure := range failures {
		if errors.Is(err, failure.cause) {
			return failure.status, failure.textKey
		}
	}
	if database.IsUnavailable(err) {
		return http.StatusServiceUnavailable, "serverError"
	}
	return http.StatusInternalServerError, "serverError"
}

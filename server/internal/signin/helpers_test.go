package signin

import (
	"context"
	"net/http"
	"net/http/httptest"
	"net/url"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"querent/internal/database/databasetest"
)

// The example of RFC 7636, appendix B.
const (
	codeVerifier  = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
	codeChallenge = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"
)

func TestMain(m *testing.M) { databasetest.Main(m) }

// process is one server process with a fake mailer, a fake clock and one client.
type process struct {
	t         *testing.T
	pool      *pgxpool.Pool
	service   *Service
	mux       *http.ServeMux
	now       time.Time
	clientKey string

	mailError               error
	lastRecipient, lastCode string
}

func startProcess(t *testing.T, pool *pgxpool.Pool) *process {
	p := &process{t: t, pool: pool, mux: http.NewServeMux(), now: time.Now(), clientKey: "client-1"}
	p.service = NewService(pool, Options{Secret: "secret", Mailer: p, Now: func() time.Time { return p.now }})
	for pattern, page := range NewPages(p.service, func(context.Context) string { return p.clientKey }).ListRoutes() {
		p.mux.Handle(pattern, page)
	}
	return p
}

func start(t *testing.T) *process {
	t.Parallel()
	return startProcess(t, databasetest.NewPool(t))
}

func (p *process) Send(_ context.Context, recipient, _, text string) error {
	p.lastRecipient, p.lastCode = recipient, regexp.MustCompile(`\d{6}`).FindString(text)
	return p.mailError
}

func newAuthorizationQuery() url.Values {
	query, _ := url.ParseQuery(authorizationRequest{RedirectURI: AppRedirectURI, State: "a b&c", CodeChallenge: codeChallenge}.encodeQuery())
	return query
}

func (p *process) request(method, target string, form url.Values) *httptest.ResponseRecorder {
	request := httptest.NewRequest(method, "/auth/"+target, strings.NewReader(form.Encode()))
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response := httptest.NewRecorder()
	p.mux.ServeHTTP(response, request)
	return response
}

func (p *process) submitEmail(email string) *httptest.ResponseRecorder {
	return p.request(http.MethodPost, "authorize?"+newAuthorizationQuery().Encode(), url.Values{"email": {email}})
}

// requestCode returns the relative URL of the code page.
func (p *process) requestCode(email string) string {
	p.t.Helper()
	response := p.submitEmail(email)
	requireStatus(p.t, response, http.StatusSeeOther)
	return response.Header().Get("Location")
}

func (p *process) submitCode(codePage, code string) *httptest.ResponseRecorder {
	return p.request(http.MethodPost, codePage, url.Values{"code": {code}})
}

func (p *process) resendCode(codePage string) *httptest.ResponseRecorder {
	return p.request(http.MethodPost, strings.Replace(codePage, "code?", "resend?", 1), nil)
}

// authorize completes the pages and returns the redirect URL.
func (p *process) authorize(email string) *url.URL {
	p.t.Helper()
	codePage := p.requestCode(email)
	location, err := p.submitCode(codePage, p.lastCode).Result().Location()
	if err != nil {
		p.t.Fatal(err)
	}
	return location
}

func requireStatus(t *testing.T, response *httptest.ResponseRecorder, expected int) {
	t.Helper()
	if response.Code != expected {
		t.Fatalf("status = %d, expected %d", response.Code, expected)
	}
}

func requireText(t *testing.T, response *httptest.ResponseRecorder, expected string) {
	t.Helper()
	if !strings.Contains(response.Body.String(), expected) {
		t.Fatalf("the page with status %d lacks %q", response.Code, expected)
	}
}

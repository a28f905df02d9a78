package signin

import (
	"context"
	"net/http"
	"net/url"
)

const maxFormBytes = 4 << 10

// Pages serves the HTML steps of the flow. Every link and redirect between them is relative, so
// they also work behind a proxy that adds a path prefix.
type Pages struct {
	service      *Service
	getClientKey func(ctx context.Context) string
}

// NewPages returns the pages of service. getClientKey identifies the client for the limits.
func NewPages(service *Service, getClientKey func(ctx context.Context) string) *Pages {
	return &Pages{service: service, getClientKey: getClientKey}
}

// ListRoutes returns the handlers by their http.ServeMux pattern.
func (p *Pages) ListRoutes() map[string]http.Handler {
	return map[string]http.Handler{
		"GET /auth/authorize":  p.withAuthorizationRequest(p.showEmailForm),
		"POST /auth/authorize": p.withAuthorizationRequest(p.submitEmail),
		"GET /auth/code":       p.withPendingRequest(p.showCodeForm),
		"POST /auth/code":      p.withPendingRequest(p.submitCode),
		"POST /auth/resend":    p.withPendingRequest(p.resendCode),
	}
}

func (p *Pages) showEmailForm(w http.ResponseWriter, r *http.Request, request authorizationRequest) {
	renderPage(w, r, newPage("email", request), nil)
}

func (p *Pages) submitEmail(w http.ResponseWriter, r *http.Request, request authorizationRequest) {
	page := newPage("email", request)
	page.Email = r.PostFormValue("email")
	pending, err := p.service.startRequest(r.Context(), request, page.Email, p.getClientKey(r.Context()))
	if err != nil {
		renderPage(w, r, page, err)
		return
	}
	redirectTo(w, "code?"+url.Values{"request": {pending.ID}}.Encode())
}

func (p *Pages) showCodeForm(w http.ResponseWriter, r *http.Request, request pendingRequest) {
	page := newCodePage(request)
	page.IsResent = r.URL.Query().Has("resent")
	renderPage(w, r, page, nil)
}

func (p *Pages) submitCode(w http.ResponseWriter, r *http.Request, request pendingRequest) {
	page := newCodePage(request)
	page.Code = r.PostFormValue("code")
	redirectURL, err := p.service.verifyCode(r.Context(), request, page.Code, p.getClientKey(r.Context()))
	if err != nil {
		renderPage(w, r, page, err)
		return
	}
	redirectTo(w, redirectURL)
}

func (p *Pages) resendCode(w http.ResponseWriter, r *http.Request, request pendingRequest) {
	if err := p.service.sendCode(r.Context(), request, p.getClientKey(r.Context())); err != nil {
		renderPage(w, r, newCodePage(request), err)
		return
	}
	redirectTo(w, "code?"+url.Values{"request": {request.ID}, "resent": {"true"}}.Encode())
}

// withAuthorizationRequest shows an error page for an invalid request, and never redirects it.
func (p *Pages) withAuthorizationRequest(handle func(http.ResponseWriter, *http.Request, authorizationRequest)) http.Handler {
	return http.MaxBytesHandler(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		request, err := p.service.parseAuthorizationRequest(r.URL.Query(), r.Header.Get("Accept-Language"))
		if err != nil {
			renderPage(w, r, newPage("error", request), err)
			return
		}
		handle(w, r, request)
	}), maxFormBytes)
}

func (p *Pages) withPendingRequest(handle func(http.ResponseWriter, *http.Request, pendingRequest)) http.Handler {
	return http.MaxBytesHandler(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		request, err := p.service.getPendingRequest(r.Context(), r.URL.Query().Get("request"))
		if err != nil {
			renderPage(w, r, newPage("error", authorizationRequest{Language: matchLanguage(r.Header.Get("Accept-Language"))}), err)
			return
		}
		handle(w, r, request)
	}), maxFormBytes)
}

// redirectTo keeps location relative, which http.Redirect does not.
func redirectTo(w http.ResponseWriter, location string) {
	w.Header().Set("Location", location)
	w.WriteHeader(http.StatusSeeOther)
}

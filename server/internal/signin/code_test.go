package signin

import (
	"errors"
	"fmt"
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"
)

const wrongCode = "0"

func TestAddressIgnoresCaseAndSurroundingSpaces(t *testing.T) {
	p := start(t)
	p.requestCode("  Alex@Example.COM ")
	if p.lastRecipient != "alex@example.com" {
		t.Errorf("recipient = %q", p.lastRecipient)
	}
}

func TestInvalidAddressIsRefused(t *testing.T) {
	p := start(t)
	for _, email := range []string{"", "alex", "Alex <alex@example.com>", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com", "\xff@example.com"} {
		requireText(t, p.submitEmail(email), translations["en"]["invalidEmail"])
	}
}

func TestTypedAddressIsEscaped(t *testing.T) {
	requireText(t, start(t).submitEmail(`"><b>`), `value="&#34;&gt;&lt;b&gt;"`)
}

func TestNormalizeCode(t *testing.T) {
	for _, input := range []string{" 012 345 ", "012-345", "０１２３４５", "٠١٢٣٤٥"} {
		if code := normalizeCode(input); code != "012345" {
			t.Errorf("normalizeCode(%q) = %q", input, code)
		}
	}
}

func TestCodeIsSingleUse(t *testing.T) {
	p := start(t)
	codePage := p.requestCode("alex@example.com")
	requireStatus(t, p.submitCode(codePage, p.lastCode), http.StatusSeeOther)
	requireStatus(t, p.submitCode(codePage, p.lastCode), http.StatusBadRequest)
}

func TestCodeIsBoundToItsRequest(t *testing.T) {
	p := start(t)
	firstPage := p.requestCode("alex@example.com")
	p.requestCode("alex@example.com")
	requireText(t, p.submitCode(firstPage, p.lastCode), translations["en"]["wrongCode"])
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	p := start(t)
	codePage := p.requestCode("alex@example.com")
	p.now = p.now.Add(10 * time.Minute)
	requireText(t, p.submitCode(codePage, p.lastCode), translations["en"]["expiredCode"])
}

func TestResendReplacesTheCode(t *testing.T) {
	p := start(t)
	codePage := p.requestCode("alex@example.com")
	firstCode := p.lastCode
	p.resendCode(codePage)
	requireStatus(t, p.submitCode(codePage, firstCode), http.StatusBadRequest)
	requireStatus(t, p.submitCode(codePage, p.lastCode), http.StatusSeeOther)
}

func TestAttemptLimitSurvivesAResendInAnotherProcess(t *testing.T) {
	first := start(t)
	second := startProcess(t, first.pool)
	second.clientKey = "client-2"
	codePage := first.requestCode("alex@example.com")
	for range attemptLimit.maxPerAddress {
		first.submitCode(codePage, wrongCode)
	}

	requireStatus(t, second.resendCode(codePage), http.StatusSeeOther)

	requireStatus(t, second.submitCode(codePage, second.lastCode), http.StatusTooManyRequests)
}

func TestConcurrentAttemptsCannotExceedTheLimit(t *testing.T) {
	p := start(t)
	codePage := p.requestCode("alex@example.com")
	var comparedCount atomic.Int32
	var group sync.WaitGroup
	for range 3 * attemptLimit.maxPerAddress {
		group.Go(func() {
			if p.submitCode(codePage, wrongCode).Code == http.StatusBadRequest {
				comparedCount.Add(1)
			}
		})
	}
	group.Wait()
	if int(comparedCount.Load()) != attemptLimit.maxPerAddress {
		t.Errorf("compared %d codes, expected %d", comparedCount.Load(), attemptLimit.maxPerAddress)
	}
}

func TestSendsAreLimitedPerAddressUntilTheWindowEnds(t *testing.T) {
	p := start(t)
	for index := range sendLimit.maxPerAddress {
		p.clientKey = fmt.Sprint("client-", index)
		p.requestCode("alex@example.com")
	}
	requireStatus(t, p.submitEmail("ALEX@example.com"), http.StatusTooManyRequests)
	p.now = p.now.Add(limitWindow)
	requireStatus(t, p.submitEmail("alex@example.com"), http.StatusSeeOther)
}

func TestSendsAreLimitedPerClient(t *testing.T) {
	p := start(t)
	for index := range sendLimit.maxPerClient {
		p.requestCode(fmt.Sprintf("user%d@example.com", index))
	}
	requireStatus(t, p.submitEmail("alex@example.com"), http.StatusTooManyRequests)
}

func TestAttemptsAreLimitedPerClient(t *testing.T) {
	p := start(t)
	for index := range attemptLimit.maxPerClient / attemptLimit.maxPerAddress {
		codePage := p.requestCode(fmt.Sprintf("user%d@example.com", index))
		for range attemptLimit.maxPerAddress {
			p.submitCode(codePage, wrongCode)
		}
	}
	codePage := p.requestCode("alex@example.com")
	requireStatus(t, p.submitCode(codePage, p.lastCode), http.StatusTooManyRequests)
}

func TestFailedSendsDoNotLockTheAddress(t *testing.T) {
	p := start(t)
	p.mailError = errors.New("connection refused")
	for range sendLimit.maxPerAddress {
		requireText(t, p.submitEmail("alex@example.com"), translations["en"]["mailFailed"])
	}
	p.mailError = nil
	requireStatus(t, p.submitEmail("alex@example.com"), http.StatusSeeOther)
}

func TestCodePageURLIsRelative(t *testing.T) {
	if codePage := start(t).requestCode("alex@example.com"); !strings.HasPrefix(codePage, "code?") {
		t.Errorf("Location = %q, expected a path that keeps a proxy's prefix", codePage)
	}
}

func TestDeleteExpiredRemovesAbandonedRequests(t *testing.T) {
	p := start(t)
	codePage := p.requestCode("alex@example.com")
	if err := p.service.DeleteExpired(t.Context(), p.now.Add(2*limitWindow)); err != nil {
		t.Fatal(err)
	}
	requireText(t, p.request(http.MethodGet, codePage, nil), translations["en"]["invalidRequest"])
}

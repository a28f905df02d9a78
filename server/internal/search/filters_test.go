package search

import (
	"encoding/json"
	"strings"
	"testing"

	"querent/internal/index"
)

const listingURL = "https://stitch.example/repair"

func newListing(phone string) index.Page {
	return index.Page{
		URL: listingURL, Title: "Zipper repair " + phone,
		Text:     "For zipper repair call " + phone + " today. Zipper repair takes one day.",
		Business: &index.Business{Name: "Stitch", Phone: phone},
	}
}

func mustVerifyListing(t *testing.T, service *Service) {
	t.Helper()
	if err := service.index.VerifyBusiness(t.Context(), listingURL); err != nil {
		t.Fatal(err)
	}
}

func TestSpamAtTheLimitIsDropped(t *testing.T) {
	service := newTestService(t,
		index.Page{URL: "https://a.example/spam", Text: "zipper zipper", SpamScore: SpamLimit},
		index.Page{URL: "https://b.example/borderline", Text: "zipper care", SpamScore: 0.699},
	)
	expectRanking(t, service, Request{Query: "zipper"}, "borderline")
}

func TestBlockingAHostHidesItUntilItIsUnblocked(t *testing.T) {
	service := newTestService(t, index.Page{URL: "https://shop.bad.example/page", Text: "zipper"})

	for isBlocked, expectedNames := range map[bool][]string{true: nil, false: {"page"}} {
		if err := service.index.SetHostBlocked(t.Context(), "bad.example", isBlocked); err != nil {
			t.Fatal(err)
		}
		expectRanking(t, service, Request{Query: "zipper"}, expectedNames...)
	}
}

func TestUnverifiedNumberAppearsNowhereInAResponse(t *testing.T) {
	directory := index.Page{URL: "https://directory.example/tailors", Text: "The best zipper repair is at (202) 555 0143, downtown."}
	service := newTestService(t, newListing("+1 202-555-0143"), directory)

	response := mustSearch(t, service, Request{Query: "zipper repair"})

	encoded, err := json.Marshal(response)
	if err != nil || len(response.Results) != 2 || strings.Contains(string(encoded), "0143") {
		t.Errorf("response = %s, %v, expected both pages without the number", encoded, err)
	}
}

func TestVerifiedListingShowsItsNumber(t *testing.T) {
	service := newTestService(t, newListing("202-555-0143"))
	mustVerifyListing(t, service)

	business := mustSearch(t, service, Request{Query: "zipper repair"}).Results[0].Business

	if !business.IsVerified || business.Phone != "202-555-0143" {
		t.Errorf("business = %+v, expected a verified number", business)
	}
}

func TestChangedNumberLosesTheVerification(t *testing.T) {
	service := newTestService(t, newListing("202-555-0143"))
	mustVerifyListing(t, service)

	mustPutPages(t, service, newListing("303-555-0143"))

	if business := mustSearch(t, service, Request{Query: "zipper repair"}).Results[0].Business; business.IsVerified || business.Phone != "" {
		t.Errorf("business = %+v, expected an unverified listing", business)
	}
}

func TestReformattedNumberKeepsTheVerification(t *testing.T) {
	service := newTestService(t, newListing("202-555-0143"))
	mustVerifyListing(t, service)

	mustPutPages(t, service, newListing("(202) 555 0143"))

	if business := mustSearch(t, service, Request{Query: "zipper repair"}).Results[0].Business; !business.IsVerified {
		t.Errorf("business = %+v, expected a verified listing", business)
	}
}

func TestFindPagesOmitsSpam(t *testing.T) {
	spam, clean := index.Page{URL: "https://a.example/spam", Text: "zipper", SpamScore: 0.9}, index.Page{URL: "https://b.example/clean", Text: "Zippers jam."}
	service := newTestService(t, spam, clean)

	results, err := service.FindPages(t.Context(), []string{spam.URL, clean.URL})

	if err != nil || len(results) != 1 || results[clean.URL].Snippet.Text != clean.Text {
		t.Errorf("results = %+v, %v, expected only the clean page", results, err)
	}
}

package feature

import (
	"errors"
	"testing"

	"github.com/google/go-cmp/cmp"

	"querent/internal/apperror"
	"querent/internal/database/databasetest"
)

func TestMain(m *testing.M) { databasetest.Main(m) }

func TestCheck(t *testing.T) {
	all := []string{Wildcard}
	limited := Flag{AllowedRegions: []string{"GB"}, AllowedLanguages: []string{"en", "pt-BR"}}
	for name, test := range map[string]struct {
		flag                           Flag
		region, language, expectedCode string
	}{
		"wildcards":                 {Flag{AllowedRegions: all, AllowedLanguages: all}, "", "", ""},
		"language variant":          {limited, "GB", "en-GB", ""},
		"other letter case":         {limited, "gb", "PT-br", ""},
		"other region":              {limited, "US", "en", "feature_not_allowed"},
		"unknown region":            {limited, "", "en", "feature_not_allowed"},
		"other variant":             {limited, "GB", "pt-PT", "feature_not_allowed"},
		"language with same prefix": {limited, "GB", "enm", "feature_not_allowed"},
		"missing component":         {Flag{AllowedRegions: all, AllowedLanguages: all, Support: Support{IsMissing: true}}, "GB", "en", "feature_not_configured"},
		"unsupported language":      {Flag{AllowedRegions: all, AllowedLanguages: all, Support: Support{Languages: []string{"en"}}}, "FR", "fr", "feature_not_configured"},
	} {
		t.Run(name, func(t *testing.T) {
			var code string
			if refusal, ok := errors.AsType[*apperror.Error](test.flag.Check(test.region, test.language)); ok {
				code = refusal.Code
			}
			if code != test.expectedCode {
				t.Errorf("code = %q, expected %q", code, test.expectedCode)
			}
		})
	}
}

func TestSetKeepsAnOmittedList(t *testing.T) {
	service := NewService(databasetest.NewPool(t), nil)
	if err := errors.Join(service.Set(t.Context(), "song", []string{"us", " GB"}, nil), service.Set(t.Context(), "song", nil, []string{})); err != nil {
		t.Fatal(err)
	}
	flags, err := service.readFlags(t.Context(), []string{"song"})
	if diff := cmp.Diff([]Flag{{Key: "song", AllowedRegions: []string{"US", "GB"}, AllowedLanguages: []string{}}}, flags); diff != "" {
		t.Errorf("error %v, flags (-expected +actual):\n%s", err, diff)
	}
}

func TestSetRefusesInvalidInput(t *testing.T) {
	service := NewService(nil, nil)
	for name, err := range map[string]error{
		"key":      service.Set(t.Context(), "songs", nil, nil),
		"region":   service.Set(t.Context(), "song", []string{"France"}, nil),
		"language": service.Set(t.Context(), "song", nil, []string{"en GB"}),
	} {
		if err == nil {
			t.Errorf("an invalid %s was accepted", name)
		}
	}
}

package httpapi_test

import (
	"net/http"
	"slices"
	"testing"

	"querent/internal/app/apptest"
	"querent/internal/feature"
	"querent/internal/httpapi"
)

func TestFeatureKeysMatchTheContract(t *testing.T) {
	document, err := httpapi.GetSpec()
	if err != nil {
		t.Fatal(err)
	}
	enum := document.Components.Schemas["FeatureKey"].Value.Enum
	if !slices.EqualFunc(enum, feature.Keys, func(value any, key string) bool { return value == key }) {
		t.Errorf("FeatureKey = %v, feature.Keys = %v", enum, feature.Keys)
	}
}

func TestListFlagsReportsAMissingComponent(t *testing.T) {
	var response httpapi.FlagsResponse
	mustSendJSON(t, apptest.Start(t, apptest.Options{}).Client, http.MethodGet, "/flags", nil, &response)

	for _, flag := range response.Flags {
		if (flag.Key == "image_create" && flag.IsConfigured) || (flag.Key == "feed" && !flag.IsConfigured) {
			t.Errorf("flag = %+v", flag)
		}
	}
	if response.IsSignInConfigured || len(response.Flags) != len(feature.Keys) {
		t.Errorf("response = %+v, expected every flag and no sign-in", response)
	}
}

func TestGatedOperationRefusesAnotherRegion(t *testing.T) {
	server := apptest.Start(t, apptest.Options{})
	if err := server.App.NewFeatureService().Set(t.Context(), "lens", []string{"GB"}, nil); err != nil {
		t.Fatal(err)
	}

	err := server.PostMultipart(t.Context(), "/lens", map[string]string{"mode": "search", "text": "shoe", "region": "US", "language": "en"}, nil, nil)

	if problem := apptest.RequireProblem(t, err, http.StatusForbidden); problem.Code != "feature_not_allowed" {
		t.Errorf("code = %q", problem.Code)
	}
}

package httpapi_test

import (
	"image"
	"net/http"
	"strings"
	"testing"

	"querent/internal/app/apptest"
	"querent/internal/imagestore"
)

func TestGetImageIsCacheable(t *testing.T) {
	server := apptest.Start(t, apptest.Options{})
	id, err := server.App.Images.Put(t.Context(), image.NewGray(image.Rect(0, 0, 8, 8)), imagestore.Thumbnail)
	if err != nil {
		t.Fatal(err)
	}
	response, err := server.HTTP.Get(server.BaseURL + imagestore.FormatPath(id))
	if err != nil {
		t.Fatal(err)
	}
	defer response.Body.Close()
	if response.Header.Get("Content-Type") != "image/jpeg" || !strings.Contains(response.Header.Get("Cache-Control"), "immutable") {
		t.Errorf("header = %v, expected an immutable image/jpeg", response.Header)
	}
}

func TestGetImageReturnsNotFoundForAnUnknownID(t *testing.T) {
	server := apptest.Start(t, apptest.Options{})
	err := server.SendJSON(t.Context(), http.MethodGet, imagestore.FormatPath(strings.Repeat("0", 32)), nil, nil)
	apptest.RequireProblem(t, err, http.StatusNotFound)
}

package httpapi_test

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"flag"
	"fmt"
	"io"
	"math/rand/v2"
	"net/http"
	"net/http/httputil"
	"regexp"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"

	"querent/internal/app"
	"querent/internal/app/apptest"
	"querent/internal/audio"
	"querent/internal/audio/audiotest"
	"querent/internal/feed"
	"querent/internal/fetch/fetchtest"
	"querent/internal/httpapi"
	"querent/internal/imagegen/imagegentest"
	"querent/internal/imagestore"
	"querent/internal/index"
	"querent/internal/photo"
	"querent/internal/photo/phototest"
)

var contractRequestCount = flag.Int("contract-requests", 20, "number of generated requests per operation")

var eventPattern = regexp.MustCompile(`event: (.*)\ndata: (.*)\n\n`)

// schemaByEvent has no "error" event, because that is a 5xx inside a stream.
var schemaByEvent = map[string]string{
	"/threads/{id}/messages links": "LinksEvent",
	"/threads/{id}/messages delta": "DeltaEvent",
	"/threads/{id}/messages done":  "Message",
	"/image-generations progress":  "ProgressEvent",
	"/image-generations done":      "GeneratedImage",
}

// startContractServer returns a server with one page, one feed card and one stored image.
func startContractServer(t *testing.T) (*apptest.Server, requestGenerator) {
	picture := photo.Fit(phototest.DrawScene(1), 48)
	jpeg, wav := phototest.EncodeJPEG(t, picture), audio.EncodeWAV(audiotest.GenerateTone(440, 0.5), audiotest.SampleRate)
	site := http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		fmt.Fprint(w, "<rss><channel><item><title>Zippers</title><link>/zippers</link></item></channel></rss>")
	})
	server := apptest.Start(t, apptest.Options{
		Environment: map[string]string{"IMAGE_GENERATION_URL": imagegentest.Start(t, jpeg).URL},
		Overrides:   app.Overrides{WrapDial: fetchtest.ServeAllHosts(t, site)},
	})
	page := index.Page{URL: "https://repair.example/zipper", Title: "Fix a zipper", Text: "To fix a stuck zipper, rub a pencil along its teeth.", Language: "en"}
	if err := server.App.Index.PutPages(t.Context(), []index.Page{page}); err != nil {
		t.Fatal(err)
	}
	if _, err := server.App.Feeds.AddSource(t.Context(), feed.Source{URL: "http://repair.example/feed", InterestName: "Repair"}); err != nil {
		t.Fatal(err)
	}
	imageID, err := server.App.Images.Put(t.Context(), picture, imagestore.Thumbnail)
	if err != nil {
		t.Fatal(err)
	}
	return server, requestGenerator{storedImageID: imageID, filesByName: map[string][]string{
		"image":       {string(jpeg), string(phototest.EncodePNG(t, photo.Resize(picture, 1, 1))), string(phototest.EncodePNG(t, photo.Resize(picture, 300, 1))), string(jpeg[:200])},
		"imageBase64": {base64.StdEncoding.EncodeToString(jpeg), "", "AAAA"},
		"audio":       {string(wav), string(wav[:44]), string(wav[:46]), string(jpeg)},
	}}
}

func TestGeneratedRequestsGetResponsesThatMatchTheContract(t *testing.T) {
	document, err := httpapi.GetSpec()
	if err != nil {
		t.Fatal(err)
	}
	server, generator := startContractServer(t)
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			t.Run(method+" "+path, func(t *testing.T) {
				route := &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: operation}
				client, _ := server.SignIn(t, "alex@example.com")
				mustSendJSON(t, client, http.MethodDelete, "/me", nil, nil)
				client, _ = server.SignIn(t, "alex@example.com")
				createOwnedData(t, client)
				// The first request is typical, the odd ones are valid and the others are mutated.
				for seed := range *contractRequestCount {
					generator.random, generator.isTypical, generator.mutationRate = rand.New(rand.NewPCG(uint64(seed), 0)), seed == 0, 0
					if seed > 0 && seed%2 == 0 {
						generator.mutationRate = 0.15
					}
					checkGeneratedRequest(t, server, route, &generator)
				}
			})
		}
	}
}

func checkGeneratedRequest(t *testing.T, server *apptest.Server, route *routers.Route, generator *requestGenerator) {
	request, err := generator.generateRequest(server.BaseURL, route)
	if err != nil {
		t.Fatal(err)
	}
	description, _ := httputil.DumpRequest(request, true)
	if generator.isTypical || generator.random.IntN(5) > 0 {
		client, _ := server.SignIn(t, "alex@example.com")
		request.Header.Set("Authorization", "Bearer "+client.Token)
	}
	response, err := server.HTTP.Do(request.WithContext(t.Context()))
	if err != nil {
		t.Fatal(err)
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	if err != nil {
		t.Fatal(err)
	}

	// A typical request cannot have a mailed code, or need a program that this machine lacks.
	isRefusalExpected := !generator.isTypical || bytes.Contains(body, []byte("invalid_grant")) || bytes.Contains(body, []byte("feature_not_configured"))
	if response.StatusCode >= http.StatusInternalServerError || (response.StatusCode >= http.StatusBadRequest && !isRefusalExpected) {
		t.Errorf("status %d: %s\nrequest: %.1500q", response.StatusCode, body, description)
	} else if err := validateResponse(route, response, body); err != nil {
		t.Errorf("%.600v\nrequest: %.1500q", err, description)
	}
}

func validateResponse(route *routers.Route, response *http.Response, body []byte) error {
	contentType := response.Header.Get("Content-Type")
	if strings.HasPrefix(contentType, "text/event-stream") {
		return validateEvents(route, body)
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: response.Request, Route: route},
		Status:                 response.StatusCode,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: strings.HasPrefix(contentType, "image/")},
	}
	return openapi3filter.ValidateResponse(response.Request.Context(), input.SetBodyBytes(body))
}

func validateEvents(route *routers.Route, body []byte) error {
	lastName := ""
	for _, event := range eventPattern.FindAllSubmatch(body, -1) {
		lastName = string(event[1])
		schema := route.Spec.Components.Schemas[schemaByEvent[route.Path+" "+lastName]]
		var data any
		if schema == nil || json.Unmarshal(event[2], &data) != nil {
			return fmt.Errorf("unexpected %s", event[0])
		}
		if err := schema.Value.VisitJSON(data); err != nil {
			return fmt.Errorf("event %s: %w", lastName, err)
		}
	}
	if lastName != "done" {
		return fmt.Errorf("the stream ended with event %q", lastName)
	}
	return nil
}

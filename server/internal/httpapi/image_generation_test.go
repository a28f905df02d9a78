package httpapi_test

import (
	"bytes"
	"encoding/base64"
	"net/http"
	"strings"
	"testing"

	"querent/internal/app/apptest"
	"querent/internal/httpapi"
	"querent/internal/imagegen/imagegentest"
	"querent/internal/photo/phototest"
)

var lighthouseRequest = httpapi.ImageGenerationRequest{Prompt: "a lighthouse", Region: "US", Language: "en"}

func startImageServer(t *testing.T, image []byte) *apptest.Server {
	return apptest.Start(t, apptest.Options{Environment: map[string]string{"IMAGE_GENERATION_URL": imagegentest.Start(t, image).URL}})
}

func TestImageGenerationStreamsProgressThenTheImage(t *testing.T) {
	events := requireEvents(t, startImageServer(t, imagegentest.PNG), "/image-generations", lighthouseRequest, "progress", "done")
	if done := events[len(events)-1].Data; !strings.Contains(done, base64.StdEncoding.EncodeToString(imagegentest.PNG)) {
		t.Errorf("done = %s", done)
	}
}

func TestImageGenerationFailureIsAnErrorEvent(t *testing.T) {
	requireEvents(t, startImageServer(t, nil), "/image-generations", lighthouseRequest, "progress", "error")
}

func TestImageGenerationIsForbiddenWithoutAnImageServer(t *testing.T) {
	_, err := apptest.Start(t, apptest.Options{}).PostForEvents(t.Context(), "/image-generations", lighthouseRequest)
	apptest.RequireProblem(t, err, http.StatusForbidden)
}

func newEditRequest(file []byte) httpapi.ImageGenerationRequest {
	return httpapi.ImageGenerationRequest{Prompt: " add snow ", ImageBase64: base64.StdEncoding.EncodeToString(file), Region: "US", Language: "en"}
}

func TestPhotoEditSendsThePromptAndThePhotoToTheImageServer(t *testing.T) {
	imageServer, file := imagegentest.Start(t, imagegentest.PNG), phototest.EncodeJPEG(t, redObject)
	server := apptest.Start(t, apptest.Options{Environment: map[string]string{"IMAGE_GENERATION_URL": imageServer.URL}})

	requireEvents(t, server, "/image-generations", newEditRequest(file), "progress", "done")

	if requests := imageServer.ListRequests(); len(requests) != 1 || requests[0].Prompt != "add snow" || !bytes.Equal(requests[0].Photo, file) {
		t.Errorf("requests = %.100q, expected one with the prompt and the photo", requests)
	}
}

func TestPhotoEditRefusesAFileThatIsNotAnImage(t *testing.T) {
	_, err := startImageServer(t, imagegentest.PNG).PostForEvents(t.Context(), "/image-generations", newEditRequest([]byte("%PDF-1.7")))
	apptest.RequireProblem(t, err, http.StatusUnsupportedMediaType)
}

package httpapi_test

import (
	"encoding/base64"
	"fmt"
	"net/http"
	"runtime"
	"testing"

	"github.com/google/uuid"

	"querent/internal/app/apptest"
	"querent/internal/httpapi"
	"querent/internal/photo/phototest"
	"querent/internal/speech/speechtest"
)

// startFullServer returns a server whose slots and queue are taken until the test ends.
func startFullServer(t *testing.T) *apptest.Server {
	server := apptest.Start(t, apptest.Options{})
	requestCount := 5*max(1, runtime.GOMAXPROCS(0)/2) + 1
	refusals := make(chan error, requestCount)
	for range requestCount {
		go func() {
			if _, err := server.App.Capacity.Acquire(t.Context()); err != nil {
				refusals <- err
			}
		}()
	}
	t.Log("capacity is reached:", <-refusals)
	return server
}

func TestServerAtCapacity(t *testing.T) {
	server, file := startFullServer(t), phototest.EncodeJPEG(t, phototest.DrawScene(1))
	textSearch := httpapi.SearchRequest{Query: "shoe", InputType: "text", Region: "US", Language: "en"}
	photoSearch, photoQuestion := textSearch, apptest.NewAnswerRequest("what is this?")
	photoSearch.ImageBase64 = base64.StdEncoding.EncodeToString(file)
	photoQuestion.Messages[0].ImageBase64 = photoSearch.ImageBase64
	_, lensError := server.AnalyzePhoto(t.Context(), file, "search", "")
	_, questionError := server.RequestAnswer(t.Context(), uuid.New(), photoQuestion)
	searchError := server.SendJSON(t.Context(), http.MethodPost, "/search", photoSearch, nil)

	for name, err := range map[string]error{"Lens": lensError, "a photo question": questionError, "a photo search": searchError} {
		t.Run("refuses "+name, func(t *testing.T) {
			if problem := apptest.RequireProblem(t, err, http.StatusServiceUnavailable); problem.Code != "overloaded" || problem.Header.Get("Retry-After") != "1" {
				t.Errorf("problem = %v, header = %v", problem, problem.Header)
			}
		})
	}
	t.Run("answers a text search", func(t *testing.T) {
		mustSendJSON(t, server.Client, http.MethodPost, "/search", textSearch, nil)
	})
}

func TestRequestFreesItsSlotWhileItWaitsForAModelServer(t *testing.T) {
	var server *apptest.Server
	server = startWithTranscriptionServer(t, func(w http.ResponseWriter, r *http.Request) {
		// Taking every slot blocks, and the transcription times out, while the request holds one.
		for range max(1, runtime.GOMAXPROCS(0)/2) {
			if _, err := server.App.Capacity.Acquire(r.Context()); err != nil {
				return
			}
		}
		fmt.Fprint(w, `{"text": "hello"}`)
	})
	requireTranscript(t, server, speechtest.MustSynthesize(t, "hello there"), "en", "hello")
}

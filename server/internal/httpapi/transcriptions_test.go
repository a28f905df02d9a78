package httpapi_test

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"querent/internal/app/apptest"
	"querent/internal/audio"
	"querent/internal/audio/audiotest"
	"querent/internal/index"
	"querent/internal/runner/runnertest"
	"querent/internal/speech"
	"querent/internal/speech/speechtest"
)

func startWithTranscriptionServer(t *testing.T, handler http.HandlerFunc) *apptest.Server {
	runnertest.RequireProgram(t, audio.Program)
	fake := httptest.NewServer(handler)
	t.Cleanup(fake.Close)
	return apptest.Start(t, apptest.Options{Environment: map[string]string{"TRANSCRIPTION_URL": fake.URL}})
}

func respondWith(status int, body string) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		w.WriteHeader(status)
		_, _ = io.WriteString(w, body)
	}
}

func requireTranscript(t *testing.T, server *apptest.Server, clip []byte, language, expected string) {
	t.Helper()
	if text, err := server.Transcribe(t.Context(), clip, language); err != nil || text != expected {
		t.Errorf("text %q, error %v, expected %q", text, err, expected)
	}
}

func TestPocketSphinxTranscription(t *testing.T) {
	for _, program := range []string{audio.Program, speech.DecoderProgram, speech.CompilerProgram, speech.PronunciationProgram} {
		runnertest.RequireProgram(t, program)
	}
	server := apptest.Start(t, apptest.Options{})

	t.Run("the stock model serves before any import", func(t *testing.T) {
		requireTranscript(t, server, speechtest.MustSynthesize(t, "what time is it"), "en", "what time is it")
	})
	t.Run("a word that only a page has is recognized after another process builds the model", func(t *testing.T) {
		builder, err := apptest.StartOnDatabase(t.Context(), server.App.Config.DatabaseURL, apptest.Options{})
		if err != nil {
			t.Fatal(err)
		}
		defer builder.Close()
		page := index.Page{URL: "https://plants.example/pothos", Title: "Pothos care", Text: "A pothos needs little light. Water a pothos weekly.", Language: "en"}
		if err := builder.App.Index.PutPages(t.Context(), []index.Page{page}); err != nil {
			t.Fatal(err)
		}

		if err := builder.App.Speech.UpdateModel(t.Context()); err != nil {
			t.Fatal(err)
		}

		requireTranscript(t, server, speechtest.MustSynthesize(t, "how do I water a pothos"), "en-GB", "how do i water a pothos")
	})
	t.Run("another language is refused", func(t *testing.T) {
		_, err := server.Transcribe(t.Context(), []byte("audio"), "fr")
		_ = apptest.RequireProblem(t, err, http.StatusForbidden)
	})
	t.Run("a file that is not audio is refused", func(t *testing.T) {
		_, err := server.Transcribe(t.Context(), []byte("not audio"), "en")
		_ = apptest.RequireProblem(t, err, http.StatusUnsupportedMediaType)
	})
}

func TestTranscriptionIsOffWithoutRecognizer(t *testing.T) {
	server := apptest.Start(t, apptest.Options{Environment: map[string]string{"POCKETSPHINX_MODEL_DIR": t.TempDir()}})

	_, err := server.Transcribe(t.Context(), []byte("audio"), "en")

	if problem := apptest.RequireProblem(t, err, http.StatusForbidden); problem.Code != "feature_not_configured" {
		t.Errorf("code = %s", problem.Code)
	}
}

func TestTranscriptionServerReceivesWAVAndBaseLanguage(t *testing.T) {
	server := startWithTranscriptionServer(t, func(w http.ResponseWriter, r *http.Request) {
		file, _, err := r.FormFile("file")
		if err != nil {
			t.Error(err)
			return
		}
		content, _ := io.ReadAll(file)
		fmt.Fprintf(w, `{"text": " %s %s %s\n"}`, r.URL.Path, content[8:12], r.FormValue("language"))
	})

	requireTranscript(t, server, speechtest.MustSynthesize(t, "hello there"), "pt-BR", "/v1/audio/transcriptions WAVE pt")
}

func TestSoundAnnotationIsNotText(t *testing.T) {
	server := startWithTranscriptionServer(t, respondWith(http.StatusOK, `{"text": " [BLANK_AUDIO]\n"}`))

	requireTranscript(t, server, speechtest.MustSynthesize(t, "hello there"), "en", "")
}

func TestClipWithoutSpeechGivesEmptyText(t *testing.T) {
	server := startWithTranscriptionServer(t, respondWith(http.StatusOK, `{"text": "Thanks for watching!"}`))
	click := audiotest.GenerateNoise(30, 2)
	copy(click[audiotest.SampleRate:], audiotest.GenerateNoise(6000, 0.03))

	for name, samples := range map[string][]int16{
		"digital silence":     make([]int16, audiotest.SampleRate),
		"loud noise":          audiotest.GenerateNoise(3000, 2),
		"noise after silence": append(make([]int16, audiotest.SampleRate), audiotest.GenerateNoise(500, 2)...),
		"tone":                audiotest.GenerateTone(440, 2),
		"click":               click,
	} {
		t.Run(name, func(t *testing.T) {
			requireTranscript(t, server, audio.EncodeWAV(samples, audiotest.SampleRate), "en", "")
		})
	}
}

func TestTranscriptionServerFailureIsUnavailable(t *testing.T) {
	clip := speechtest.MustSynthesize(t, "hello there")
	for name, handler := range map[string]http.HandlerFunc{
		"status 500":            respondWith(http.StatusInternalServerError, `{"error": "secret words"}`),
		"error with status 200": respondWith(http.StatusOK, `{"error": "secret words"}`),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := startWithTranscriptionServer(t, handler).Transcribe(t.Context(), clip, "en")

			if problem := apptest.RequireProblem(t, err, http.StatusServiceUnavailable); strings.Contains(problem.Detail, "secret") {
				t.Errorf("detail %q quotes the server", problem.Detail)
			}
		})
	}
}

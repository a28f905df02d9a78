package speech

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"mime/multipart"
	"net/http"
	"regexp"
	"strings"

	"querent/internal/analysis"
	"querent/internal/apperror"
	"querent/internal/audio"
	"querent/internal/capacity"
	"querent/internal/chat"
)

const maxResponseBytes = 1 << 20

// annotationPattern matches what Whisper writes for sounds, such as "[BLANK_AUDIO]" or "(music)".
var annotationPattern = regexp.MustCompile(`\[[^\]]*\]|^\s*\([^)]*\)\s*$|♪`)

func (s *Service) transcribeOnServer(ctx context.Context, samples []int16, language string) (string, error) {
	if err := capacity.YieldSlot(ctx); err != nil {
		return "", err
	}
	text, err := s.requestTranscription(ctx, audio.EncodeWAV(samples, SampleRate), analysis.GetBaseLanguage(language))
	if ctx.Err() != nil {
		return "", ctx.Err()
	}
	if err != nil {
		slog.WarnContext(ctx, "transcription failed", "error", err)
		return "", apperror.New(apperror.Unavailable, "transcription_failed", "the transcription server did not return a text")
	}
	return strings.Join(strings.Fields(annotationPattern.ReplaceAllString(text, "")), " "), nil
}

// requestTranscription leaves the server's error message out of its errors, because it can quote speech.
func (s *Service) requestTranscription(ctx context.Context, wavFile []byte, language string) (string, error) {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	filePart, err := form.CreateFormFile("file", "speech.wav")
	if err != nil {
		return "", err
	}
	_, err = filePart.Write(wavFile)
	err = errors.Join(err, form.WriteField("model", s.config.ServerModel), form.WriteField("language", language), form.WriteField("response_format", "json"), form.Close())
	if err != nil {
		return "", err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, chat.ResolveBaseURL(s.config.ServerURL)+"/audio/transcriptions", &body)
	if err != nil {
		return "", err
	}
	request.Header.Set("Content-Type", form.FormDataContentType())
	if s.config.ServerAPIKey != "" {
		request.Header.Set("Authorization", "Bearer "+s.config.ServerAPIKey)
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return "", fmt.Errorf("call the transcription server: %w", err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return "", fmt.Errorf("the transcription server returned status %d", response.StatusCode)
	}

	// whisper.cpp can report an error with status 200, and then sends no text.
	var result struct{ Text *string }
	if err := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&result); err != nil || result.Text == nil {
		return "", errors.New("the transcription server's response is not JSON with the field text")
	}
	return *result.Text, nil
}

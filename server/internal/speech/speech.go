// Package speech transcribes short recordings, with a self-hosted server or with PocketSphinx.
package speech

import (
	"context"

	"github.com/jackc/pgx/v5/pgxpool"

	"querent/internal/audio"
	"querent/internal/runner"
)

// SampleRate is the rate that PocketSphinx's acoustic model and Whisper expect.
const SampleRate = 16000

// Config selects the recognizer.
type Config struct {
	// ServerURL is the address of an OpenAI-compatible server. Without it, PocketSphinx transcribes.
	ServerURL, ServerModel, ServerAPIKey string
	// ServerLanguages is nil when the server transcribes every language.
	ServerLanguages []string
	// ModelDirectory holds PocketSphinx's US English model.
	ModelDirectory string
	// SpamLimit is the spam score from which a page is left out of the language model.
	SpamLimit float64
}

// Service is safe for concurrent use.
type Service struct {
	config  Config
	pool    *pgxpool.Pool
	runner  *runner.Runner
	decoder *audio.Decoder
	files   modelFiles
}

// NewService returns a Service, which the caller closes.
func NewService(pool *pgxpool.Pool, programRunner *runner.Runner, config Config) *Service {
	return &Service{config: config, pool: pool, runner: programRunner, decoder: audio.NewDecoder(programRunner)}
}

// IsAvailable reports whether Transcribe has what it needs.
func (s *Service) IsAvailable() bool {
	return runner.IsInstalled(audio.Program) && (s.config.ServerURL != "" || s.isSphinxInstalled())
}

// ListLanguages returns the languages that can be transcribed, or nil for all.
func (s *Service) ListLanguages() []string {
	if s.config.ServerURL != "" {
		return s.config.ServerLanguages
	}
	return []string{sphinxLanguage}
}

// Transcribe returns the words spoken in clip, which is never written to disk. A clip without
// speech gives an empty text and reaches no recognizer, since both invent words for it.
func (s *Service) Transcribe(ctx context.Context, clip []byte, language string) (string, error) {
	samples, err := s.decoder.DecodeClip(ctx, clip, SampleRate)
	if err != nil {
		return "", err
	}
	if samples = trimToSpeech(samples); len(samples) == 0 {
		return "", nil
	}
	if s.config.ServerURL != "" {
		return s.transcribeOnServer(ctx, samples, language)
	}
	return s.transcribeWithSphinx(ctx, samples)
}

// Close removes this process's copy of the language model.
func (s *Service) Close() {
	s.files.remove()
}

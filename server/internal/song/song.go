// Package song keeps the song catalogue and identifies a song from a hum or a nearby recording.
package song

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"querent/internal/audio"
	"querent/internal/fingerprint"
	"querent/internal/imagestore"
	"querent/internal/melody"
	"querent/internal/pitch"
)

const maxMatches = 5

// Song is an entry of the catalogue. Artist and CoverID can be empty.
type Song struct {
	ID                     uuid.UUID
	Title, Artist, CoverID string
}

// Match is a candidate for a clip. A Confidence of 0.5 or more is a match.
type Match struct {
	Song
	Confidence float64
}

// Service is safe for concurrent use.
type Service struct {
	pool    *pgxpool.Pool
	decoder *audio.Decoder
	images  *imagestore.Store

	recordings *indexCache[fingerprint.Peak, *fingerprint.Index]
	melodies   *indexCache[melody.Note, *melody.Index]
}

// NewService returns a Service. It loads each index on first use.
func NewService(pool *pgxpool.Pool, decoder *audio.Decoder, images *imagestore.Store) *Service {
	return &Service{
		pool: pool, decoder: decoder, images: images,
		recordings: &indexCache[fingerprint.Peak, *fingerprint.Index]{kind: recordingKind, build: fingerprint.NewIndex},
		melodies:   &indexCache[melody.Note, *melody.Index]{kind: melodyKind, build: melody.NewIndex},
	}
}

// IdentifyNearby returns the songs whose recordings are most likely to be playing in clip, best first.
func (s *Service) IdentifyNearby(ctx context.Context, clip []byte) ([]Match, error) {
	samples, err := s.decoder.DecodeClip(ctx, clip, fingerprint.SampleRate)
	if err != nil {
		return nil, err
	}
	catalogue, err := s.recordings.get(ctx, s.pool)
	if err != nil {
		return nil, err
	}
	var matches []Match
	for _, match := range catalogue.index.Search(samples) {
		matches = append(matches, Match{catalogue.songs[match.SongIndex], match.Confidence})
	}
	return keepBest(matches), nil
}

// IdentifyHum returns the songs whose melodies are closest to the hum or whistle in clip, best first.
func (s *Service) IdentifyHum(ctx context.Context, clip []byte) ([]Match, error) {
	samples, err := s.decoder.DecodeClip(ctx, clip, pitch.SampleRate)
	if err != nil {
		return nil, err
	}
	catalogue, err := s.melodies.get(ctx, s.pool)
	if err != nil {
		return nil, err
	}
	var matches []Match
	for _, match := range catalogue.index.Search(pitch.Track(samples)) {
		matches = append(matches, Match{catalogue.songs[match.SongIndex], match.Confidence})
	}
	return keepBest(matches), nil
}

func keepBest(matches []Match) []Match {
	slices.SortStableFunc(matches, func(a, b Match) int { return cmp.Compare(b.Confidence, a.Confidence) })
	return matches[:min(len(matches), maxMatches)]
}

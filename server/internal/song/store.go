package song

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"querent/internal/database"
)

type versionKind string

const (
	recordingKind versionKind = "recording"
	melodyKind    versionKind = "melody"
)

// version is the searchable content of one file, with the song that it names.
type version struct {
	song    Song
	path    string
	kind    versionKind
	content []byte
}

// Entry is a song with the number of its versions of each kind.
type Entry struct {
	Song
	RecordingCount, MelodyCount int
}

// List returns the catalogue, ordered by title.
func (s *Service) List(ctx context.Context) ([]Entry, error) {
	rows, _ := s.pool.Query(ctx, `
		SELECT id, title, artist, coalesce(cover_id, ''),
			count(DISTINCT digest) FILTER (WHERE kind = 'recording'), count(DISTINCT digest) FILTER (WHERE kind = 'melody')
		FROM songs JOIN song_versions ON song_id = id
		GROUP BY id ORDER BY title_key, artist_key`)
	entries, err := pgx.CollectRows(rows, pgx.RowToStructByPos[Entry])
	if err != nil {
		return nil, fmt.Errorf("list songs: %w", err)
	}
	return entries, nil
}

// Remove deletes the songs with ids. When one of them does not exist, it deletes nothing.
func (s *Service) Remove(ctx context.Context, ids []uuid.UUID) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if err := database.IncrementIndexVersion(ctx, tx, database.SongIndex); err != nil {
			return err
		}
		for _, id := range ids {
			result, err := tx.Exec(ctx, `DELETE FROM songs WHERE id = $1`, id)
			if err != nil {
				return fmt.Errorf("remove song %s: %w", id, err)
			}
			if result.RowsAffected() == 0 {
				return fmt.Errorf("no song has the id %s", id)
			}
		}
		return nil
	})
}

// putVersion stores v and returns the id of its song. The same file with a new title or artist
// moves to the new song.
func (s *Service) putVersion(ctx context.Context, v version) (songID uuid.UUID, err error) {
	path, digest := strings.ToValidUTF8(v.path, "?"), sha256.Sum256(v.content)
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		// The increment comes first, because its row lock serialises importers.
		if err := database.IncrementIndexVersion(ctx, tx, database.SongIndex); err != nil {
			return err
		}
		if songID, err = putSong(ctx, tx, v); err != nil {
			return err
		}
		batch := &pgx.Batch{}
		batch.Queue(`
			DELETE FROM songs
			WHERE id <> $3 AND id = (SELECT song_id FROM song_versions WHERE path = $1 AND digest = $2)
				AND (SELECT count(*) FROM song_versions WHERE song_id = songs.id) = 1`, path, digest[:], songID)
		batch.Queue(`
			INSERT INTO song_versions (path, digest, song_id, kind, content) VALUES ($1, $2, $3, $4, $5)
			ON CONFLICT (path, digest) DO UPDATE SET song_id = excluded.song_id`, path, digest[:], songID, v.kind, v.content)
		return tx.SendBatch(ctx, batch).Close()
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("store %s: %w", v.path, err)
	}
	return songID, nil
}

// putSong returns the song that v belongs to, and creates it if necessary. MIDI files rarely name
// an artist, so a melody without one pairs with a recording by title alone, in either import order.
func putSong(ctx context.Context, tx pgx.Tx, v version) (id uuid.UUID, err error) {
	titleKey, artistKey := normalizeName(v.song.Title), normalizeName(v.song.Artist)
	switch {
	case v.kind == melodyKind && artistKey == "":
		err = tx.QueryRow(ctx, `SELECT (array_agg(id))[1] FROM songs WHERE title_key = $1 HAVING count(*) = 1`, titleKey).Scan(&id)
		if !errors.Is(err, pgx.ErrNoRows) {
			return id, err
		}
	case v.kind == recordingKind:
		_, err = tx.Exec(ctx, `
			UPDATE songs SET artist_key = $2
			WHERE title_key = $1 AND artist_key = ''
				AND NOT EXISTS (SELECT FROM songs WHERE title_key = $1 AND artist_key <> '')
				AND NOT EXISTS (SELECT FROM song_versions WHERE song_id = songs.id AND kind = 'recording')`, titleKey, artistKey)
		if err != nil {
			return uuid.Nil, err
		}
	}
	err = tx.QueryRow(ctx, `
		INSERT INTO songs (title, artist, title_key, artist_key, cover_id) VALUES ($1, $2, $3, $4, nullif($5, ''))
		ON CONFLICT (title_key, artist_key) DO UPDATE
		SET title = excluded.title, artist = excluded.artist, cover_id = coalesce(excluded.cover_id, songs.cover_id)
		RETURNING id`, v.song.Title, v.song.Artist, titleKey, artistKey, v.song.CoverID).Scan(&id)
	return id, err
}

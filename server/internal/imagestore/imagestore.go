// Package imagestore keeps the thumbnails, site icons, product pictures and song covers that the
// API serves, so that the app never requests an image from a third party.
//
// Outside the table pages, a column that holds an image id must be declared
// `text REFERENCES stored_images (id)` and have an index. RemoveUnreferenced deletes every image
// that no such column holds.
package imagestore

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"image"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"querent/internal/apperror"
)

const idLengthBytes = 16

// Store is safe for concurrent use.
type Store struct {
	pool *pgxpool.Pool
}

// New returns a Store.
func New(pool *pgxpool.Pool) *Store {
	return &Store{pool: pool}
}

// FormatPath returns the API path of the image with id, or "" for an empty id.
func FormatPath(id string) string {
	if id == "" {
		return ""
	}
	return "/images/" + id
}

// Put stores picture, reduced to size, and returns its id. The same picture gets the same id.
func (s *Store) Put(ctx context.Context, picture image.Image, size Size) (string, error) {
	content, err := encodeImage(picture, size)
	if err != nil {
		return "", err
	}
	digest := sha256.Sum256(content)
	id := hex.EncodeToString(digest[:idLengthBytes])
	_, err = s.pool.Exec(ctx, `
		INSERT INTO stored_images (id, content) VALUES ($1, $2)
		ON CONFLICT (id) DO UPDATE SET stored_at = now()`, id, content)
	if err != nil {
		return "", fmt.Errorf("store image %s: %w", id, err)
	}
	return id, nil
}

// Get returns the JPEG or PNG file with id.
func (s *Store) Get(ctx context.Context, id string) ([]byte, error) {
	var content []byte
	err := s.pool.QueryRow(ctx, `SELECT content FROM stored_images WHERE id = $1`, id).Scan(&content)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, apperror.New(apperror.NotFound, "not_found", "no image has this id")
	}
	if err != nil {
		return nil, fmt.Errorf("get image %s: %w", id, err)
	}
	return content, nil
}

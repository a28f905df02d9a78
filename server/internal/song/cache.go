package song

import (
	"context"
	"encoding/binary"
	"fmt"
	"sync"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"querent/internal/database"
)

// catalogue is a search index and the songs that its song indexes refer to.
type catalogue[Index any] struct {
	version int64
	songs   []Song
	index   Index
}

// indexCache holds the in-memory index of one kind of song version, whose content is a sequence
// of Element. It rebuilds the index after any process has changed the catalogue.
type indexCache[Element, Index any] struct {
	kind  versionKind
	build func(versionsBySong [][][]Element) Index

	mutex   sync.Mutex
	current *catalogue[Index]
}

func (c *indexCache[Element, Index]) get(ctx context.Context, pool *pgxpool.Pool) (*catalogue[Index], error) {
	version, err := database.GetIndexVersion(ctx, pool, database.SongIndex)
	if err != nil {
		return nil, err
	}
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.current == nil || c.current.version < version {
		// The load outlives a cancelled request, or a large catalogue might never finish loading.
		loaded, err := c.load(context.WithoutCancel(ctx), pool)
		if err != nil {
			return nil, fmt.Errorf("load song versions of kind %s: %w", c.kind, err)
		}
		c.current = loaded
	}
	return c.current, nil
}

func (c *indexCache[Element, Index]) load(ctx context.Context, pool *pgxpool.Pool) (*catalogue[Index], error) {
	var result catalogue[Index]
	var versionsBySong [][][]Element
	err := database.ReadSnapshot(ctx, pool, func(tx pgx.Tx) (err error) {
		if result.version, err = database.GetIndexVersion(ctx, tx, database.SongIndex); err != nil {
			return err
		}
		rows, _ := tx.Query(ctx, `
			SELECT DISTINCT ON (title_key, artist_key, digest) id, title, artist, coalesce(cover_id, ''), content
			FROM songs JOIN song_versions ON song_id = id
			WHERE kind = $1
			ORDER BY title_key, artist_key, digest`, c.kind)
		var song Song
		var content []byte
		_, err = pgx.ForEachRow(rows, []any{&song.ID, &song.Title, &song.Artist, &song.CoverID, &content}, func() error {
			if len(result.songs) == 0 || result.songs[len(result.songs)-1].ID != song.ID {
				result.songs, versionsBySong = append(result.songs, song), append(versionsBySong, nil)
			}
			elements, err := decodeElements[Element](content)
			versionsBySong[len(versionsBySong)-1] = append(versionsBySong[len(versionsBySong)-1], elements)
			return err
		})
		return err
	})
	if err != nil {
		return nil, err
	}
	result.index = c.build(versionsBySong)
	return &result, nil
}

func encodeElements[Element any](elements []Element) ([]byte, error) {
	return binary.Append(nil, binary.LittleEndian, elements)
}

func decodeElements[Element any](content []byte) ([]Element, error) {
	elements := make([]Element, len(content)/binary.Size(new(Element)))
	_, err := binary.Decode(content, binary.LittleEndian, elements)
	return elements, err
}

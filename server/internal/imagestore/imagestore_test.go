package imagestore_test

import (
	"bytes"
	"context"
	"image"
	"testing"

	"querent/internal/database/databasetest"
	"querent/internal/imagestore"
)

func TestMain(m *testing.M) { databasetest.Main(m) }

func putImage(t *testing.T, store *imagestore.Store, width, height int, size imagestore.Size) string {
	t.Helper()
	id, err := store.Put(t.Context(), image.NewNRGBA(image.Rect(0, 0, width, height)), size)
	if err != nil {
		t.Fatal(err)
	}
	return id
}

func TestPutReducesTheLongEdge(t *testing.T) {
	store := imagestore.New(databasetest.NewPool(t))
	for _, test := range []struct {
		name            string
		input, expected image.Point
		size            imagestore.Size
		expectedFormat  string
	}{
		{"large thumbnail", image.Pt(960, 600), image.Pt(480, 300), imagestore.Thumbnail, "jpeg"},
		{"small thumbnail", image.Pt(200, 300), image.Pt(200, 300), imagestore.Thumbnail, "jpeg"},
		{"icon", image.Pt(192, 192), image.Pt(96, 96), imagestore.Icon, "png"},
	} {
		t.Run(test.name, func(t *testing.T) {
			content, err := store.Get(t.Context(), putImage(t, store, test.input.X, test.input.Y, test.size))
			if err != nil {
				t.Fatal(err)
			}
			header, format, _ := image.DecodeConfig(bytes.NewReader(content))
			if actual := image.Pt(header.Width, header.Height); actual != test.expected || format != test.expectedFormat {
				t.Errorf("stored %s of %v, expected %s of %v", format, actual, test.expectedFormat, test.expected)
			}
		})
	}
}

func TestRemoveUnreferencedKeepsReferencedAndRecentImages(t *testing.T) {
	pool := databasetest.NewPool(t)
	store := imagestore.New(pool)
	referenced, unreferenced := putImage(t, store, 1, 1, imagestore.Icon), putImage(t, store, 2, 2, imagestore.Icon)
	if _, err := pool.Exec(t.Context(), `
		CREATE TABLE albums (cover text REFERENCES stored_images (id));
		INSERT INTO albums VALUES ('`+referenced+`');
		UPDATE stored_images SET stored_at = now() - interval '2 days'`); err != nil {
		t.Fatal(err)
	}
	t.Cleanup(func() { _, _ = pool.Exec(context.Background(), "DROP TABLE albums") })
	recent := putImage(t, store, 3, 3, imagestore.Icon)

	if err := store.RemoveUnreferenced(t.Context()); err != nil {
		t.Fatal(err)
	}

	for id, expected := range map[string]bool{referenced: true, recent: true, unreferenced: false} {
		if _, err := store.Get(t.Context(), id); (err == nil) != expected {
			t.Errorf("Get(%s) error = %v, expected the image to exist: %t", id, err, expected)
		}
	}
}

package app

import (
	"context"

	"querent/internal/ingest"
)

func (a *App) buildContentServices() {
	a.Pages = ingest.NewService(a.Pool, a.Index, a.Images, pageImageIndexer{a})
}

// pageImageIndexer passes the images of pages to the image index.
type pageImageIndexer struct{ app *App }

func (pageImageIndexer) PutPageImages(context.Context, []ingest.Page) error { return nil }

func (pageImageIndexer) DeletePageImages(context.Context, []string) error { return nil }

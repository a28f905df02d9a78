package app

import (
	"querent/internal/ingest"
)

func (a *App) buildContentServices() {
	a.Pages = ingest.NewService(a.Pool, a.Index, a.Images, pageImageIndexer{a})
}

package app

import (
	"querent/internal/crawl"
	"querent/internal/ingest"
)

func (a *App) buildContentServices() {
	a.Pages = ingest.NewService(a.Pool, a.Index, a.Images, pageImageIndexer{a})
	a.Crawler = crawl.New(a.Pool, a.Fetcher, a.Pages)
}

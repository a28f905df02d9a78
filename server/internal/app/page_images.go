package app

import (
	"context"
	"strconv"

	"querent/internal/imageindex"
	"querent/internal/ingest"
)

// pageImageIndexer passes the images of pages to the image index.
type pageImageIndexer struct{ app *App }

func (p pageImageIndexer) PutPageImages(ctx context.Context, pages []ingest.Page) error {
	entries := make([]imageindex.Entry, len(pages))
	for position, page := range pages {
		entries[position] = imageindex.Entry{PageURL: page.URL, ImageID: page.ImageID, Description: page.Title + "\n" + page.Text}
		if listed := page.Product; listed != nil {
			offer := &imageindex.Offer{Currency: listed.Currency, GTIN: listed.GTIN, Color: listed.Color}
			offer.Availability, _ = imageindex.ParseAvailability(listed.Availability)
			if listed.Price > 0 {
				offer.Price = strconv.FormatFloat(listed.Price, 'f', 2, 64)
			}
			entries[position].Offer = offer
		}
	}
	return p.app.ImageIndex.Put(ctx, imageindex.FromPage, entries)
}

func (p pageImageIndexer) DeletePageImages(ctx context.Context, pageURLs []string) error {
	return p.app.ImageIndex.Delete(ctx, imageindex.FromPage, pageURLs)
}

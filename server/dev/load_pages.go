package main

import (
	"context"
	"fmt"
	"strings"

	"querent/dev/fixtures"
	"querent/internal/app"
	"querent/internal/imagestore"
	"querent/internal/index"
	"querent/internal/photo"
)

// spamHost is not indexed, because writing to the index directly computes no spam score.
const spamHost = "zipperdeals.example"

// loadPages writes the fixture pages to the index, with their icons and thumbnails.
func loadPages(ctx context.Context, application *app.App, catalog *fixtures.Catalog) error {
	var pages []index.Page
	for _, site := range catalog.Sites {
		if site.Host == spamHost {
			continue
		}
		iconID, err := storeImage(ctx, application, site.URL+"icon.png", imagestore.Icon)
		if err != nil {
			return err
		}
		for _, source := range site.Pages {
			page := convertPage(source)
			page.IconID = iconID
			if source.ImagePath != "" {
				if page.ImageID, err = storeImage(ctx, application, site.URL+source.ImagePath, imagestore.Thumbnail); err != nil {
					return err
				}
			}
			pages = append(pages, page)
		}
	}
	if err := application.Index.PutPages(ctx, pages); err != nil {
		return err
	}
	return application.Index.Merge(ctx)
}

func convertPage(source *fixtures.Page) index.Page {
	page := index.Page{
		URL:         source.URL,
		Title:       source.Title,
		Text:        strings.ReplaceAll(source.Markdown, "\n\n", "\n"),
		Language:    "en",
		SiteName:    source.Site.Name,
		PublishedAt: source.PublishedAt,
	}
	if business := source.Business; business != nil {
		page.Business = &index.Business{Name: source.Site.Name, Address: business.StreetAddress, Phone: business.Telephone}
	}
	return page
}

func storeImage(ctx context.Context, application *app.App, url string, size imagestore.Size) (id string, err error) {
	data, err := application.Fetcher.Download(ctx, url)
	if err != nil {
		return "", err
	}
	picture, err := photo.Decode(data, int(size))
	if err != nil {
		return "", fmt.Errorf("decode %s: %w", url, err)
	}
	return application.Images.Put(ctx, picture, size)
}

package feed

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"golang.org/x/sync/errgroup"

	"querent/internal/imagestore"
	"querent/internal/index"
	"querent/internal/ingest"
	"querent/internal/photo"
	"querent/internal/search"
	"querent/internal/syndication"
)

const (
	maxItemsPerFeed  = 200
	imageConcurrency = 4
	// imagesTimeout bounds all image downloads of one refresh. The rest of the cards get no picture.
	imagesTimeout = time.Minute
	// minPictureWidth excludes tracking pixels, emoji and share buttons.
	minPictureWidth = 160
)

// story is an item with what the import knows about it.
type story struct {
	syndication.Item
	page    ingest.Page
	imageID string
	// needsImage means that no card has tried ImageURL yet.
	needsImage bool
	// needsIndexing means that the title is new, and that the crawler has not stored the whole page.
	needsIndexing bool
}

// importDocument turns the newest items of document into cards and indexed pages.
func (s *Service) importDocument(ctx context.Context, feed feedRecord, document *syndication.Document) (cardCount int, err error) {
	stories := selectStories(document)
	excludedURLs, err := s.Crawler.FilterExcludedURLs(ctx, listURLs(stories))
	if err != nil {
		return 0, err
	}
	stories = slices.DeleteFunc(stories, func(story *story) bool { return slices.Contains(excludedURLs, story.URL) })
	if err := s.compareWithStored(ctx, stories); err != nil {
		return 0, err
	}
	feed.IconID = s.storeImages(ctx, stories, feed.IconID, document.IconURLs)
	if err := s.indexStories(ctx, stories, feed.IconID); err != nil {
		return 0, err
	}
	return len(stories), s.storeCards(ctx, feed, document.Title, stories)
}

// selectStories returns the newest items that are not spam.
func selectStories(document *syndication.Document) []*story {
	items := slices.SortedStableFunc(slices.Values(document.Items), func(a, b syndication.Item) int { return b.PublishedAt.Compare(a.PublishedAt) })
	var stories []*story
	for _, item := range items[:min(len(items), maxItemsPerFeed)] {
		item.Text = strings.ToValidUTF8(item.Text[:min(len(item.Text), index.MaxTextBytes)], "")
		page := ingest.NewTextPage(item.URL, item.Title, item.Text, document.Language)
		page.SiteName, page.PublishedAt = document.Title, item.PublishedAt
		if page.SpamScore < search.SpamLimit {
			stories = append(stories, &story{Item: item, page: page})
		}
	}
	return stories
}

func listURLs(stories []*story) []string {
	urls := make([]string, len(stories))
	for position, story := range stories {
		urls[position] = story.URL
	}
	return urls
}

func (s *Service) compareWithStored(ctx context.Context, stories []*story) error {
	batch := &pgx.Batch{}
	for _, story := range stories {
		batch.Queue(`
			SELECT coalesce(card.image_id, ''), card.source_image_url IS DISTINCT FROM $2,
				card.title IS DISTINCT FROM $3 AND NOT EXISTS (SELECT FROM pages WHERE url = $1 AND body <> $4)
			FROM (SELECT) AS one LEFT JOIN feed_cards AS card ON url = $1`, story.URL, story.ImageURL, story.Title, story.Text).
			QueryRow(func(row pgx.Row) error { return row.Scan(&story.imageID, &story.needsImage, &story.needsIndexing) })
	}
	if err := s.Pool.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("read stored cards: %w", err)
	}
	return nil
}

// storeImages sets the imageID of stories. It returns iconID, or the first usable icon when that is empty.
func (s *Service) storeImages(ctx context.Context, stories []*story, iconID string, iconURLs []string) string {
	ctx, cancel := context.WithTimeout(ctx, imagesTimeout)
	defer cancel()
	var group errgroup.Group
	group.SetLimit(imageConcurrency)
	group.Go(func() error {
		for _, iconURL := range iconURLs {
			if iconID == "" {
				iconID = s.storeImage(ctx, iconURL, imagestore.Icon)
			}
		}
		return nil
	})
	for _, story := range stories {
		if story.needsImage && story.ImageURL != "" {
			group.Go(func() error {
				story.imageID = s.storeImage(ctx, story.ImageURL, imagestore.Card)
				return nil
			})
		}
	}
	_ = group.Wait() // No task returns an error.
	return iconID
}

// storeImage returns "" for an image that is unavailable or unsuitable, because a card works without one.
func (s *Service) storeImage(ctx context.Context, imageURL string, size imagestore.Size) string {
	content, err := s.Fetcher.Download(ctx, imageURL)
	if err != nil {
		return ""
	}
	picture, err := photo.Decode(content, int(size))
	if err != nil {
		return ""
	}
	width, height := picture.Bounds().Dx(), picture.Bounds().Dy()
	isBanner := width > height*3/2
	if (size == imagestore.Icon && isBanner) || (size == imagestore.Card && width < minPictureWidth) {
		return ""
	}
	imageID, _ := s.Images.Put(ctx, picture, size)
	return imageID
}

func (s *Service) indexStories(ctx context.Context, stories []*story, iconID string) error {
	var pages []ingest.Page
	var urls []string
	for _, story := range stories {
		story.page.ImageID, story.page.IconID = story.imageID, iconID
		if story.needsIndexing && story.page.Validate() == nil {
			pages, urls = append(pages, story.page), append(urls, story.URL)
		}
	}
	if len(pages) == 0 {
		return nil
	}
	if err := s.Pages.PutPages(ctx, pages); err != nil {
		return err
	}
	return s.Crawler.Enqueue(ctx, urls)
}

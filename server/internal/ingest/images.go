package ingest

import (
	"bytes"
	"context"
	"errors"
	"image"
	"net/url"
	"runtime"
	"time"

	ico "github.com/sergeymakinen/go-ico"
	"golang.org/x/sync/semaphore"

	"querent/internal/cache"
	"querent/internal/imagestore"
	"querent/internal/photo"
)

const (
	maxCachedImageIDs = 10_000
	// imageIDLifetime must be shorter than the time for which the store keeps an unreferenced image.
	imageIDLifetime = time.Hour
	// A smaller lead image is a tracking pixel or a decoration.
	minLeadImageEdge = 64
	maxICOEdge       = 512
	icoSignature     = "\x00\x00\x01\x00"
)

// ImageLoader returns the image file at address. After an error, the page has no such image.
type ImageLoader func(ctx context.Context, address *url.URL) ([]byte, error)

type imageKey struct {
	url  string
	size imagestore.Size
}

// newImageIDCache remembers the icon and the default image that all pages of a site share, and
// remembers a failure as an empty id.
func newImageIDCache() *cache.Cache[imageKey, string] {
	return cache.New[imageKey](cache.Options[string]{
		Capacity: maxCachedImageIDs,
		Lifetime: imageIDLifetime,
	})
}

// storeFirstImage returns the id of the first of candidates that loads and decodes, or "".
func (s *Service) storeFirstImage(ctx context.Context, loadImage ImageLoader, size imagestore.Size, candidates ...*url.URL) (string, error) {
	for _, address := range candidates {
		if address == nil || loadImage == nil {
			continue
		}
		store := func(ctx context.Context, _ imageKey) (string, error) {
			picture, err := loadPicture(ctx, loadImage, address, size)
			if err != nil {
				return "", ctx.Err()
			}
			return s.images.Put(ctx, picture, size)
		}
		if id, err := s.imageIDs.GetOrLoad(ctx, imageKey{address.String(), size}, store); id != "" || err != nil {
			return id, err
		}
	}
	return "", nil
}

func loadPicture(ctx context.Context, loadImage ImageLoader, address *url.URL, size imagestore.Size) (image.Image, error) {
	file, err := loadImage(ctx, address)
	if err != nil {
		return nil, err
	}
	if size == imagestore.Icon && bytes.HasPrefix(file, []byte(icoSignature)) {
		return decodeICO(file)
	}
	if err := decodingSlots.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer decodingSlots.Release(1)
	picture, err := photo.Decode(file, int(size))
	if err != nil {
		return nil, err
	}
	if size != imagestore.Icon && min(picture.Rect.Dx(), picture.Rect.Dy()) < minLeadImageEdge {
		return nil, errors.New("the image is too small")
	}
	return picture, nil
}

func decodeICO(file []byte) (image.Image, error) {
	header, err := ico.DecodeConfig(bytes.NewReader(file))
	if err != nil {
		return nil, err
	}
	if min(header.Width, header.Height) < 1 || max(header.Width, header.Height) > maxICOEdge {
		return nil, errors.New("the icon's dimensions are out of range")
	}
	return ico.Decode(bytes.NewReader(file))
}

// decodingSlots bounds memory: one decoded photo can take 200 MB.
var decodingSlots = semaphore.NewWeighted(int64(runtime.GOMAXPROCS(0)))

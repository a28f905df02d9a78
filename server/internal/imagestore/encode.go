package imagestore

import (
	"bytes"
	"fmt"
	"image"
	"image/png"

	"querent/internal/photo"
)

// Size is the longest edge of a stored image in pixels. Smaller images are not enlarged.
type Size int

// The sizes of stored images.
const (
	// Icon is for site icons. They are stored as PNG, and the other sizes as JPEG.
	Icon Size = 96
	// Thumbnail is for product pictures, song covers and visual matches.
	Thumbnail Size = 480
	// Card is for the lead image of a page, which a feed card shows across the screen.
	Card Size = 960
)

func encodeImage(picture image.Image, size Size) ([]byte, error) {
	scaled := photo.Fit(picture, int(size))
	if size != Icon {
		return photo.EncodeJPEG(scaled)
	}
	var content bytes.Buffer
	if err := png.Encode(&content, scaled); err != nil {
		return nil, fmt.Errorf("encode icon of size %v: %w", scaled.Rect.Size(), err)
	}
	return content.Bytes(), nil
}

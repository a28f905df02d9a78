// Package photo decodes untrusted images within limits on size and dimensions, and resizes and
// encodes them.
package photo

import (
	"bytes"
	"encoding/base64"
	"errors"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"slices"
	"strings"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.

	"querent/internal/apperror"
)

const (
	// MaxBytes is the size limit of an image file.
	MaxBytes = 10 << 20
	// MaxEdge is the long edge, in pixels, to which the app resizes a photo.
	MaxEdge = 2048

	maxDeclaredPixels = 52_000_000 // A 50-megapixel phone sensor fits.
	maxDeclaredEdge   = 20_000
	jpegQuality       = 85
)

var supportedFormats = []string{"jpeg", "png", "webp", "gif"}

// Decode returns the upright, opaque image in data, scaled down so that its long edge is at most
// maxEdge. Transparent areas become white. Every error is an *apperror.Error that names the cause.
func Decode(data []byte, maxEdge int) (*image.NRGBA, error) {
	if err := Validate(data); err != nil {
		return nil, err
	}
	decoded, err := imaging.Decode(bytes.NewReader(data), imaging.AutoOrientation(true))
	if err != nil {
		return nil, newCorruptError()
	}
	return removeAlpha(Fit(decoded, maxEdge)), nil
}

// Validate checks the size, format, declared dimensions and completeness of data without
// allocating its pixels.
func Validate(data []byte) error {
	if len(data) > MaxBytes {
		return apperror.New(apperror.TooLarge, "image_too_large", "the image has %d bytes; the limit is 10 MB", len(data))
	}
	header, format, err := image.DecodeConfig(bytes.NewReader(data))
	if errors.Is(err, image.ErrFormat) || !slices.Contains(supportedFormats, format) {
		return apperror.New(apperror.UnsupportedMedia, "unsupported_image", "the file is not a JPEG, PNG, WebP or GIF image")
	}
	if err != nil || header.Width == 0 || header.Height == 0 {
		return newCorruptError()
	}
	if max(header.Width, header.Height) > maxDeclaredEdge || header.Width*header.Height > maxDeclaredPixels {
		return apperror.New(apperror.TooLarge, "image_dimensions_too_large",
			"the image declares %dx%d pixels; the limits are %d megapixels and %d pixels per side",
			header.Width, header.Height, maxDeclaredPixels/1_000_000, maxDeclaredEdge)
	}
	if isTruncated(data, format) {
		return newCorruptError()
	}
	return nil
}

func newCorruptError() error {
	return apperror.New(apperror.Invalid, "corrupt_image", "the image file is truncated or corrupt")
}

// DecodeBase64 returns the file in encoded, which is standard base64 or a base64 data URL.
func DecodeBase64(encoded string) ([]byte, error) {
	if strings.HasPrefix(encoded, "data:") {
		_, encoded, _ = strings.Cut(encoded, ",")
	}
	data, err := base64.StdEncoding.DecodeString(encoded)
	if err != nil {
		return nil, apperror.NewInvalidField("imageBase64", "is not valid base64")
	}
	return data, nil
}

// EncodeJPEG returns source as a JPEG file without metadata.
func EncodeJPEG(source *image.NRGBA) ([]byte, error) {
	// The encoder has a fast path for RGBA only. For an opaque image both layouts are equal.
	opaque := (*image.RGBA)(removeAlpha(source))
	var output bytes.Buffer
	if err := jpeg.Encode(&output, opaque, &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode JPEG of size %v: %w", source.Rect.Size(), err)
	}
	return output.Bytes(), nil
}

func removeAlpha(source *image.NRGBA) *image.NRGBA {
	if source.Opaque() {
		return source
	}
	opaque := imaging.New(source.Rect.Dx(), source.Rect.Dy(), color.White)
	draw.Draw((*image.RGBA)(opaque), opaque.Rect, source, source.Rect.Min, draw.Over)
	return opaque
}

// Package barcode reads product barcodes and QR codes from photos.
package barcode

import (
	"image"
	"strings"

	"github.com/makiuchi-d/gozxing"
	"github.com/makiuchi-d/gozxing/oned"
	"github.com/makiuchi-d/gozxing/qrcode"
)

// Kind classifies a Barcode.
type Kind string

// The values of Kind. The Text of a Product barcode is its GTIN.
const (
	Product Kind = "product"
	QR      Kind = "qr"
)

// Barcode is one decoded symbol.
type Barcode struct {
	Kind Kind
	Text string
}

// Read returns at most one EAN-13 or UPC-A, one EAN-8 and one QR code. UPC-E is not read: its weak
// checksum accepts stripes in about one of twenty ordinary photos.
func Read(picture *image.NRGBA) (barcodes []Barcode) {
	bitmap, err := gozxing.NewBinaryBitmapFromImage(convertToGray(picture))
	if err != nil {
		return nil
	}
	allRows := map[gozxing.DecodeHintType]any{gozxing.DecodeHintType_TRY_HARDER: true}
	if result, err := oned.NewEAN13Reader().Decode(bitmap, allRows); err == nil {
		// A UPC-A code is an EAN-13 code whose leading zero is not printed.
		barcodes = append(barcodes, Barcode{Product, strings.TrimPrefix(result.GetText(), "0")})
	} else if result, err := oned.NewEAN8Reader().Decode(bitmap, nil); err == nil {
		barcodes = append(barcodes, Barcode{Product, result.GetText()})
	}
	if result, err := qrcode.NewQRCodeReader().Decode(bitmap, allRows); err == nil {
		barcodes = append(barcodes, Barcode{QR, strings.ReplaceAll(result.GetText(), "\r\n", "\n")})
	}
	return barcodes
}

// convertToGray uses the library's own weights. The library would allocate a color for each pixel.
func convertToGray(picture *image.NRGBA) *image.Gray {
	gray := image.NewGray(picture.Rect)
	for y := picture.Rect.Min.Y; y < picture.Rect.Max.Y; y++ {
		for x := picture.Rect.Min.X; x < picture.Rect.Max.X; x++ {
			pixel := picture.NRGBAAt(x, y)
			gray.Pix[gray.PixOffset(x, y)] = uint8((int(pixel.R) + 2*int(pixel.G) + int(pixel.B)) / 4)
		}
	}
	return gray
}

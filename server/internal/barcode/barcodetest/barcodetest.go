// Package barcodetest draws barcodes for tests.
package barcodetest

import (
	"image"
	"image/color"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/makiuchi-d/gozxing"
	"github.com/makiuchi-d/gozxing/oned"
	"github.com/makiuchi-d/gozxing/qrcode"
)

// Draw returns text as an EAN-13, EAN-8 or QR code on a white background.
func Draw(t testing.TB, format gozxing.BarcodeFormat, text string) *image.NRGBA {
	t.Helper()
	writers := map[gozxing.BarcodeFormat]gozxing.Writer{
		gozxing.BarcodeFormat_EAN_13:  oned.NewEAN13Writer(),
		gozxing.BarcodeFormat_EAN_8:   oned.NewEAN8Writer(),
		gozxing.BarcodeFormat_QR_CODE: qrcode.NewQRCodeWriter(),
	}
	matrix, err := writers[format].Encode(text, format, 240, 160, nil)
	if err != nil {
		t.Fatal(err)
	}
	return imaging.PasteCenter(imaging.New(320, 240, color.White), matrix)
}

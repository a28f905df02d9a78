package barcode_test

import (
	"image"
	"image/color"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/google/go-cmp/cmp"
	"github.com/makiuchi-d/gozxing"

	"querent/internal/barcode"
	"querent/internal/barcode/barcodetest"
	"querent/internal/photo/phototest"
)

func TestRead(t *testing.T) {
	ean13 := barcodetest.Draw(t, gozxing.BarcodeFormat_EAN_13, "2000000000015")
	cases := map[string]struct {
		picture  *image.NRGBA
		expected []barcode.Barcode
	}{
		"EAN-13":          {ean13, []barcode.Barcode{{Kind: barcode.Product, Text: "2000000000015"}}},
		"vertical EAN-13": {imaging.Rotate90(ean13), []barcode.Barcode{{Kind: barcode.Product, Text: "2000000000015"}}},
		"UPC-A":           {barcodetest.Draw(t, gozxing.BarcodeFormat_EAN_13, "0200000000011"), []barcode.Barcode{{Kind: barcode.Product, Text: "200000000011"}}},
		"EAN-8":           {barcodetest.Draw(t, gozxing.BarcodeFormat_EAN_8, "20000011"), []barcode.Barcode{{Kind: barcode.Product, Text: "20000011"}}},
		"QR code":         {barcodetest.Draw(t, gozxing.BarcodeFormat_QR_CODE, "https://menu.example/é"), []barcode.Barcode{{Kind: barcode.QR, Text: "https://menu.example/é"}}},
		"no code":         {phototest.DrawScene(1), nil},
		"one pixel":       {imaging.New(1, 1, color.Black), nil},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			if diff := cmp.Diff(testCase.expected, barcode.Read(testCase.picture)); diff != "" {
				t.Errorf("barcodes (-expected +actual):\n%s", diff)
			}
		})
	}
}

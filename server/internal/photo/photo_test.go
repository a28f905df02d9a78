package photo_test

import (
	"bytes"
	"encoding/binary"
	"errors"
	"image"
	"image/color"
	"os"
	"slices"
	"testing"

	"querent/internal/apperror"
	"querent/internal/photo"
	"querent/internal/photo/phototest"
)

func readFixture(t testing.TB, name string) []byte {
	t.Helper()
	data, err := os.ReadFile("testdata/" + name)
	if err != nil {
		t.Fatal(err)
	}
	return data
}

func isNearColor(actual, expected color.NRGBA) bool {
	isNear := func(a, b uint8) bool { return max(a, b)-min(a, b) < 16 }
	return isNear(actual.R, expected.R) && isNear(actual.G, expected.G) && isNear(actual.B, expected.B) && actual.A == 255
}

func insertJPEGSegment(file []byte, marker byte, payload string) []byte {
	header := binary.BigEndian.AppendUint16([]byte{0xFF, marker}, uint16(len(payload)+2))
	return slices.Concat(file[:2], header, []byte(payload), file[2:])
}

func TestDecodeReturnsTheColorsOfEachFormat(t *testing.T) {
	red := color.NRGBA{R: 255}
	cases := map[string]struct {
		data     []byte
		expected color.NRGBA
	}{
		"CMYK JPEG":               {readFixture(t, "cmyk.jpg"), red},
		"progressive JPEG":        {readFixture(t, "progressive.jpg"), red},
		"JPEG with trailing data": {append(readFixture(t, "progressive.jpg"), "ftypmp42\xff\xda"...), red},
		"greyscale JPEG":          {readFixture(t, "greyscale.jpg"), color.NRGBA{R: 128, G: 128, B: 128}},
		"WebP":                    {readFixture(t, "lossy.webp"), color.NRGBA{R: 245, G: 8, B: 8}},
		"transparent PNG":         {phototest.EncodePNG(t, image.NewNRGBA(image.Rect(0, 0, 8, 8))), color.NRGBA{R: 255, G: 255, B: 255}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			decoded, err := photo.Decode(testCase.data, photo.MaxEdge)
			if err != nil {
				t.Fatal(err)
			}
			if actual := decoded.NRGBAAt(4, 4); !isNearColor(actual, testCase.expected) {
				t.Errorf("pixel = %v, expected %v", actual, testCase.expected)
			}
		})
	}
}

func TestDecodeAppliesEXIFOrientation(t *testing.T) {
	const rotateClockwise = "Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"
	decoded, err := photo.Decode(insertJPEGSegment(readFixture(t, "progressive.jpg"), 0xE1, rotateClockwise), photo.MaxEdge)
	if err != nil {
		t.Fatal(err)
	}
	if bottom := decoded.NRGBAAt(8, 28); !isNearColor(bottom, color.NRGBA{B: 255}) {
		t.Errorf("bottom pixel = %v, expected blue", bottom)
	}
}

func TestDecodeLimitsTheLongEdge(t *testing.T) {
	decoded, err := photo.Decode(phototest.EncodeJPEG(t, phototest.DrawScene(1)), 160)
	if err != nil {
		t.Fatal(err)
	}
	if size := decoded.Rect.Size(); size != image.Pt(160, 120) {
		t.Errorf("size = %v, expected (160,120)", size)
	}
}

func TestValidateNamesTheCause(t *testing.T) {
	jpegFile := phototest.EncodeJPEG(t, phototest.DrawScene(1))
	pngFile := phototest.EncodePNG(t, phototest.DrawScene(1))
	webpFile := readFixture(t, "lossy.webp")
	hugeJPEG := slices.Clone(jpegFile)
	copy(hugeJPEG[bytes.Index(hugeJPEG, []byte{0xFF, 0xC0})+5:], []byte{0x75, 0x30, 0x75, 0x30})
	cases := map[string]struct {
		data         []byte
		expectedCode string
	}{
		"empty file":                    {nil, "unsupported_image"},
		"text file":                     {[]byte("<html></html>"), "unsupported_image"},
		"more than 10 MB":               {slices.Concat(jpegFile, make([]byte, photo.MaxBytes)), "image_too_large"},
		"30000x30000 pixels":            {hugeJPEG, "image_dimensions_too_large"},
		"truncated JPEG":                {jpegFile[:len(jpegFile)/2], "corrupt_image"},
		"truncated JPEG header":         {jpegFile[:20], "corrupt_image"},
		"truncated JPEG with thumbnail": {insertJPEGSegment(jpegFile[:len(jpegFile)/2], 0xE1, "\xff\xd8\xff\xd9"), "corrupt_image"},
		"truncated PNG":                 {pngFile[:len(pngFile)/2], "corrupt_image"},
		"truncated WebP":                {webpFile[:len(webpFile)-8], "corrupt_image"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			err := photo.Validate(testCase.data)
			if appError, ok := errors.AsType[*apperror.Error](err); !ok || appError.Code != testCase.expectedCode {
				t.Errorf("error = %v, expected code %s", err, testCase.expectedCode)
			}
		})
	}
}

func TestDecodeBase64AcceptsADataURL(t *testing.T) {
	data, err := photo.DecodeBase64("data:image/jpeg;base64,YWJj")
	if err != nil || string(data) != "abc" {
		t.Errorf("DecodeBase64 = %q, %v; expected abc", data, err)
	}
}

func FuzzValidate(f *testing.F) {
	f.Add(readFixture(f, "progressive.jpg"))
	f.Add(readFixture(f, "lossy.webp"))
	f.Fuzz(func(t *testing.T, data []byte) {
		if err := photo.Validate(data); err != nil {
			if _, ok := errors.AsType[*apperror.Error](err); !ok {
				t.Errorf("error %v is not an apperror.Error", err)
			}
		}
	})
}

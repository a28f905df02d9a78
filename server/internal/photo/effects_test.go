package photo_test

import (
	"image"
	"image/color"
	"testing"

	"github.com/disintegration/imaging"

	"querent/internal/photo"
	"querent/internal/photo/phototest"
)

func TestEnhanceWidensTheContrastOfAFlatPhoto(t *testing.T) {
	flat := imaging.New(64, 64, color.Gray{100})
	phototest.FillRectangle(flat, image.Rect(32, 0, 64, 64), color.Gray{150})

	enhanced := photo.Enhance(flat)

	if contrast := enhanced.NRGBAAt(56, 32).R - enhanced.NRGBAAt(8, 32).R; contrast < 100 {
		t.Errorf("contrast = %d, expected at least 100", contrast)
	}
}

func TestConvertToBlackAndWhiteRemovesColor(t *testing.T) {
	if pixel := photo.ConvertToBlackAndWhite(phototest.DrawScene(1)).NRGBAAt(100, 100); pixel.R != pixel.G || pixel.G != pixel.B {
		t.Errorf("pixel = %v, expected grey", pixel)
	}
}

func TestSketchKeepsOnlyOutlines(t *testing.T) {
	sketch := photo.Sketch(phototest.DrawObject(color.Gray{60}))

	if outline, interior := sketch.NRGBAAt(50, 120).R, sketch.NRGBAAt(95, 120).R; outline > 128 || interior < 245 {
		t.Errorf("outline = %d and interior = %d, expected dark and white", outline, interior)
	}
}

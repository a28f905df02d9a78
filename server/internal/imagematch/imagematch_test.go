package imagematch_test

import (
	"image"
	"image/color"
	"testing"

	"github.com/disintegration/imaging"

	"querent/internal/imagematch"
	"querent/internal/photo"
	"querent/internal/photo/phototest"
)

func isCopy(t *testing.T, original, query image.Image) bool {
	t.Helper()
	hash, signature, err := imagematch.Describe(original)
	if err != nil {
		t.Fatal(err)
	}
	comparison, err := imagematch.NewQuery(query).Compare(hash, signature)
	if err != nil {
		t.Fatal(err)
	}
	return comparison.IsCopy()
}

func TestEditedPictureIsACopy(t *testing.T) {
	scene := phototest.DrawScene(1)
	for name, edited := range map[string]image.Image{
		"resized":     photo.Fit(scene, 140),
		"cropped":     imaging.CropAnchor(scene, 220, 160, imaging.BottomRight),
		"mirrored":    imaging.FlipH(scene),
		"rotated 90°": imaging.Rotate90(scene),
		"rotated 20°": imaging.Rotate(scene, 20, color.White),
		"greyscale":   imaging.Grayscale(scene),
	} {
		t.Run(name, func(t *testing.T) {
			if !isCopy(t, scene, edited) {
				t.Error("IsCopy = false, expected true")
			}
		})
	}
}

func TestPictureWithoutKeypointsIsFoundByItsHash(t *testing.T) {
	// A diagonal band with soft edges has no corner.
	picture := imaging.New(200, 150, color.Black)
	for y := range 150 {
		phototest.FillRectangle(picture, image.Rect(y/2+20, y, y/2+70, y+1), color.White)
	}
	for name, edited := range map[string]image.Image{"rotated": imaging.Rotate270(picture), "transposed": imaging.Transpose(picture)} {
		if !isCopy(t, picture, edited) {
			t.Errorf("IsCopy = false for the %s picture, expected true", name)
		}
	}
}

func TestDifferentPictureIsNotACopy(t *testing.T) {
	blank := imaging.New(100, 100, color.White)
	for name, pair := range map[string][2]image.Image{
		"another scene":            {phototest.DrawScene(1), phototest.DrawScene(2)},
		"another color of a shape": {phototest.DrawObject(color.NRGBA{R: 200, A: 255}), phototest.DrawObject(color.NRGBA{B: 200, A: 255})},
		"two blank pictures":       {blank, blank},
		"one pixel":                {phototest.DrawScene(1), imaging.New(1, 1, color.Black)},
		"one row":                  {imaging.New(900, 1, color.Black), imaging.New(1, 900, color.Black)},
	} {
		t.Run(name, func(t *testing.T) {
			if isCopy(t, pair[0], pair[1]) {
				t.Error("IsCopy = true, expected false")
			}
		})
	}
}

func TestCompareRejectsATruncatedSignature(t *testing.T) {
	hash, signature, _ := imagematch.Describe(phototest.DrawScene(1))
	if _, err := imagematch.NewQuery(phototest.DrawScene(1)).Compare(hash, signature[:100]); err == nil {
		t.Error("error = nil, expected an error")
	}
}

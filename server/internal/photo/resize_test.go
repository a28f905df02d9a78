package photo_test

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"
	"testing"

	"github.com/disintegration/imaging"

	"querent/internal/photo"
	"querent/internal/photo/phototest"
)

func TestResizeMatchesTheLibraryWithinRounding(t *testing.T) {
	scene := phototest.DrawScene(1)
	decoded, err := jpeg.Decode(bytes.NewReader(phototest.EncodeJPEG(t, scene)))
	if err != nil {
		t.Fatal(err)
	}
	for name, source := range map[string]image.Image{"JPEG": decoded, "subimage": scene.SubImage(image.Rect(30, 20, 131, 97))} {
		for _, size := range []image.Point{{1, 1}, {47, 33}, {101, 77}, {150, 9}} {
			t.Run(fmt.Sprint(name, " to ", size), func(t *testing.T) {
				actual, expected := photo.Resize(source, size.X, size.Y), imaging.Resize(source, size.X, size.Y, imaging.Linear)
				for index, value := range expected.Pix {
					if max(value, actual.Pix[index])-min(value, actual.Pix[index]) > 1 {
						t.Fatalf("value %d = %d, expected %d", index, actual.Pix[index], value)
					}
				}
			})
		}
	}
}

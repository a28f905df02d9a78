// Package phototest draws images for tests.
package phototest

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/png"
	"math/rand/v2"
	"testing"

	"github.com/disintegration/imaging"

	"querent/internal/photo"
)

// DrawScene returns a 320x240 image of random rectangles. Equal seeds give equal images.
func DrawScene(seed uint64) *image.NRGBA {
	random := rand.New(rand.NewPCG(seed, 0))
	pickColor := func() color.Color {
		return color.NRGBA{R: uint8(random.Uint32()), G: uint8(random.Uint32()), B: uint8(random.Uint32()), A: 255}
	}
	scene := imaging.New(320, 240, pickColor())
	for range 40 {
		x, y := random.IntN(320)-20, random.IntN(240)-20
		FillRectangle(scene, image.Rect(x, y, x+20+random.IntN(90), y+20+random.IntN(70)), pickColor())
	}
	return scene
}

// DrawObject returns a 320x240 image of an L-shaped object on a white background.
func DrawObject(objectColor color.Color) *image.NRGBA {
	canvas := imaging.New(320, 240, color.White)
	FillRectangle(canvas, image.Rect(50, 60, 140, 180), objectColor)
	FillRectangle(canvas, image.Rect(140, 120, 270, 180), objectColor)
	return canvas
}

// FillRectangle paints area of canvas.
func FillRectangle(canvas *image.NRGBA, area image.Rectangle, fill color.Color) {
	draw.Draw(canvas, area, image.NewUniform(fill), image.Point{}, draw.Src)
}

// EncodeJPEG returns source as a JPEG file.
func EncodeJPEG(t testing.TB, source *image.NRGBA) []byte {
	t.Helper()
	data, err := photo.EncodeJPEG(source)
	if err != nil {
		t.Fatal(err)
	}
	return data
}

// EncodePNG returns source as a PNG file.
func EncodePNG(t testing.TB, source image.Image) []byte {
	t.Helper()
	var output bytes.Buffer
	if err := png.Encode(&output, source); err != nil {
		t.Fatal(err)
	}
	return output.Bytes()
}

package formula_test

import (
	"image"
	"slices"
	"testing"

	"querent/internal/ocr/formula"
)

func fillRectangle(bounds image.Rectangle) (shape formula.Shape) {
	for y := bounds.Min.Y; y < bounds.Max.Y; y++ {
		for x := bounds.Min.X; x < bounds.Max.X; x++ {
			shape = append(shape, image.Pt(x, y))
		}
	}
	return shape
}

// FuzzRead reads each four bytes as a rectangle, which is also a word for Tesseract when it is wide.
func FuzzRead(f *testing.F) {
	f.Add([]byte{10, 10, 4, 30, 20, 24, 20, 2, 45, 10, 4, 30, 52, 36, 4, 4})
	f.Add([]byte{20, 10, 4, 30, 10, 46, 26, 2, 20, 54, 4, 30, 50, 30, 38, 30})
	f.Fuzz(func(t *testing.T, data []byte) {
		const maxShapeCount, maxSide = 12, 40
		page := formula.Page{LineHeight: 40, TextLines: [][]formula.Word{nil}}
		for values := range slices.Chunk(data[:4*min(len(data)/4, maxShapeCount)], 4) {
			bounds := image.Rect(0, 0, 1+int(values[2])%maxSide, 1+int(values[3])%maxSide).Add(image.Pt(int(values[0]), int(values[1])))
			page.Shapes = append(page.Shapes, fillRectangle(bounds))
			if bounds.Dx() > 30 {
				page.TextLines[0] = append(page.TextLines[0], formula.Word{Text: "Solve", Bounds: bounds, Confidence: 0.8})
			}
		}

		if reading, _ := formula.Read(page); len(page.Shapes) == 0 && reading.Text != "" {
			t.Errorf("text = %q for a blank page", reading.Text)
		}
	})
}

package ocr

import (
	"image"
	"image/color"
)

// measureColors returns the mean colors of the darkest and of the blank pixels of the crop.
func (r reading) measureColors(picture *image.NRGBA) (text, background color.NRGBA) {
	const maxInkValue, minBlankValue = 60, 235
	var ink, blank colorMean
	size := r.crop.image.Rect.Size()
	halfWidth, halfHeight := int(r.box.Width*r.crop.zoom/2), cropLineHeight/2
	for y := -halfHeight; y < halfHeight; y += 2 {
		for x := -halfWidth; x < halfWidth; x += 2 {
			pictureX, pictureY := r.box.toPicture((float64(x)+0.5)/r.crop.zoom, (float64(y)+0.5)/r.crop.zoom)
			position := image.Pt(int(pictureX), int(pictureY)).Add(picture.Rect.Min)
			switch value := r.crop.image.GrayAt(size.X/2+x, size.Y/2+y).Y; {
			case !position.In(picture.Rect):
			case value <= maxInkValue:
				ink.add(picture.NRGBAAt(position.X, position.Y))
			case value >= minBlankValue:
				blank.add(picture.NRGBAAt(position.X, position.Y))
			}
		}
	}
	return ink.toColor(), blank.toColor()
}

type colorMean struct{ red, green, blue, count int }

func (m *colorMean) add(pixel color.NRGBA) {
	m.red, m.green, m.blue, m.count = m.red+int(pixel.R), m.green+int(pixel.G), m.blue+int(pixel.B), m.count+1
}

func (m *colorMean) toColor() color.NRGBA {
	count := max(1, m.count)
	return color.NRGBA{R: uint8(m.red / count), G: uint8(m.green / count), B: uint8(m.blue / count), A: 255}
}

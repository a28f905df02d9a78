package ocr

import (
	"image"
	"image/color"
	"image/draw"
)

// Margins are in line heights. They take in the accents and punctuation that a chain omits.
const (
	cropLineHeight = 32
	cropMarginX    = 0.4
	cropMarginY    = 0.2
	cropBorder     = 10 // White pixels around the margins.

)

// crop is the picture of a candidate that Tesseract reads: upright, dark on white.
type crop struct {
	image *image.Gray
	zoom  float64
}

func (c *candidate) renderCrop(levels pyramid) {
	c.crop.zoom = cropLineHeight / c.box.Height
	padded := c.box
	padded.Width, padded.Height = c.box.Width+2*cropMarginX*c.box.Height, c.box.Height*(1+2*cropMarginY)
	content := levels.extract(padded, c.crop.zoom)
	if c.polarity == lightInk {
		invertImage(content)
	}
	stretchContrast(content)
	eraseIntrusions(content)
	c.crop.image = image.NewGray(content.Rect.Inset(-cropBorder).Add(image.Pt(cropBorder, cropBorder)))
	draw.Draw(c.crop.image, c.crop.image.Rect, image.White, image.Point{}, draw.Src)
	draw.Draw(c.crop.image, c.crop.image.Rect.Inset(cropBorder), content, image.Point{}, draw.Src)
}

// getLineArea returns the part of content inside the margins.
func getLineArea(content *image.Gray) image.Rectangle {
	height := float64(cropLineHeight)
	margin := image.Pt(int(cropMarginX*height), int(cropMarginY*height))
	return image.Rectangle{Min: margin, Max: content.Rect.Max.Sub(margin)}
}

// stretchContrast makes ink black and background white, following the lighting along the line.
func stretchContrast(content *image.Gray) {
	const step = cropLineHeight
	area := getLineArea(content)
	measureTones := func(window image.Rectangle) tones {
		var pixels []uint8
		for y := window.Min.Y; y < window.Max.Y; y++ {
			pixels = append(pixels, content.Pix[content.PixOffset(window.Min.X, y):content.PixOffset(window.Max.X, y)]...)
		}
		return splitTones(pixels)
	}
	overall := measureTones(area)
	knots := make([]tones, content.Rect.Dx()/step+2)
	for index := range knots {
		center := max(area.Min.X+step/2, min(area.Max.X-step/2, index*step))
		knots[index] = measureTones(area.Intersect(image.Rect(center-step, area.Min.Y, center+step, area.Max.Y)))
		if knots[index].light-knots[index].dark < (overall.light-overall.dark)/3 {
			knots[index] = overall // The window is a gap between words.
		}
	}
	for index, value := range content.Pix {
		x := index % content.Stride
		before, after, weight := knots[x/step], knots[x/step+1], float64(x%step)/step
		dark, light := before.dark+(after.dark-before.dark)*weight, before.light+(after.light-before.light)*weight
		black, white := dark-0.2*(light-dark), light-0.05*(light-dark)
		content.Pix[index] = uint8(max(0, min(255, 255*(float64(value)-black)/max(1, white-black))))
	}
}

// eraseIntrusions whitens the parts of frames and adjacent lines that reach into the margins.
func eraseIntrusions(gray *image.Gray) {
	const inkThreshold = 170
	core := getLineArea(gray).Inset(3)
	for _, ink := range findDarkComponents(gray, inkThreshold, 1) {
		if !ink.bounds.In(gray.Rect.Inset(1)) && !ink.bounds.Overlaps(core) {
			draw.Draw(gray, ink.bounds.Inset(-1), image.White, image.Point{}, draw.Src)
		}
	}
}

// measureColors returns the mean colors of the darkest and of the blank pixels of the crop.
func (c candidate) measureColors(picture *image.NRGBA) (text, background color.NRGBA) {
	const maxInkValue, minBlankValue = 60, 235
	var ink, blank colorMean
	size := c.crop.image.Rect.Size()
	halfWidth, halfHeight := int(c.box.Width*c.crop.zoom/2), cropLineHeight/2
	for y := -halfHeight; y < halfHeight; y += 2 {
		for x := -halfWidth; x < halfWidth; x += 2 {
			pictureX, pictureY := c.box.toPicture((float64(x)+0.5)/c.crop.zoom, (float64(y)+0.5)/c.crop.zoom)
			position := image.Pt(int(pictureX), int(pictureY)).Add(picture.Rect.Min)
			switch value := c.crop.image.GrayAt(size.X/2+x, size.Y/2+y).Y; {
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

package ocr

import (
	"image"
	"image/draw"
)

// Margins are in line heights. They take in the accents and punctuation that a chain omits.
const (
	cropLineHeight = 32
	cropMarginX    = 0.4
	cropMarginY    = 0.2
	cropBorder     = 10 // White pixels around the margins.
)

// crop is a picture of a candidate for Tesseract: upright, centered and dark on white.
type crop struct {
	image *image.Gray
	// zoom is the number of crop pixels per pixel of the photo, along the line.
	zoom float64
}

// extractDarkOnLight returns the content of box in the channel of c, inverted if c is light text.
func (c candidate) extractDarkOnLight(box Box, zoom float64) *image.Gray {
	content := c.levels.extract(box, zoom)
	if c.polarity == lightInk {
		invertImage(content)
	}
	return content
}

func (c candidate) renderCrop(flattensLighting bool) crop {
	zoom := cropLineHeight / c.box.Height
	padded := c.box
	padded.Width, padded.Height = c.box.Width+2*cropMarginX*c.box.Height, c.box.Height*(1+2*cropMarginY)
	content := c.extractDarkOnLight(padded, zoom)
	if flattensLighting {
		flattenLighting(content, cropLineHeight)
	}
	stretchContrast(content)
	eraseIntrusions(content)
	border := image.Pt(cropBorder, cropBorder)
	framed := image.NewGray(image.Rectangle{Max: content.Rect.Max.Add(border.Mul(2))})
	draw.Draw(framed, framed.Rect, image.White, image.Point{}, draw.Src)
	draw.Draw(framed, content.Rect.Add(border), content, image.Point{}, draw.Src)
	return crop{framed, zoom}
}

// toLineOffset converts a column of c to the coordinates of word.
func (c crop) toLineOffset(x float64) float64 { return (x - float64(c.image.Rect.Dx())/2) / c.zoom }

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

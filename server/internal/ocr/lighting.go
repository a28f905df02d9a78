package ocr

import (
	"image"
	"slices"
)

// flattenLighting divides each pixel of dark text by the brightness of the background around it,
// which removes shadows. The background is a morphological closing, which fills in the strokes and
// keeps the edge of a shadow in place.
func flattenLighting(gray *image.Gray, lineHeight int) {
	const maxRadius = 4
	const minDivisor = 96 // Limits the gain, and with it the noise, in dark areas.
	background, reduction, radius := gray, 1.0, lineHeight*3/10
	for radius > maxRadius && min(background.Rect.Dx(), background.Rect.Dy()) >= 2 {
		background, reduction, radius = halveImage(background), 2*reduction, radius/2
	}
	background = dilateImage(background, radius)
	invertImage(background)
	background = dilateImage(background, radius)
	invertImage(background)
	for y := range gray.Rect.Dy() {
		for x, value := range gray.Pix[y*gray.Stride : (y+1)*gray.Stride] {
			brightness := interpolatePixel(background, (float64(x)+0.5)/reduction, (float64(y)+0.5)/reduction)
			gray.Pix[y*gray.Stride+x] = uint8(255 - 255*max(0, int(brightness)-int(value))/max(minDivisor, int(brightness)))
		}
	}
}

// dilateImage returns, for each pixel, the brightest value in the square of radius around it.
func dilateImage(source *image.Gray, radius int) *image.Gray {
	width, height := source.Rect.Dx(), source.Rect.Dy()
	dilated, columnMaxima := image.NewGray(source.Rect), make([]uint8, width)
	for y := range height {
		clear(columnMaxima)
		for row := max(0, y-radius); row < min(height, y+radius+1); row++ {
			for x, value := range source.Pix[row*width : (row+1)*width] {
				columnMaxima[x] = max(columnMaxima[x], value)
			}
		}
		for x := range width {
			dilated.Pix[y*width+x] = slices.Max(columnMaxima[max(0, x-radius):min(width, x+radius+1)])
		}
	}
	return dilated
}

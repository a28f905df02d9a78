package ocrtest

import (
	"image"
	"image/color"
	"math"
	"math/rand/v2"

	"github.com/disintegration/imaging"
)

// Photograph returns page as a phone held at an angle sees it: in perspective, partly in shadow, on
// tinted paper with a grain, slightly out of focus and with sensor noise. seed selects the variation.
func Photograph(page *image.NRGBA, seed uint64) *image.NRGBA {
	const maxForeshortening, grainSize, grainDeviation = 0.25, 5, 7
	random := rand.New(rand.NewPCG(seed, 1))
	size := page.Rect.Size()
	halfWidth, halfHeight := float64(size.X)/2, float64(size.Y)/2
	radius := max(halfWidth, halfHeight)
	depthX, depthY := maxForeshortening*(random.Float64()-0.5)/radius, maxForeshortening*(2*random.Float64()-1)/radius
	shadow := newShadow(random)
	grain := addNoise(imaging.New(size.X/grainSize+1, size.Y/grainSize+1, color.Gray{Y: 225}), grainDeviation)
	picture := imaging.Resize(grain, size.X, size.Y, imaging.Linear)
	paperTint := [3]float64{1, 0.97, 0.88}
	for y := range size.Y {
		for x := range size.X {
			offsetX, offsetY := float64(x)-halfWidth, float64(y)-halfHeight
			depth := 1 + depthX*offsetX + depthY*offsetY
			reflectance := 0.18 + 0.82*sampleBrightness(page, halfWidth+offsetX/depth, halfHeight+offsetY/depth)
			light := reflectance * shadow.getBrightness(offsetX/radius, offsetY/radius)
			pixel := picture.Pix[picture.PixOffset(x, y):]
			for channel, tint := range paperTint {
				pixel[channel] = uint8(float64(pixel[channel]) * tint * light)
			}
		}
	}
	return addNoise(imaging.Blur(picture, 0.5+0.5*random.Float64()), 4)
}

// shadow darkens one side of a line. Coordinates are from -1 to 1.
type shadow struct{ normalX, normalY, offset, softness, strength float64 }

func newShadow(random *rand.Rand) shadow {
	sine, cosine := math.Sincos(2 * math.Pi * random.Float64())
	return shadow{cosine, sine, 0.6 * (random.Float64() - 0.5), 0.03 + 0.2*random.Float64(), 0.2 + 0.35*random.Float64()}
}

func (s shadow) getBrightness(x, y float64) float64 {
	return 1 - s.strength*(1+math.Tanh((x*s.normalX+y*s.normalY-s.offset)/s.softness))/2
}

// sampleBrightness returns the green channel from 0 to 1, interpolated bilinearly.
func sampleBrightness(page *image.NRGBA, x, y float64) float64 {
	getPixel := func(x, y float64) float64 {
		return float64(page.NRGBAAt(max(0, min(page.Rect.Dx()-1, int(x))), max(0, min(page.Rect.Dy()-1, int(y)))).G) / 255
	}
	weightX, weightY := x-math.Floor(x), y-math.Floor(y)
	return (getPixel(x, y)*(1-weightX)+getPixel(x+1, y)*weightX)*(1-weightY) + (getPixel(x, y+1)*(1-weightX)+getPixel(x+1, y+1)*weightX)*weightY
}

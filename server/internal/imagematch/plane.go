package imagematch

import (
	"image"

	"github.com/tphakala/simd/f32"
)

// plane is one channel of an image. Its filters treat the rows as one vector, so the pixels next
// to the left and right borders mix with the opposite border; callers keep a margin.
type plane struct {
	width, height int
	values        []float32
}

func newPlane(width, height int) plane {
	return plane{width, height, make([]float32, width*height)}
}

// mixChannels returns the weighted sum of the red, green and blue channels of picture.
func mixChannels(picture *image.NRGBA, red, green, blue float32) plane {
	result := newPlane(picture.Rect.Dx(), picture.Rect.Dy())
	for index := range result.values {
		pixel := picture.Pix[4*index:]
		result.values[index] = red*float32(pixel[0]) + green*float32(pixel[1]) + blue*float32(pixel[2])
	}
	return result
}

func extractLuma(picture *image.NRGBA) plane {
	return mixChannels(picture, 0.299, 0.587, 0.114)
}

// blur applies a binomial filter with a standard deviation of 1 pixel.
func (p plane) blur() plane {
	return p.blurAlong(1).blurAlong(p.width)
}

func (p plane) blurAlong(stride int) plane {
	result := newPlane(p.width, p.height)
	copy(result.values, p.values)
	if len(p.values) <= 4*stride {
		return result
	}
	interior := result.values[2*stride : len(p.values)-2*stride]
	clear(interior)
	for tap, weight := range []float32{1, 4, 6, 4, 1} {
		f32.AddScaled(interior, weight/16, p.values[tap*stride:])
	}
	return result
}

// differentiate returns the central difference between values that are stride apart.
func (p plane) differentiate(stride int) plane {
	result := newPlane(p.width, p.height)
	f32.Sub(result.values[stride:], p.values[2*stride:], p.values)
	return result
}

func (p plane) multiply(other plane) plane {
	result := newPlane(p.width, p.height)
	f32.Mul(result.values, p.values, other.values)
	return result
}

// interpolate returns the bilinear sample at x, y, where pixel centers have integer coordinates.
func (p plane) interpolate(x, y float64) float32 {
	left, top := min(int(x), p.width-2), min(int(y), p.height-2)
	across, down := float32(x-float64(left)), float32(y-float64(top))
	upper, lower := p.values[top*p.width+left:], p.values[(top+1)*p.width+left:]
	return (upper[0]+(upper[1]-upper[0])*across)*(1-down) + (lower[0]+(lower[1]-lower[0])*across)*down
}

// shrink divides both dimensions by factor, which is between 1 and 2.
func (p plane) shrink(factor float64) plane {
	result := newPlane(int(float64(p.width)/factor), int(float64(p.height)/factor))
	for y := range result.height {
		for x := range result.width {
			result.values[y*result.width+x] = p.interpolate((float64(x)+0.5)*factor-0.5, (float64(y)+0.5)*factor-0.5)
		}
	}
	return result
}

package ocr

import (
	"image"
	"math"
)

// minPyramidEdge is the long edge below which no smaller pyramid level is built.
const minPyramidEdge = 160

// pyramid holds one channel of a photo. Level n is reduced by a factor of 2^n.
type pyramid []*image.Gray

// channel is a weighted sum of red, green and blue. The weights are in 256ths.
type channel struct{ red, green, blue, offset int }

var (
	luminance = channel{red: 77, green: 150, blue: 29}
	// hueChannels show text that is about as bright as its background: red against green, and blue
	// against yellow.
	hueChannels = []channel{{red: 200, green: -200, offset: 128}, {red: -90, green: -90, blue: 180, offset: 128}}
)

func toGray(picture *image.NRGBA, weights channel) *image.Gray {
	gray := image.NewGray(image.Rectangle{Max: picture.Rect.Size()})
	for y := range gray.Rect.Dy() {
		source, target := picture.Pix[y*picture.Stride:], gray.Pix[y*gray.Stride:(y+1)*gray.Stride]
		for x := range target {
			sum := weights.red*int(source[4*x]) + weights.green*int(source[4*x+1]) + weights.blue*int(source[4*x+2])
			target[x] = uint8(max(0, min(255, weights.offset+sum>>8)))
		}
	}
	return gray
}

func buildPyramid(picture *image.NRGBA, weights channel) pyramid {
	gray := toGray(picture, weights)
	levels := pyramid{gray}
	for size := gray.Rect.Size(); max(size.X, size.Y) >= minPyramidEdge && min(size.X, size.Y) >= 2; size = gray.Rect.Size() {
		gray = halveImage(gray)
		levels = append(levels, gray)
	}
	return levels
}

func halveImage(source *image.Gray) *image.Gray {
	half := image.NewGray(image.Rectangle{Max: source.Rect.Size().Div(2)})
	for y := range half.Rect.Dy() {
		upper, lower := source.Pix[2*y*source.Stride:], source.Pix[(2*y+1)*source.Stride:]
		for x := range half.Stride {
			half.Pix[y*half.Stride+x] = uint8((int(upper[2*x]) + int(upper[2*x+1]) + int(lower[2*x]) + int(lower[2*x+1]) + 2) / 4)
		}
	}
	return half
}

// extract returns the content of box, upright and multiplied in size by zoom.
func (p pyramid) extract(box Box, zoom float64) *image.Gray {
	level := max(0, min(len(p)-1, int(math.Log2(1/zoom))))
	source, reduction := p[level], float64(int(1)<<level)
	crop := image.NewGray(image.Rect(0, 0, max(1, int(box.Width*zoom)), max(1, int(box.Height*zoom))))
	sine, cosine := math.Sincos(box.Angle)
	for y := range crop.Rect.Dy() {
		startX, startY := box.toPicture(0.5/zoom-box.Width/2, (float64(y)+0.5)/zoom-box.Height/2)
		for x := range crop.Stride {
			distance := float64(x) / zoom
			crop.Pix[y*crop.Stride+x] = interpolatePixel(source, (startX+distance*cosine)/reduction, (startY+distance*sine)/reduction)
		}
	}
	return crop
}

// interpolatePixel samples source bilinearly. Positions outside it take the nearest pixel.
func interpolatePixel(source *image.Gray, x, y float64) uint8 {
	lastX, lastY := source.Rect.Dx()-1, source.Rect.Dy()-1
	x, y = max(0, min(float64(lastX), x-0.5)), max(0, min(float64(lastY), y-0.5))
	left, top := int(x), int(y)
	right, weightX, weightY := min(left+1, lastX), x-float64(left), y-float64(top)
	upper, lower := source.Pix[top*source.Stride:], source.Pix[min(top+1, lastY)*source.Stride:]
	return uint8((float64(upper[left])*(1-weightX)+float64(upper[right])*weightX)*(1-weightY) +
		(float64(lower[left])*(1-weightX)+float64(lower[right])*weightX)*weightY + 0.5)
}

// tones is Otsu's split of an image into a dark and a light class.
type tones struct {
	dark, light float64
	darkShare   float64
	// separability is the share of the variance that the split explains.
	separability float64
}

func splitTones(pixels []uint8) tones {
	var histogram [256]float64
	for _, value := range pixels {
		histogram[value]++
	}
	count, sum, squareSum := float64(len(pixels)), 0.0, 0.0
	for value, frequency := range histogram {
		sum += float64(value) * frequency
		squareSum += float64(value*value) * frequency
	}
	variance := squareSum/count - sum*sum/count/count
	var best tones
	darkCount, darkSum := 0.0, 0.0
	for value, frequency := range histogram {
		darkCount, darkSum = darkCount+frequency, darkSum+float64(value)*frequency
		if darkCount == 0 || darkCount == count {
			continue
		}
		dark, light, share := darkSum/darkCount, (sum-darkSum)/(count-darkCount), darkCount/count
		if separability := share * (1 - share) * (light - dark) * (light - dark) / variance; separability > best.separability {
			best = tones{dark: dark, light: light, darkShare: share, separability: separability}
		}
	}
	return best
}

func invertImage(gray *image.Gray) {
	for index, value := range gray.Pix {
		gray.Pix[index] = 255 - value
	}
}

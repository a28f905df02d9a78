package ocr

import (
	"context"
	"image"
	"math"

	"github.com/disintegration/imaging"
)

// minRotatedEvidence is the number of confidently read characters from which a rotation is accepted.
const minRotatedEvidence = 6

// rotations turn a photo counterclockwise by angle.
var rotations = []struct {
	rotate func(image.Image) *image.NRGBA
	angle  float64
}{{imaging.Rotate90, math.Pi / 2}, {imaging.Rotate270, -math.Pi / 2}, {imaging.Rotate180, math.Pi}}

// recognizeRotated returns the lines of picture if it is sideways or upside down, and else upright.
// A phone that is held flat over a page cannot tell its orientation.
func (r *Recognizer) recognizeRotated(ctx context.Context, picture *image.NRGBA, upright []Line, options Options) ([]Line, error) {
	for _, rotation := range rotations {
		rotated := rotation.rotate(picture)
		// The strict pass is cheap, because it starts Tesseract only for clean lines.
		sample, err := r.recognizeUpright(ctx, rotated, Options{Language: options.Language, IsIncidental: true})
		if err != nil {
			return nil, err
		}
		if measureEvidence(sample) < minRotatedEvidence {
			continue
		}
		lines, err := r.recognizeUpright(ctx, rotated, options)
		frame := Box{CenterX: float64(picture.Rect.Dx()) / 2, CenterY: float64(picture.Rect.Dy()) / 2, Angle: rotation.angle}
		for index := range lines {
			box := &lines[index].Box
			box.CenterX, box.CenterY = frame.toPicture(box.CenterX-float64(rotated.Rect.Dx())/2, box.CenterY-float64(rotated.Rect.Dy())/2)
			box.Angle += rotation.angle
		}
		return lines, err
	}
	return upright, nil
}

// measureEvidence counts the letters and digits of the confidently read lines.
func measureEvidence(lines []Line) (count int) {
	for _, line := range lines {
		if length := countAlphanumerics(line.Text); line.Confidence >= minIncidentalConfidence && length >= 3 {
			count += length
		}
	}
	return count
}

package lens

import (
	"image"

	"querent/internal/apperror"
	"querent/internal/photo"
)

var effects = map[string]func(*image.NRGBA) *image.NRGBA{
	"enhance":         photo.Enhance,
	"black_and_white": photo.ConvertToBlackAndWhite,
	"sketch":          photo.Sketch,
}

// TransformPhoto applies the effect with effectName to file and returns a JPEG file.
func TransformPhoto(file []byte, effectName string) ([]byte, error) {
	applyEffect, isKnown := effects[effectName]
	if !isKnown {
		return nil, apperror.NewInvalidField("effect", "%q is not supported", effectName)
	}
	picture, err := Request{Image: file}.decodePhoto(photo.MaxEdge)
	if err != nil {
		return nil, err
	}
	return photo.EncodeJPEG(applyEffect(picture))
}

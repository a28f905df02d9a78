package httpapi

import (
	"context"
	"fmt"
	"image/color"
	"math"

	"querent/internal/lens"
)

// ListTranslationLanguages implements GET /translation-languages.
func (s *Server) ListTranslationLanguages(_ context.Context, _ ListTranslationLanguagesRequestObject) (ListTranslationLanguagesResponseObject, error) {
	support, err := s.Lens.Translator.GetSupport()
	if err != nil {
		return nil, err
	}
	response := ListTranslationLanguages200JSONResponse{Languages: support.Languages}
	for _, pair := range support.Pairs {
		response.Pairs = append(response.Pairs, TranslationPair{Source: pair.Source, Target: pair.Target, IsPhrasesOnly: pair.IsPhrasesOnly})
	}
	return response, nil
}

func addTranslationResult(response *LensResult, result *lens.TranslationResult) {
	if result == nil {
		return
	}
	translation := Translation{
		Status: TranslationStatus(result.Status), SourceLanguage: result.Source, TargetLanguage: result.Target, Blocks: []TextBlock{},
	}
	width, height := float64(result.PhotoSize.X), float64(result.PhotoSize.Y)
	if height > 0 {
		translation.PhotoAspectRatio = float32(width / height)
	}
	for _, block := range result.Blocks {
		converted := TextBlock{Text: block.Text, TranslatedText: block.Translation.Text, IsMissing: block.Translation.IsMissing}
		if height > 0 {
			converted.Placement = TextPlacement{
				CenterX: float32(block.Box.CenterX / width), CenterY: float32(block.Box.CenterY / height),
				Width: float32(block.Box.Width / width), Height: float32(block.Box.Height / height),
				Degrees: float32(block.Box.Angle * 180 / math.Pi), LineCount: block.LineCount,
				TextColor: formatColor(block.TextColor), BackgroundColor: formatColor(block.BackgroundColor),
			}
		}
		translation.Blocks = append(translation.Blocks, converted)
	}
	response.Translation, response.TranslatedText = translation, result.Text
}

func formatColor(value color.NRGBA) string {
	return fmt.Sprintf("#%02X%02X%02X", value.R, value.G, value.B)
}

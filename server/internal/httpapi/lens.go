package httpapi

import (
	"context"

	"github.com/google/uuid"

	"querent/internal/lens"
)

// AnalyzePhoto implements POST /lens.
func (s *Server) AnalyzePhoto(ctx context.Context, request AnalyzePhotoRequestObject) (AnalyzePhotoResponseObject, error) {
	form, err := readMultipartForm(request.Body)
	if err != nil {
		return nil, err
	}
	mode := lens.Mode(form.getText("mode"))
	// The other modes each have a feature flag of the same name.
	if mode != lens.ModeSearch && mode != lens.ModeShop {
		if err := s.Features.Require(ctx, string(mode), form.getText("region"), form.getText("language")); err != nil {
			return nil, err
		}
	}
	result, err := s.Lens.Analyze(ctx, lens.Request{
		Mode:               mode,
		Image:              form["image"],
		Text:               form.getText("text"),
		AddedWords:         form.getText("addedWords"),
		Language:           form.getText("language"),
		TargetLanguage:     form.getText("targetLanguage"),
		SourceLanguage:     form.getText("sourceLanguage"),
		SourceLanguageHint: form.getText("sourceLanguageHint"),
	})
	if err != nil {
		return nil, err
	}
	response := LensResult{CaptureID: uuid.NewString(), Matches: []ResultItem{}, RecognizedText: result.RecognizedText}
	addVisualResult(&response, result.Visual)
	addTranslationResult(&response, result.Translation)
	addHomeworkResult(&response, result.Homework)
	return AnalyzePhoto200JSONResponse(response), nil
}

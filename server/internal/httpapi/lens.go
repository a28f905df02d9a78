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
	result, err := s.Lens.Analyze(ctx, lens.Request{
		Mode:           lens.Mode(form.getText("mode")),
		Image:          form["image"],
		Text:           form.getText("text"),
		AddedWords:     form.getText("addedWords"),
		Language:       form.getText("language"),
		TargetLanguage: form.getText("targetLanguage"),
		SourceLanguage: form.getText("sourceLanguage"),
	})
	if err != nil {
		return nil, err
	}
	response := LensResult{CaptureID: uuid.NewString(), Labels: []string{}, Matches: []ResultItem{}, RecognizedText: result.RecognizedText}
	return AnalyzePhoto200JSONResponse(response), nil
}

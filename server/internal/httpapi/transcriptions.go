package httpapi

import "context"

// TranscribeAudio implements POST /transcriptions.
func (s *Server) TranscribeAudio(ctx context.Context, request TranscribeAudioRequestObject) (TranscribeAudioResponseObject, error) {
	form, err := readMultipartForm(request.Body)
	if err != nil {
		return nil, err
	}
	text, err := s.Speech.Transcribe(ctx, form["audio"], form.getText("language"))
	if err != nil {
		return nil, err
	}
	return TranscribeAudio200JSONResponse{Text: text}, nil
}

package httpapi

import (
	"context"

	"querent/internal/imagestore"
)

// IdentifySong implements POST /song.
func (s *Server) IdentifySong(ctx context.Context, request IdentifySongRequestObject) (IdentifySongResponseObject, error) {
	form, err := readMultipartForm(request.Body)
	if err != nil {
		return nil, err
	}
	sourceType, identify := SongSourceType(form.getText("sourceType")), s.Songs.IdentifyHum
	if sourceType == SongSourceTypeNearby {
		identify = s.Songs.IdentifyNearby
	}
	matches, err := identify(ctx, form["audio"])
	if err != nil {
		return nil, err
	}
	response := IdentifySong200JSONResponse{Matches: []SongMatch{}}
	for _, match := range matches {
		response.Matches = append(response.Matches, SongMatch{
			ID: match.ID.String(), Title: match.Title, Artist: match.Artist, CoverURL: imagestore.FormatPath(match.CoverID),
			Confidence: match.Confidence, SourceType: sourceType,
		})
	}
	return response, nil
}

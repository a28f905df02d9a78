package httpapi

import (
	"context"

	"querent/internal/lens"
	"querent/internal/photo"
)

// TransformPhoto implements POST /lens/transforms.
func (s *Server) TransformPhoto(_ context.Context, request TransformPhotoRequestObject) (TransformPhotoResponseObject, error) {
	form, err := readMultipartForm(request.Body)
	if err != nil {
		return nil, err
	}
	transformed, err := lens.TransformPhoto(form["image"], form.getText("effect"))
	if err != nil {
		return nil, err
	}
	return TransformPhoto200JSONResponse{ImageBase64: transformed}, nil
}

// expandQueryWithPhoto returns query with the subject of the request's photo, if it has one.
func (s *Server) expandQueryWithPhoto(ctx context.Context, request *SearchRequest, query string) (string, error) {
	if request.ImageBase64 == "" {
		return query, nil
	}
	file, err := photo.DecodeBase64(request.ImageBase64)
	if err != nil {
		return "", err
	}
	return s.Lens.ExpandQuery(ctx, query, file, request.Language)
}

func addVisualResult(response *LensResult, result lens.VisualResult) {
	response.Labels, response.IsConfident, response.IsTask = lens.ListNames(result.Predictions), result.IsConfident, result.IsTask
	for _, prediction := range result.Predictions {
		response.Predictions = append(response.Predictions, LensPrediction{Name: prediction.Name, ScientificName: prediction.ScientificName, Confidence: prediction.Confidence})
	}
	for _, found := range result.Barcodes {
		response.Barcodes = append(response.Barcodes, Barcode{Kind: BarcodeKind(found.Kind), Text: found.Text})
	}
	for _, match := range result.Matches {
		item := toResultItem(match.Result)
		item.MatchType = MatchType(match.Type)
		if offer := match.Offer; offer != nil {
			item.Offer = Offer{Price: offer.Price, Currency: offer.Currency, Availability: OfferAvailability(offer.Availability), IsBarcodeMatch: match.IsBarcodeMatch}
		}
		response.Matches = append(response.Matches, item)
	}
	if result.Web != nil {
		response.WebQuery, response.Links, response.Overview = result.WebQuery, toResultItems(result.Web.Results), toOverview(result.Web.Overview)
	}
}

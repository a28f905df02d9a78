package lens

import (
	"context"
	"image"
	"strings"

	"golang.org/x/sync/errgroup"

	"querent/internal/barcode"
	"querent/internal/imageindex"
	"querent/internal/imagematch"
	"querent/internal/photo"
	"querent/internal/search"
	"querent/internal/vision"
)

const (
	// barcodeEdge is the long edge at which a barcode that fills a quarter of the photo is readable.
	barcodeEdge = 1280
	// prominentTextEdge is the long edge at which titles and signs are legible, and small print is not.
	prominentTextEdge = 640
)

// VisualResult is the result of the Search, Shop and Identify modes.
type VisualResult struct {
	Predictions []vision.Prediction
	// IsConfident is true when the first prediction may be presented as the subject.
	IsConfident bool
	Barcodes    []barcode.Barcode
	Matches     []Match
	// IsTask is true when the added words ask something, so that Web is the main result.
	IsTask bool
	// WebQuery is the query of Web. Both are empty when the web was not searched.
	WebQuery string
	Web      *search.Response
}

// observation is what a photo shows, before the index is consulted.
type observation struct {
	appearance  imageindex.Appearance
	embedding   []float32
	predictions []vision.Prediction
	barcodes    []barcode.Barcode
}

func (s *Service) searchVisually(ctx context.Context, request Request) (Result, error) {
	picture, err := request.decodePhoto(barcodeEdge)
	if err != nil {
		return Result{}, err
	}
	var observed observation
	var text string
	var group errgroup.Group
	group.Go(func() (err error) {
		observed, err = s.observePhoto(picture, request.Mode != ModeIdentify)
		return err
	})
	if request.Mode == ModeSearch {
		group.Go(func() (err error) {
			text, err = s.readIncidentalText(ctx, photo.Fit(picture, prominentTextEdge), request.Language)
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return Result{}, err
	}
	refined := parseRefinement(request.AddedWords, ListNames(observed.predictions))
	result := VisualResult{
		Predictions: observed.predictions,
		IsConfident: len(observed.predictions) > 0 && observed.predictions[0].Confidence >= vision.MinCertainConfidence,
		Barcodes:    observed.barcodes,
		IsTask:      refined.isTask,
	}
	if result.Matches, err = s.findMatches(ctx, observed, refined); err != nil {
		return Result{}, err
	}
	leadingText := strings.Join(listLeadingWords(text), " ")
	switch {
	case refined.isTask || refined.filter != "":
		subject, _ := nameSubject(observed.predictions, result.Matches)
		result.WebQuery = combineQuery(request.AddedWords, strings.TrimSpace(subject+" "+leadingText))
	case request.Mode == ModeIdentify && result.IsConfident:
		result.WebQuery = observed.predictions[0].Name
	case len(observed.barcodes) == 0:
		result.WebQuery = combineQuery("", leadingText)
	}
	if result.WebQuery != "" {
		result.Web, err = s.WebSearch.Search(ctx, search.Request{Query: result.WebQuery, Language: request.Language})
	}
	return Result{Visual: result, RecognizedText: text}, err
}

// observePhoto runs the independent analyses of picture concurrently.
func (s *Service) observePhoto(picture *image.NRGBA, readsBarcodes bool) (observed observation, err error) {
	var group errgroup.Group
	if readsBarcodes {
		group.Go(func() error {
			observed.barcodes = barcode.Read(picture)
			return nil
		})
	}
	reduced := photo.Fit(picture, imagematch.MaxUsefulEdge)
	if s.Recognizer != nil {
		group.Go(func() error {
			recognition, err := s.Recognizer.Recognize(reduced)
			if err != nil {
				return err
			}
			observed.embedding = recognition.Embedding
			observed.predictions, err = s.Recognizer.ListSubjects(reduced, recognition)
			return err
		})
	}
	observed.appearance = imageindex.MeasureAppearance(reduced)
	err = group.Wait()
	return observed, err
}

// ListNames returns the name of each prediction. The result is not nil.
func ListNames(predictions []vision.Prediction) []string {
	names := make([]string, len(predictions))
	for index, prediction := range predictions {
		names[index] = prediction.Name
	}
	return names
}

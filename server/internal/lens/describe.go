package lens

import (
	"context"
	"image"
	"strings"

	"golang.org/x/sync/errgroup"

	"querent/internal/ocr"
	"querent/internal/photo"
	"querent/internal/solver"
)

// DescribePhoto returns the subject of file, when it is probable, and the text in it.
func (s *Service) DescribePhoto(ctx context.Context, file []byte, language string) (photo.Description, error) {
	release, err := s.Capacity.Acquire(ctx)
	if err != nil {
		return photo.Description{}, err
	}
	defer release()
	picture, err := Request{Image: file}.decodePhoto(ocr.MaxUsefulEdge)
	if err != nil {
		return photo.Description{}, err
	}
	var observed observation
	var text string
	var group errgroup.Group
	group.Go(func() (err error) {
		observed, err = s.observePhoto(picture, false)
		return err
	})
	group.Go(func() (err error) {
		text, err = s.readTextOrFormula(ctx, picture, language)
		return err
	})
	if err := group.Wait(); err != nil {
		return photo.Description{}, err
	}
	matches, err := s.findMatches(ctx, observed, refinement{})
	subject, isPageTitle := nameSubject(observed.predictions, matches)
	return photo.Description{Subject: subject, IsPageTitle: isPageTitle, Text: strings.TrimSpace(text)}, err
}

// ExpandQuery returns query followed by what the photo in file shows.
func (s *Service) ExpandQuery(ctx context.Context, query string, file []byte, language string) (string, error) {
	description, err := s.DescribePhoto(ctx, file, language)
	if err != nil {
		return "", err
	}
	return combineQuery(query, strings.TrimSpace(description.Subject+" "+strings.Join(listLeadingWords(description.Text), " "))), nil
}

// readIncidentalText returns the clearly legible text of picture, or "" without Tesseract.
func (s *Service) readIncidentalText(ctx context.Context, picture *image.NRGBA, language string) (string, error) {
	if s.TextRecognizer == nil {
		return "", nil
	}
	lines, err := s.TextRecognizer.Recognize(ctx, picture, ocr.Options{Language: language, IsIncidental: true})
	return ocr.JoinLines(lines), err
}

// readTextOrFormula reads a photo of maths as Homework mode does, so that x² is not solved as x2.
// A short formula has no line that readIncidentalText accepts.
func (s *Service) readTextOrFormula(ctx context.Context, picture *image.NRGBA, language string) (string, error) {
	text, err := s.readIncidentalText(ctx, picture, language)
	if err != nil || s.TextRecognizer == nil || text != "" && !ocr.HasFormula(text) {
		return text, err
	}
	problem, err := s.TextRecognizer.ReadProblem(ctx, picture, ocr.Options{Language: language, IsIncidental: true})
	if !problem.IsDoubtful && (text != "" || ocr.HasFormula(problem.Text)) {
		return problem.Text, err
	}
	// The caller would solve a misread formula, and the user could not correct it.
	if _, isProblem := solver.SolveQuery(text, language); isProblem {
		return "", err
	}
	return text, err
}

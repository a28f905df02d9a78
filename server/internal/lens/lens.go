// Package lens answers requests that carry a photo. Each mode has its own file.
package lens

import (
	"context"
	"image"
	"strings"

	"querent/internal/apperror"
	"querent/internal/capacity"
	"querent/internal/imageindex"
	"querent/internal/ocr"
	"querent/internal/photo"
	"querent/internal/search"
	"querent/internal/solver"
	"querent/internal/translate"
	"querent/internal/vision"
)

// Mode selects what Analyze does with a photo.
type Mode string

// The modes of the Lens tab.
const (
	ModeSearch    Mode = "search"
	ModeTranslate Mode = "translate"
	ModeHomework  Mode = "homework"
	ModeShop      Mode = "shop"
	ModeIdentify  Mode = "identify"
)

// Request is one capture. Text, when set, replaces Image in the modes that read text.
type Request struct {
	Mode           Mode
	Image          []byte
	Text           string
	AddedWords     string
	Language       string
	TargetLanguage string
	SourceLanguage string
	// SourceLanguageHint is the probable language of the text, which detection overrides.
	SourceLanguageHint string
}

// Result holds the fields that the requested mode fills.
type Result struct {
	Visual         VisualResult
	RecognizedText string

	// Translate mode.
	Translation *TranslationResult

	// Homework mode.
	Homework HomeworkResult
}

// Service runs the modes.
type Service struct {
	// Search, Shop and Identify modes. Recognizer is nil without the model files.
	Recognizer *vision.Recognizer
	ImageIndex *imageindex.Index
	WebSearch  *search.Service
	// Capacity bounds DescribePhoto, whose callers are not compute-intensive operations.
	Capacity *capacity.Limiter

	// Translate and Homework modes. TextRecognizer is nil without Tesseract.
	TextRecognizer *ocr.Recognizer
	Translator     *translate.Service
	Solver         *solver.Service
}

// Analyze runs the mode of request.
func (s *Service) Analyze(ctx context.Context, request Request) (Result, error) {
	request.Text, request.AddedWords = strings.TrimSpace(request.Text), strings.TrimSpace(request.AddedWords)
	switch request.Mode {
	case ModeSearch, ModeShop, ModeIdentify:
		return s.searchVisually(ctx, request)

	case ModeTranslate:
		return s.translateText(ctx, request)

	case ModeHomework:
		return s.solveHomework(ctx, request)

	default:
		return Result{}, apperror.NewInvalidField("mode", "%q is not supported", request.Mode)
	}
}

// decodePhoto returns the upright photo of r with a long edge of at most maxEdge.
func (r Request) decodePhoto(maxEdge int) (*image.NRGBA, error) {
	if len(r.Image) == 0 {
		return nil, apperror.NewInvalidField("image", "is required and must not be empty")
	}
	return photo.Decode(r.Image, maxEdge)
}

// decodePhotoOfText is decodePhoto for the modes that need TextRecognizer.
func (s *Service) decodePhotoOfText(request Request) (*image.NRGBA, error) {
	picture, err := request.decodePhoto(ocr.MaxUsefulEdge)
	if err == nil && s.TextRecognizer == nil {
		return nil, apperror.New(apperror.Unavailable, "text_recognition_not_configured", "this server cannot read photos; send the text field")
	}
	return picture, err
}

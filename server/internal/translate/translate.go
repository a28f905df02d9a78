// Package translate translates the lines of signs, menus and pages: with the chat model when one is
// configured, and otherwise with a glossary of common phrases followed by Apertium.
package translate

import (
	"cmp"
	"context"
	"log/slog"
	"slices"
	"strings"
	"unicode"

	"querent/internal/apperror"
	"querent/internal/cache"
	"querent/internal/chat"
	"querent/internal/runner"
)

// Status is the outcome of a translation.
type Status string

// The values of Status. With any but StatusTranslated, the segments are returned unchanged.
const (
	StatusTranslated      Status = "translated"
	StatusNoText          Status = "no_text"
	StatusSourceUnknown   Status = "source_unknown"
	StatusSameLanguage    Status = "same_language"
	StatusUnsupportedPair Status = "unsupported_pair"
)

// Request holds segments, each a sentence, paragraph or line that stands alone, and BCP 47 tags.
type Request struct {
	Segments []string
	// Source is detected when it is empty. SourceHint then applies if the text does not show it.
	Source, SourceHint string
	Target             string
}

// Segment is the translation of one segment of a Request.
type Segment struct {
	Text string
	// IsMissing is true when words of the segment were left in the source language.
	IsMissing bool
}

// Result has one Segment per segment of the Request.
type Result struct {
	Status         Status
	Source, Target string
	Segments       []Segment
}

// Service translates text. It is safe for concurrent use.
type Service struct {
	chat           *chat.Client
	apertium       *apertium
	getRuleSupport func() (Support, error)
}

// NewService returns a Service. chatClient may be nil, and Apertium need not be installed.
func NewService(programRunner *runner.Runner, chatClient *chat.Client) *Service {
	service := &Service{chat: chatClient, apertium: newApertium(programRunner)}
	service.getRuleSupport = cache.MemoizeSuccess(service.listRuleSupport)
	return service
}

// Translate returns an *apperror.Error when the server cannot translate into request.Target at all.
func (s *Service) Translate(ctx context.Context, request Request) (Result, error) {
	support, err := s.GetSupport()
	if err != nil {
		return Result{}, err
	}
	result := Result{Source: normalizeTag(request.Source), Target: normalizeTag(request.Target)}
	if !slices.Contains(support.Languages, result.Target) {
		return Result{}, apperror.New(apperror.Invalid, "unsupported_language", "targetLanguage: this server cannot translate into %q", request.Target)
	}
	for _, segment := range request.Segments {
		result.Segments = append(result.Segments, Segment{Text: segment})
	}
	switch {
	case len(request.Segments) == 0:
		result.Status = StatusNoText
		return result, nil
	case result.Source != "" && result.Source == result.Target:
		result.Status = StatusSameLanguage
		return result, nil
	case s.chat == nil:
		return s.translateByRules(ctx, request, result)
	}
	translated, modelErr := s.translateByModel(ctx, request, result)
	if modelErr == nil {
		return translated, nil
	}
	slog.WarnContext(ctx, "the chat model failed to translate", "error", modelErr)
	if translated, err = s.translateByRules(ctx, request, result); err != nil || translated.Status != StatusTranslated {
		return Result{}, apperror.New(apperror.Unavailable, "translation_unavailable", "the translation model did not answer; try again")
	}
	return translated, nil
}

// translateByRules completes result, which holds the untranslated segments.
func (s *Service) translateByRules(ctx context.Context, request Request, result Result) (Result, error) {
	result.Source = cmp.Or(result.Source, DetectLanguage(strings.Join(request.Segments, "\n")), normalizeTag(request.SourceHint))
	route, err := s.apertium.findRoute(result.Source, result.Target)
	switch {
	case err != nil:
		return Result{}, err
	case result.Source == "":
		result.Status = StatusSourceUnknown
	case result.Source == result.Target:
		result.Status = StatusSameLanguage
	case route == nil && !hasGlossary(result.Source, result.Target):
		result.Status = StatusUnsupportedPair
	default:
		result.Status = StatusTranslated
		result.Segments, err = s.translateSegments(ctx, request.Segments, phrasebook{result.Source, result.Target}, route)
	}
	return result, err
}

// translateSegments sends all that the glossary lacks through route in one batch.
func (s *Service) translateSegments(ctx context.Context, segments []string, book phrasebook, route []string) ([]Segment, error) {
	plans := make([][]piece, len(segments))
	var pending []*piece
	var texts []string
	for index, segment := range segments {
		plans[index] = book.planSegment(normalizeSegment(segment))
		for pieceIndex := range plans[index] {
			if next := &plans[index][pieceIndex]; next.isPending && route != nil {
				pending, texts = append(pending, next), append(texts, next.text)
			}
		}
	}
	translations, err := s.apertium.translate(ctx, route, texts)
	if err != nil {
		return nil, err
	}
	for index, next := range pending {
		*next = piece{text: translations[index]}
	}
	translated := make([]Segment, len(segments))
	for index, plan := range plans {
		for _, next := range plan {
			translated[index].Text += next.text
			translated[index].IsMissing = translated[index].IsMissing || next.isPending
		}
		translated[index].Text = matchCase(translated[index].Text, segments[index])
	}
	return translated, nil
}

func hasLetter(text string) bool { return strings.ContainsFunc(text, unicode.IsLetter) }

package answer

import (
	"context"
	"slices"
	"strings"

	"querent/internal/followup"
	"querent/internal/passage"
	"querent/internal/search"
)

// layout is the shape of an answer.
type layout int

const (
	directLayout layout = iota
	comparisonLayout
	ideasLayout
	continuationLayout
)

// findings is the evidence for a question, in one part per side or sub-question.
type findings struct {
	layout  layout
	parts   []finding
	subject string
}

type finding struct {
	heading   string
	retrieval *search.Retrieval
	// evidence is empty when nothing relevant is indexed.
	evidence []passage.Evidence
	subject  string
}

func (f *findings) hasEvidence() bool {
	return slices.ContainsFunc(f.parts, func(part finding) bool { return len(part.evidence) > 0 })
}

func (s *Service) research(ctx context.Context, q *question) (*findings, error) {
	if q.photo != nil {
		return s.researchPhoto(ctx, q)
	}
	texts, found := splitQuestions(q.text), &findings{}
	if len(texts) == 1 {
		if sides := splitComparison(q.text); sides != nil {
			return s.researchComparison(ctx, q, sides)
		}
		if sides := findComparedSubjects(q); sides != nil {
			return s.researchComparison(ctx, q, sides)
		}
		if len(q.history) > 0 && continuationRequest.MatchString(q.text) {
			texts[0], found.layout = "", continuationLayout
		}
		if topic, isIdeaRequest := cutIdeaRequest(q.text); isIdeaRequest {
			texts[0], found.layout = topic, ideasLayout
		}
	}
	history := q.history
	for _, text := range texts {
		part, err := s.findEvidence(ctx, text, followup.Resolve(history, text, q.Language), q.Language)
		if err != nil {
			return nil, err
		}
		found.parts, found.subject = append(found.parts, part), part.subject
		history = append(slices.Clip(history), followup.Turn{Question: text, Subject: part.subject})
	}
	return found, nil
}

// researchPhoto searches for the question about the photo's subject, and then for the subject alone.
func (s *Service) researchPhoto(ctx context.Context, q *question) (*findings, error) {
	subject := q.photo.getSubject()
	if subject == "" && followup.HasAnaphor(q.text) {
		return &findings{}, nil
	}
	readings := []followup.Reading{{Query: q.text + " " + subject, Subject: subject}}
	if q.photo.Subject != "" {
		readings = append(readings, followup.Reading{Query: subject, Subject: subject})
	}
	part, err := s.findEvidence(ctx, q.text, readings, q.Language)
	return &findings{parts: []finding{part}, subject: subject}, err
}

func (s *Service) researchComparison(ctx context.Context, q *question, sides []string) (*findings, error) {
	found := &findings{layout: comparisonLayout}
	for index, side := range sides {
		if subject := followup.Resolve(q.history, side, q.Language)[0].Subject; followup.HasAnaphor(side) && subject != "" {
			sides[index] = subject
		}
	}
	for index, side := range sides {
		readings := []followup.Reading{{Query: side}}
		// In "wool vs synthetic base layers" the last words also complete the first side.
		if words, otherWords := strings.Fields(side), strings.Fields(sides[1]); index == 0 && len(otherWords) > len(words) {
			readings = slices.Insert(readings, 0, followup.Reading{Query: side + " " + strings.Join(otherWords[len(words):], " ")})
		}
		part, err := s.findEvidence(ctx, side, readings, q.Language)
		if err != nil {
			return nil, err
		}
		found.parts = append(found.parts, part)
	}
	found.subject = strings.Join(sides, " ")
	return found, nil
}

// findEvidence returns the first reading of text that the index can answer. When there is none, it
// keeps the likeliest subject and the pages of the reading that assumes least.
func (s *Service) findEvidence(ctx context.Context, text string, readings []followup.Reading, language string) (finding, error) {
	nearest := finding{heading: text, subject: readings[0].Subject}
	for position, reading := range readings {
		retrieval, err := s.search.Retrieve(ctx, search.Request{Query: reading.Query, Language: language})
		if err != nil {
			return finding{}, err
		}
		evidence := keepRelevantEvidence(text, retrieval.Query, retrieval.RankEvidence())
		// Some page mentions almost any word, so one word changes the subject only to a page about it.
		if position > 0 && len(retrieval.Query.Words) == 1 {
			evidence = filterEvidence(evidence, func(evidence passage.Evidence) bool { return evidence.Match.HasTitleWord(0) })
		}
		if passage.HasEnoughEvidence(retrieval.Query, evidence) {
			// "What about the Kyoto Protocol?" changes the subject when the evidence is that subject's own page.
			if last := readings[len(readings)-1]; reading != last && last.Query == text && isPageName(text, retrieval.Query, evidence[0].Match) {
				return s.findEvidence(ctx, text, []followup.Reading{last}, language)
			}
			return finding{heading: text, retrieval: retrieval, evidence: evidence, subject: completeSubject(reading.Subject, retrieval)}, nil
		}
		if nearest.retrieval == nil || len(retrieval.Query.Words) < len(nearest.retrieval.Query.Words) {
			nearest.retrieval = retrieval
		}
	}
	return nearest, nil
}

package search

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"querent/internal/passage"
)

const maxOverviewWords = 80

// Overview is an answer made of quoted sentences. In Text, "[n]" cites Citations[n-1], whose
// snippet is what was quoted from it.
type Overview struct {
	Query       string
	Text        string
	Citations   []Result
	GeneratedAt time.Time
}

func (s *Service) composeOverview(retrieval *Retrieval) *Overview {
	ranked := retrieval.RankEvidence()
	if !passage.HasEnoughEvidence(retrieval.Query, ranked) {
		return nil
	}
	quotes := passage.SelectQuotes(retrieval.Query, ranked, maxOverviewWords)
	if len(quotes) == 0 {
		return nil
	}

	var text strings.Builder
	var citedMatches []*passage.Match
	quotedTexts := map[*passage.Match][]string{}
	for position, quote := range quotes {
		if !slices.Contains(citedMatches, quote.Match) {
			citedMatches = append(citedMatches, quote.Match)
		}
		quotedTexts[quote.Match] = append(quotedTexts[quote.Match], quote.Text)
		separator := " "
		if quote.StepNumber > 0 {
			separator = fmt.Sprintf("\n%d. ", quote.StepNumber)
		} else if position > 0 && quotes[position-1].StepNumber > 0 {
			separator = "\n"
		}
		fmt.Fprintf(&text, "%s%s [%d]", separator, quote.Text, slices.Index(citedMatches, quote.Match)+1)
	}

	overview := &Overview{Query: retrieval.request.Query, Text: strings.TrimSpace(text.String()), GeneratedAt: s.now()}
	for _, match := range citedMatches {
		snippet := passage.HighlightText(retrieval.Query, match.Document, strings.Join(quotedTexts[match], " "))
		overview.Citations = append(overview.Citations, retrieval.FindHit(match).NewResult(snippet))
	}
	return overview
}

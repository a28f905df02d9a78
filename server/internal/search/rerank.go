package search

import (
	"cmp"
	"math"
	"slices"
	"strconv"
	"strings"
	"time"

	"querent/internal/index"
	"querent/internal/passage"
)

const (
	proximityWeight = 0.15
	passageWeight   = 0.2
	// passageTokenCount is the length of the window that scoreBestPassage slides over a page.
	passageTokenCount = 50
	// maxProximityDistance is in tokens.
	maxProximityDistance = 5
	listingFactor        = 0.6
	// namedPageFactor is for the page about the query's whole subject, whose text may never use the query's name for it.
	namedPageFactor = 1.4

	// maxRecencyBoost is for a page published now. It halves every recencyHalfLife.
	maxRecencyBoost = 0.6
	recencyHalfLife = 14 * 24 * time.Hour
)

var timeSensitiveWords = strings.Fields(`latest news today tonight tomorrow yesterday now current currently recent recently newest upcoming forecast
	noticias hoy último última actualités aujourd'hui dernier dernière nachrichten heute aktuell aktuelle новости сегодня أخبار اليوم`)

var unspacedTimeSensitiveWords = strings.Fields("最新 今日 今天 新闻 ニュース")

// rerankHits reorders hits by what only their text shows: term proximity, being a mere listing, the
// vocabulary that the best pages share and, for a time-sensitive query, their age.
func rerankHits(snapshot *index.Snapshot, query passage.Query, hits []*Hit, now time.Time) {
	if len(hits) == 0 {
		return
	}
	for _, hit := range hits {
		hit.score += hit.candidate.LanguageFactor * (proximityWeight*scoreProximity(query, hit) + passageWeight*scoreBestPassage(query, hit.Match))
		if hit.Match.NameShare == 1 {
			hit.score *= namedPageFactor
		}
		if hit.page.isListing {
			hit.score *= listingFactor
		}
	}
	sortHits(hits)
	addFeedbackScores(snapshot, query, hits)
	if isTimeSensitive(query.Text, now) {
		for _, hit := range hits {
			age := max(0, now.Sub(hit.page.PublishedAt))
			hit.score *= 1 + maxRecencyBoost*math.Exp2(-float64(age)/float64(recencyHalfLife))
		}
	}
	sortHits(hits)
	for _, hit := range hits {
		hit.Match.Relevance = hit.score / hits[0].score
	}
	diversifyHosts(hits, func(hit *Hit) (uint32, float64) { return hit.candidate.HostHash, hit.score })
}

func sortHits(hits []*Hit) {
	slices.SortStableFunc(hits, func(a, b *Hit) int { return cmp.Compare(b.score, a.score) })
}

// scoreProximity follows Büttcher, Clarke and Lushman (2006): each word gains from the different
// query words next to it, by the inverse square of their distance.
func scoreProximity(query passage.Query, hit *Hit) float64 {
	var closeness [passage.MaxQueryWords]float64
	for _, occurrences := range [][]passage.Occurrence{hit.Match.TitleOccurrences, hit.Match.Occurrences} {
		for position := 1; position < len(occurrences); position++ {
			previous, current := occurrences[position-1], occurrences[position]
			if distance := current.Token - previous.Token; previous.Word != current.Word && distance <= maxProximityDistance {
				closeness[previous.Word] += 1 / float64(distance*distance)
				closeness[current.Word] += 1 / float64(distance*distance)
			}
		}
	}
	score := 0.0
	for wordIndex, word := range query.Words {
		score += word.Weight * index.SaturateFrequency(closeness[wordIndex], hit.candidate.LengthNorm)
	}
	return score
}

// scoreBestPassage returns the highest weight of distinct query words in the title and one passage.
func scoreBestPassage(query passage.Query, match *passage.Match) float64 {
	var counts [passage.MaxQueryWords]int
	score := 0.0
	addOccurrence := func(occurrence passage.Occurrence) {
		if counts[occurrence.Word]++; counts[occurrence.Word] == 1 {
			score += query.Words[occurrence.Word].Weight
		}
	}
	for _, occurrence := range match.TitleOccurrences {
		addOccurrence(occurrence)
	}
	bestScore, first := score, 0
	for _, occurrence := range match.Occurrences {
		addOccurrence(occurrence)
		for ; occurrence.Token-match.Occurrences[first].Token >= passageTokenCount; first++ {
			word := match.Occurrences[first].Word
			if counts[word]--; counts[word] == 0 {
				score -= query.Words[word].Weight
			}
		}
		bestScore = max(bestScore, score)
	}
	return bestScore
}

// isListing is true for a long page of short lines, such as an index or a table of contents, which
// has the words of almost any query and answers none.
func isListing(text string) bool {
	const minLineCount, minProseLineBytes, maxProseShare = 200, 120, 0.1
	lineCount, proseBytes := 0, 0
	for line := range strings.Lines(text) {
		if lineCount++; len(line) >= minProseLineBytes {
			proseBytes += len(line)
		}
	}
	return lineCount >= minLineCount && float64(proseBytes) < maxProseShare*float64(len(text))
}

func isTimeSensitive(text string, now time.Time) bool {
	for word := range strings.FieldsSeq(strings.ToLower(text)) {
		word = strings.Trim(word, "?¿!.,")
		if word == strconv.Itoa(now.Year()) || slices.Contains(timeSensitiveWords, word) {
			return true
		}
	}
	return slices.ContainsFunc(unspacedTimeSensitiveWords, func(word string) bool { return strings.Contains(text, word) })
}

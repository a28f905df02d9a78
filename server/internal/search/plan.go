package search

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"querent/internal/analysis"
	"querent/internal/index"
	"querent/internal/passage"
)

const (
	// maxAnalyzedWords bounds the postings that one long query reads.
	maxAnalyzedWords = 2 * passage.MaxQueryWords
	// userLanguageLead is by how many stop words another language must lead for the query to be in it.
	userLanguageLead = 1.5
)

// queryToken is a word of the query with its term under each analyzer of the index.
type queryToken struct {
	text  string
	kind  analysis.Kind
	terms []analysis.Term
	// mainTerm is the word's term in the language of the query.
	mainTerm analysis.Term
	// isAlwaysIndexed is false when some analyzer drops the word as a stop word.
	isAlwaysIndexed bool
}

// queryPlan is how a query is run.
type queryPlan struct {
	parsed parsedQuery
	query  passage.Query
	lookup index.Query
	// excludedPhrases are those that the index cannot exclude by a single term.
	excludedPhrases []string
}

func planQuery(ctx context.Context, snapshot *index.Snapshot, request Request) (*queryPlan, error) {
	plan := &queryPlan{parsed: parseQuery(request.Query), lookup: index.Query{Language: request.Language, SpamLimit: SpamLimit, Limit: maxCandidates}}
	analyzers := listQueryAnalyzers(snapshot, request.Language)
	text, err := rephraseDefinitionRequest(ctx, snapshot, plan.parsed.text, analyzers)
	if err != nil {
		return nil, err
	}
	tokens := tokenizeQuery(text, analyzers)
	words, err := weighWords(ctx, snapshot, selectContentTokens(tokens))
	if err != nil {
		return nil, err
	}
	plan.query = passage.NewQuery(text, words)
	for _, word := range words {
		for _, term := range word.Terms {
			plan.lookup.Terms = append(plan.lookup.Terms, index.WeightedTerm{Term: term, Weight: word.Weight})
		}
	}
	plan.lookup.Terms = append(plan.lookup.Terms, listTitleTerms(tokens, plan.query)...)
	plan.addOperators(analyzers)
	return plan, nil
}

func (p *queryPlan) addOperators(analyzers []analysis.Analyzer) {
	for _, phrase := range p.parsed.phrases {
		for _, token := range tokenizeQuery(phrase, analyzers) {
			if token.isAlwaysIndexed && len(p.lookup.Required) < maxAnalyzedWords {
				p.lookup.Required = append(p.lookup.Required, token.terms)
			}
		}
	}
	for _, phrase := range p.parsed.excludedPhrases {
		if tokens := tokenizeQuery(phrase, analyzers); len(tokens) == 1 && tokens[0].isAlwaysIndexed {
			p.lookup.Excluded = append(p.lookup.Excluded, tokens[0].terms...)
		} else if len(tokens) > 0 {
			p.excludedPhrases = append(p.excludedPhrases, phrase)
		}
	}
	for _, site := range p.parsed.excludedSites {
		p.lookup.Excluded = append(p.lookup.Excluded, index.NewSiteTerm(site))
	}
	var siteTerms []analysis.Term
	for _, site := range p.parsed.sites {
		siteTerms = append(siteTerms, index.NewSiteTerm(site))
		if p.parsed.text == "" {
			p.lookup.Terms = append(p.lookup.Terms, index.WeightedTerm{Term: index.NewSiteTerm(site), Weight: 1})
		}
	}
	if siteTerms != nil {
		p.lookup.Required = append(p.lookup.Required, siteTerms)
	}
}

// listQueryAnalyzers returns the analyzer of the user's language, then the others of the index.
func listQueryAnalyzers(snapshot *index.Snapshot, language string) []analysis.Analyzer {
	analyzers := []analysis.Analyzer{analysis.GetAnalyzer(language)}
	for _, analyzer := range snapshot.ListAnalyzers() {
		if analyzer != analyzers[0] {
			analyzers = append(analyzers, analyzer)
		}
	}
	return analyzers
}

// tokenizeQuery analyzes text in every language, so that it finds pages whatever the user's
// setting is. The language in which it has the most stop words decides which words those are.
func tokenizeQuery(text string, analyzers []analysis.Analyzer) []queryToken {
	var tokens []queryToken
	bestScore := -1.0
	for position, analyzer := range analyzers {
		analyzed, score := analyzer.Tokenize(text), 0.0
		if position == 0 {
			tokens, score = make([]queryToken, len(analyzed)), userLanguageLead
		}
		for _, token := range analyzed {
			if token.Kind == analysis.StopWord {
				score++
			}
		}
		for tokenIndex, token := range analyzed {
			current := &tokens[tokenIndex]
			if score > bestScore {
				current.text, current.kind, current.mainTerm = text[token.Start:token.End], token.Kind, token.Term
			}
			if !slices.Contains(current.terms, token.Term) {
				current.terms = append(current.terms, token.Term)
			}
			current.isAlwaysIndexed = token.Kind != analysis.StopWord && (position == 0 || current.isAlwaysIndexed)
		}
		bestScore = max(bestScore, score)
	}
	return tokens
}

// selectContentTokens drops repeated words, and stop words unless the query has nothing else.
func selectContentTokens(tokens []queryToken) []queryToken {
	isQuestion := slices.ContainsFunc(tokens, func(token queryToken) bool { return token.kind == analysis.StopWord })
	content := slices.DeleteFunc(slices.Clone(tokens), func(token queryToken) bool {
		return token.kind == analysis.StopWord || (isQuestion && passage.IsFillerWord(strings.ToLower(token.text)))
	})
	if len(content) == 0 {
		content = tokens
	}
	var distinct []queryToken
	for _, token := range content {
		isRepeat := slices.ContainsFunc(distinct, func(earlier queryToken) bool { return earlier.terms[0] == token.terms[0] })
		if !isRepeat && len(distinct) < maxAnalyzedWords {
			distinct = append(distinct, token)
		}
	}
	return distinct
}

// weighWords gives each token its IDF, and keeps the passage.MaxQueryWords rarest in query order.
func weighWords(ctx context.Context, snapshot *index.Snapshot, tokens []queryToken) ([]passage.Word, error) {
	var terms []analysis.Term
	for _, token := range tokens {
		terms = append(terms, token.terms...)
	}
	if err := snapshot.LoadTerms(ctx, terms); err != nil {
		return nil, err
	}
	var words []passage.Word
	for _, token := range tokens {
		word := passage.Word{Text: token.text}
		for position, term := range token.terms {
			if pageCount := snapshot.CountPages(term); pageCount > 0 || position == 0 {
				word.Terms, word.PageCount = append(word.Terms, term), word.PageCount+pageCount
			}
		}
		word.Weight = snapshot.ComputeIDF(word.PageCount)
		// A pair of characters that no page has is most likely two halves of different words.
		if word.PageCount > 0 || token.kind != analysis.Bigram {
			words = append(words, word)
		}
	}
	for len(words) > passage.MaxQueryWords {
		commonest := slices.MaxFunc(words, func(a, b passage.Word) int { return cmp.Compare(a.PageCount, b.PageCount) })
		words = slices.DeleteFunc(words, func(word passage.Word) bool { return word.Text == commonest.Text })
	}
	return words, nil
}

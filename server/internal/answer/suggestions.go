package answer

import (
	"context"
	"slices"
	"strings"
	"sync"
	"time"
	"unicode/utf8"

	"querent/internal/analysis"
	"querent/internal/cache"
	"querent/internal/chat"
	"querent/internal/search"
)

const (
	minPrefixLength, maxPrefixLength = 3, 80
	suggestionTimeout                = 10 * time.Second
	suggestionLifetime               = 10 * time.Minute
	maxCachedPrefixes                = 10_000
)

// SuggestionGenerator tops up search suggestions with the chat model's. A request never waits for
// the model: it gets what an earlier keystroke started. Completions are only ever returned for a
// query that begins with the text that they were made from, so they reveal no one else's query.
type SuggestionGenerator struct {
	client      *chat.Client
	completions *cache.Cache[suggestionKey, []string]
	// busy admits one model request at a time, so that typing cannot starve the answers.
	busy sync.Mutex
}

type suggestionKey struct {
	prefix, language string
}

// NewSuggestionGenerator returns a generator. With a nil client it adds nothing.
func NewSuggestionGenerator(client *chat.Client) *SuggestionGenerator {
	return &SuggestionGenerator{client: client, completions: cache.New[suggestionKey](cache.Options[[]string]{
		Capacity: maxCachedPrefixes,
		Lifetime: suggestionLifetime,
	})}
}

// TopUpSuggestions returns suggestions followed by the cached completions of partialQuery, and asks
// the model for more in the background when the list is still short.
func (g *SuggestionGenerator) TopUpSuggestions(ctx context.Context, partialQuery, language string, suggestions []string) []string {
	typed := strings.ToLower(strings.Join(strings.Fields(partialQuery), " "))
	if length := utf8.RuneCountInString(typed); g.client == nil || length < minPrefixLength || length > maxPrefixLength {
		return suggestions
	}
	for end := len(typed); end >= minPrefixLength; end-- {
		completions, _ := g.completions.Get(suggestionKey{typed[:end], language})
		for _, completion := range completions {
			isMatch := strings.HasPrefix(completion, typed) && completion != typed && analysis.FindPhoneNumbers(completion) == nil
			if isMatch && len(suggestions) < search.MaxSuggestions && !slices.Contains(suggestions, completion) {
				suggestions = append(suggestions, completion)
			}
		}
	}
	key := suggestionKey{typed, language}
	if _, isCached := g.completions.Get(key); !isCached && len(suggestions) < search.MaxSuggestions && g.busy.TryLock() {
		go g.generateCompletions(context.WithoutCancel(ctx), key)
	}
	return suggestions
}

func (g *SuggestionGenerator) generateCompletions(ctx context.Context, key suggestionKey) {
	defer g.busy.Unlock()
	ctx, cancel := context.WithTimeout(ctx, suggestionTimeout)
	defer cancel()
	instruction := "The user is typing a web search in " + getLanguageName(key.language) + ". Write 5 likely full queries that begin with exactly the typed text."
	// A failure is cached as an empty list, which spares an unavailable server the same request.
	completions, _ := requestStringList(ctx, g.client, instruction, encodeJSON(key.prefix))
	for index, completion := range completions {
		completions[index] = strings.ToLower(completion)
	}
	g.completions.Set(key, completions)
}

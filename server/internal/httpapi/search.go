package httpapi

import (
	"context"

	"github.com/google/uuid"

	"querent/internal/imagestore"
	"querent/internal/search"
)

// Search implements POST /search.
func (s *Server) Search(ctx context.Context, request SearchRequestObject) (SearchResponseObject, error) {
	query, err := search.NormalizeQuery("query", request.Body.Query)
	if err != nil {
		return nil, err
	}
	if err := s.recordSearch(ctx, request, query); err != nil {
		return nil, err
	}
	webQuery, err := s.expandQueryWithPhoto(ctx, request.Body, query)
	if err != nil {
		return nil, err
	}
	solution := s.solveQuery(ctx, request.Body, query)
	found, err := s.WebSearch.Search(ctx, search.Request{
		Query: webQuery, Language: request.Body.Language, Offset: request.Body.Offset, IsSolvedProblem: solution.Status != "",
	})
	if err != nil {
		return nil, err
	}
	response := Search200JSONResponse{
		Results:      toResultItems(found.Results),
		Overview:     toOverview(found.Overview),
		NextOffset:   found.NextOffset,
		Correction:   found.Correction,
		MissingWords: found.MissingWords,
		Solution:     solution,
	}
	if webQuery != query {
		// These would repeat the words that the photo added.
		response.Correction, response.MissingWords = "", nil
	}
	if summary := found.IndexSummary; summary != nil {
		response.IndexSummary = IndexSummary{PageCount: summary.PageCount, Sites: summary.Sites, ExampleQueries: summary.ExampleQueries}
	}
	return response, nil
}

// Suggest implements POST /suggestions.
func (s *Server) Suggest(ctx context.Context, request SuggestRequestObject) (SuggestResponseObject, error) {
	suggestions, err := s.WebSearch.Suggest(ctx, request.Body.Query, request.Body.Language)
	if err != nil {
		return nil, err
	}
	suggestions = s.ModelSuggestions.TopUpSuggestions(ctx, request.Body.Query, request.Body.Language, suggestions)
	return Suggest200JSONResponse{Suggestions: suggestions}, nil
}

// toOverview returns the zero Overview, which is omitted from a response, for nil.
func toOverview(overview *search.Overview) Overview {
	if overview == nil {
		return Overview{}
	}
	return Overview{
		ID:          uuid.NewString(),
		Query:       overview.Query,
		Text:        overview.Text,
		Citations:   toResultItems(overview.Citations),
		GeneratedAt: overview.GeneratedAt.UTC(),
	}
}

func toResultItems(results []search.Result) []ResultItem {
	items := make([]ResultItem, len(results))
	for index, result := range results {
		items[index] = toResultItem(result)
	}
	return items
}

func toResultItem(result search.Result) ResultItem {
	item := ResultItem{
		ID:          result.ID,
		Title:       result.Title,
		URL:         result.URL,
		Snippet:     result.Snippet.Text,
		Source:      result.Source,
		SpamScore:   result.SpamScore,
		IconURL:     imagestore.FormatPath(result.IconID),
		ImageURL:    imagestore.FormatPath(result.ImageID),
		PublishedAt: result.PublishedAt.UTC(),
	}
	for _, match := range result.Snippet.Matches {
		item.SnippetMatches = append(item.SnippetMatches, TextRange{Start: match.Start, End: match.End})
	}
	if business := result.Business; business != nil {
		item.Business = Business{Name: business.Name, Category: business.Category, Address: business.Address, HasPhone: business.HasPhone}
		item.IsVerifiedBusiness, item.Phone = business.IsVerified, business.Phone
	}
	return item
}

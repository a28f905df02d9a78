package httpapi

import (
	"context"
	"fmt"
	"strconv"

	"querent/internal/feed"
	"querent/internal/imagestore"
)

// GetFeed implements GET /feed.
func (s *Server) GetFeed(ctx context.Context, request GetFeedRequestObject) (GetFeedResponseObject, error) {
	user, _ := getUser(ctx)
	cards, nextCursor, err := s.Feeds.ListCards(ctx, user.ID, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	response := GetFeed200JSONResponse{Cards: []FeedCard{}, NextCursor: nextCursor}
	for _, card := range cards {
		response.Cards = append(response.Cards, FeedCard{
			ID:           fmt.Sprint(card.ID),
			InterestID:   fmt.Sprint(card.InterestID),
			InterestName: card.InterestName,
			Kind:         FeedCardKind(card.Kind),
			Title:        card.Title,
			Summary:      card.Summary,
			URL:          card.URL,
			Source:       card.Source,
			ImageURL:     imagestore.FormatPath(card.ImageID),
			IconURL:      imagestore.FormatPath(card.IconID),
			PublishedAt:  card.PublishedAt.UTC(),
		})
	}
	return response, nil
}

// DismissCard implements POST /feed/{id}/dismiss.
func (s *Server) DismissCard(ctx context.Context, request DismissCardRequestObject) (DismissCardResponseObject, error) {
	return DismissCard204Response{}, s.Feeds.DismissCard(ctx, mustGetUser(ctx).ID, parseSerialID[int64](request.ID), parseSerialID[int32](request.Params.InterestID))
}

// RestoreCard implements DELETE /feed/{id}/dismiss.
func (s *Server) RestoreCard(ctx context.Context, request RestoreCardRequestObject) (RestoreCardResponseObject, error) {
	return RestoreCard204Response{}, s.Feeds.RestoreCard(ctx, mustGetUser(ctx).ID, parseSerialID[int64](request.ID))
}

// ListInterests implements GET /interests.
func (s *Server) ListInterests(ctx context.Context, _ ListInterestsRequestObject) (ListInterestsResponseObject, error) {
	user, _ := getUser(ctx)
	interests, err := s.Feeds.ListInterests(ctx, user.ID)
	response := ListInterests200JSONResponse{Interests: []Interest{}}
	for _, interest := range interests {
		response.Interests = append(response.Interests, toInterest(interest))
	}
	return response, err
}

// UpdateInterest implements PUT /interests/{id}.
func (s *Server) UpdateInterest(ctx context.Context, request UpdateInterestRequestObject) (UpdateInterestResponseObject, error) {
	interest, err := s.Feeds.SetFollowed(ctx, mustGetUser(ctx).ID, parseSerialID[int32](request.ID), request.Body.Followed)
	return UpdateInterest200JSONResponse(toInterest(interest)), err
}

func toInterest(interest feed.Interest) Interest {
	return Interest{
		ID:       fmt.Sprint(interest.ID),
		Name:     interest.Name,
		Followed: interest.IsFollowed,
		Weight:   interest.Weight,
		ImageURL: imagestore.FormatPath(interest.ImageID),
	}
}

// parseSerialID returns 0, which no row has, for an id that is omitted or out of range.
func parseSerialID[T int32 | int64](text SerialID) T {
	id, err := strconv.ParseInt(text, 10, 64)
	if err != nil || int64(T(id)) != id {
		return 0
	}
	return T(id)
}

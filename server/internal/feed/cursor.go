package feed

import (
	"encoding/base64"
	"encoding/json"
	"math"
	"time"

	"querent/internal/apperror"
)

const (
	halfLife         = 24 * time.Hour
	fullWeightTenths = 10
	// zeroWeightDelay ranks the cards of weight 0 after all others, newest first.
	zeroWeightDelay = 200 * 365 * 24 * time.Hour
)

// cursor is a position in one ranking. It holds the weights of the first page, so that a dismissal
// between two pages cannot move a card across the boundary.
type cursor struct {
	// WeightTenths maps interest ids to weights. It is nil for an anonymous user, who gets every interest.
	WeightTenths map[int32]int `json:"w"`
	// RankedAt and CardID are the sort key of the previous page's last card.
	RankedAt time.Time `json:"t"`
	CardID   int64     `json:"c"`
}

// computeDelay converts a weight to the age that lowers a score by the same factor. Since
// weight × 0.5^(age/halfLife) = 0.5^((age+delay)/halfLife), ordering by publication time minus
// delay equals ordering by score, at any moment.
func computeDelay(weightTenths int) time.Duration {
	if weightTenths <= 0 {
		return zeroWeightDelay
	}
	delay := -math.Log2(float64(weightTenths)/fullWeightTenths) * float64(halfLife)
	return time.Duration(delay).Round(time.Microsecond)
}

func (c cursor) encode() (string, error) {
	encoded, err := json.Marshal(c)
	return base64.RawURLEncoding.EncodeToString(encoded), err
}

func decodeCursor(text string) (cursor, error) {
	var decoded cursor
	encoded, err := base64.RawURLEncoding.DecodeString(text)
	if err != nil || json.Unmarshal(encoded, &decoded) != nil {
		return cursor{}, apperror.NewInvalidField("cursor", "is not a nextCursor of this operation")
	}
	return decoded, nil
}

package search

import (
	"cmp"
	"slices"

	"querent/internal/index"
)

const (
	// maxUndemotedPerHost is how many pages of one host keep their full score.
	maxUndemotedPerHost = 3
	// crowdedHostFactor lets another host's page with this fraction of the score go first.
	crowdedHostFactor = 0.6
)

// collapseDuplicates keeps the best of each group of near-duplicate pages.
func collapseDuplicates(candidates []index.Candidate) []index.Candidate {
	distinct := make([]index.Candidate, 0, len(candidates))
	for _, candidate := range candidates {
		if !slices.ContainsFunc(distinct, func(kept index.Candidate) bool { return kept.Fingerprint.IsNearDuplicate(candidate.Fingerprint) }) {
			distinct = append(distinct, candidate)
		}
	}
	return distinct
}

// diversifyHosts reorders ranked so that one host does not crowd out relevant pages of others.
// The order within a host does not change.
func diversifyHosts[T any](ranked []T, describe func(T) (hostHash uint32, score float64)) []T {
	type scoredItem struct {
		item  T
		score float64
	}
	scored, pageCounts := make([]scoredItem, len(ranked)), map[uint32]int{}
	for position, item := range ranked {
		hostHash, score := describe(item)
		if pageCounts[hostHash]++; pageCounts[hostHash] > maxUndemotedPerHost {
			score *= crowdedHostFactor
		}
		scored[position] = scoredItem{item, score}
	}
	slices.SortStableFunc(scored, func(a, b scoredItem) int { return cmp.Compare(b.score, a.score) })
	for position := range scored {
		ranked[position] = scored[position].item
	}
	return ranked
}

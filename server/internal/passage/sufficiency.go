package passage

var minCoverage = 0.5

// HasEnoughEvidence reports whether ranked, the result of RankEvidence, likely answers query.
func HasEnoughEvidence(query Query, ranked []Evidence) bool {
	return len(ranked) > 0 && len(query.Words) > 0 && ranked[0].Coverage >= minCoverage
}

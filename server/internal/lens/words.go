package lens

import (
	"slices"
	"strings"
	"unicode"

	"querent/internal/analysis"
	"querent/internal/palette"
)

// taskWords are folded words that ask a question or name a job, in English, Spanish, French,
// German and Arabic.
var taskWords = strings.Fields(`
	how what why when where who which can does should is are
	clean cleaning wash washing fix fixing repair repairing care caring maintain maintenance install assemble replace remove
	restore use cook cooking recipe recipes bake grow growing prune propagate watering feed feeding recycle dispose
	instructions manual guide tutorial tips history review reviews calories edible poisonous toxic
	como que cuando donde cual limpiar lavar arreglar reparar cuidar cuidados cocinar receta regar
	comment pourquoi quand quoi quel quelle nettoyer laver reparer entretenir entretien cuisiner recette arroser
	wie was warum reinigen waschen reparieren pflegen pflege rezept
	كيف كيفية ما ماذا لماذا متى اين تنظيف اصلاح طريقة وصفة`)

// taskMarkers have the same role in text that has no spaces or ends as a question.
var taskMarkers = []string{"?", "？", "؟", "方", "どう", "なぜ", "何", "修理", "掃除", "手入れ", "レシピ"}

// refinement is what the added words ask for.
type refinement struct {
	colors []palette.Color
	// filter holds the words that the description of each match must have.
	filter string
	isTask bool
}

// parseRefinement splits addedWords into colors and filter words, unless they are a task. Words that
// only repeat one of labels, such as "shoes" in "blue shoes", do not filter.
func parseRefinement(addedWords string, labels []string) refinement {
	analyzer := analysis.GetAnalyzer("en")
	labelTokens := analyzer.Tokenize(strings.Join(labels, " "))
	isInLabels := func(word string) bool {
		tokens := analyzer.Tokenize(word)
		return len(tokens) == 1 && slices.ContainsFunc(labelTokens, func(label analysis.Token) bool { return label.Term == tokens[0].Term })
	}
	if slices.ContainsFunc(taskMarkers, func(marker string) bool { return strings.Contains(addedWords, marker) }) {
		return refinement{isTask: true}
	}
	var parsed refinement
	var filterWords []string
	for word := range strings.FieldsFuncSeq(addedWords, func(r rune) bool { return unicode.IsSpace(r) || strings.ContainsRune(",.;!/、。", r) }) {
		color, isColor := palette.ParseColor(word)
		switch {
		case slices.Contains(taskWords, analysis.Fold(word)):
			return refinement{isTask: true}
		case isColor:
			parsed.colors = append(parsed.colors, color)
		case !isInLabels(word):
			filterWords = append(filterWords, word)
		}
	}
	if len(parsed.colors) > 0 {
		filterWords = slices.DeleteFunc(filterWords, isColorQualifier)
		slices.Sort(parsed.colors)
		parsed.colors = slices.Compact(parsed.colors)
	}
	parsed.filter = strings.Join(filterWords, " ")
	return parsed
}

// isColorQualifier reports whether word only accompanies a color, as in "dark blue one".
func isColorQualifier(word string) bool {
	qualifiers := strings.Fields("dark light bright pale deep color colour colored coloured one ones version same en y et oscuro claro clair fonce couleur")
	return slices.Contains(qualifiers, analysis.Fold(word))
}

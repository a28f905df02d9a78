package translate

import (
	"cmp"
	"slices"
	"strings"

	"golang.org/x/text/language"
	"golang.org/x/text/language/display"
)

// modelLanguages are offered when a chat model is configured. How well each works depends on the model.
var modelLanguages = strings.Fields(`af am ar as az be bg bn bo br bs ca ceb co cs cy da de el en eo es et eu fa fi fil fo fr
	fy ga gd gl gu ha haw he hi hr ht hu hy id ig is it ja jv ka kk km kn ko ku ky la lb ln lo lt lv mg mi mk ml mn mr ms mt
	my nb ne nl nn ny oc om or pa pl ps pt qu ro ru rw sa sd si sk sl sm sn so sq sr st su sv sw ta te tg th ti tk tr tt ug
	uk ur uz vi wo xh yi yo zh zh-Hant zu`)

// Pair is a direction of translation.
type Pair struct {
	Source, Target string
	// IsPhrasesOnly is true when only the glossary covers the pair.
	IsPhrasesOnly bool
}

// Support is what the server can translate.
type Support struct {
	Languages []string
	// Pairs is nil when every pair of Languages works.
	Pairs []Pair
}

// GetSupport returns the languages of the chat model, or else those of Apertium and the glossary.
func (s *Service) GetSupport() (Support, error) {
	if s.chat != nil {
		return Support{Languages: modelLanguages}, nil
	}
	return s.getRuleSupport()
}

func (s *Service) listRuleSupport() (Support, error) {
	modes, err := s.apertium.listModes()
	if err != nil {
		return Support{}, err
	}
	languages := slices.Concat(glossaryLanguages, listModeLanguages(modes))
	slices.Sort(languages)
	support := Support{Languages: slices.Compact(languages)}
	for _, source := range support.Languages {
		for _, target := range support.Languages {
			if route, _ := s.apertium.findRoute(source, target); source != target && (route != nil || hasGlossary(source, target)) {
				support.Pairs = append(support.Pairs, Pair{Source: source, Target: target, IsPhrasesOnly: route == nil})
			}
		}
	}
	return support, nil
}

func getEnglishName(code string) string {
	return cmp.Or(display.English.Tags().Name(language.Make(code)), code)
}

// normalizeTag returns the code by which this package knows the language of a BCP 47 or ISO 639-3
// tag, or "" for an invalid or undetermined one.
func normalizeTag(code string) string {
	tag, err := language.Parse(code)
	base, confidence := tag.Base()
	if err != nil || confidence != language.Exact {
		return ""
	}
	script, _ := tag.Script()
	switch name := base.String(); {
	case name == "zh" && script.String() == "Hant":
		return "zh-Hant"
	case name == "no":
		return "nb"
	default:
		return name
	}
}

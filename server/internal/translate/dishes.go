package translate

import (
	"regexp"
	"strings"
)

var (
	// compoundPattern matches "tarte aux pommes", "zumo de naranja" and "risotto ai funghi".
	compoundPattern = regexp.MustCompile(`(?i)^(.+?) (?:[àa] l'|d'|all'|(?:[àa] la|aux?|des?|du|del|di|al|ai|alla|alle) )(.+)$`)
	singularEndings = strings.NewReplacer("oes$", "o", "ies$", "y", "ss$", "ss", "us$", "us", "s$", "", "$", "")
)

// translateDish puts the adjective or the ingredient of a dish first, as English does.
func (b phrasebook) translateDish(words []string) []piece {
	if len(words) == 1 && b.source == "de" {
		return translateCompoundNoun(words[0])
	}
	for index := 1; index < len(words); index++ {
		before, after := strings.Join(words[:index], " "), strings.Join(words[index:], " ")
		for _, parts := range [][2]string{{before, after}, {after, before}} {
			modifier, _ := findEntry(b.source, parts[1])
			if modifier.category != adjective {
				continue
			}
			if dish := b.findDish(parts[0]); dish != "" {
				return []piece{{text: modifier.translations["en"] + " " + dish}}
			}
		}
	}
	parts := compoundPattern.FindStringSubmatch(strings.Join(words, " "))
	if parts == nil {
		return nil
	}
	dish, _ := findEntry(b.source, parts[1])
	if dish.category != menuPhrase {
		return nil
	}
	head := piece{text: " " + dish.translations["en"]}
	if ingredient := b.translatePhrase(parts[2]); len(ingredient) == 1 && !ingredient[0].isPending {
		return []piece{{text: toSingular(ingredient[0].text) + head.text}}
	}
	if !strings.Contains(parts[2], " ") {
		return []piece{{text: parts[2], isPending: true}, head}
	}
	return nil
}

// findDish returns the English for a menu entry or a dish that is composed of them, or "".
func (b phrasebook) findDish(phrase string) string {
	if found, isPresent := findEntry(b.source, phrase); isPresent {
		if found.category != menuPhrase {
			return ""
		}
		return found.translations["en"]
	}
	if pieces := b.translateDish(strings.Fields(phrase)); len(pieces) == 1 {
		return pieces[0].text
	}
	return ""
}

// translateCompoundNoun translates a German word such as Erdbeerkuchen from its two parts.
func translateCompoundNoun(word string) []piece {
	const minPartLength, maxWordLength = 3, 40
	key := toKey(word)
	if len(key) > maxWordLength || strings.Contains(key, "#") {
		return nil
	}
	for index := minPartLength; index <= len(key)-minPartLength; index++ {
		head := getGlossary()[entryKey{"de", key[index:]}]
		if head.category != menuPhrase {
			continue
		}
		for _, stem := range listStems(strings.TrimSpace(key[:index])) {
			if ingredient := getGlossary()[entryKey{"de", stem}]; ingredient.category == menuPhrase {
				return []piece{{text: toSingular(ingredient.translations["en"]) + " " + head.translations["en"]}}
			}
		}
	}
	return nil
}

// listStems returns the German nouns that can become prefix in a compound.
func listStems(prefix string) []string {
	stems := []string{prefix, prefix + "e", prefix + "n", prefix + "en"}
	for _, ending := range []string{"s", "n", "e", "en", "er"} {
		stems = append(stems, strings.TrimSuffix(prefix, ending))
	}
	return stems
}

func toSingular(noun string) string { return singularEndings.Replace(noun + "$") }

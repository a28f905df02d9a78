package translate_test

import (
	"slices"
	"strings"
	"testing"

	"querent/internal/runner"
	"querent/internal/runner/runnertest"
	"querent/internal/translate"
)

var ruleService = translate.NewService(runner.New(2), nil)

func mustTranslate(t *testing.T, service *translate.Service, request translate.Request) translate.Result {
	t.Helper()
	result, err := service.Translate(t.Context(), request)
	if err != nil {
		t.Fatal(err)
	}
	return result
}

func TestGlossaryTranslatesPhrases(t *testing.T) {
	for name, test := range map[string]struct{ source, target, text, expected string }{
		"sign":                     {"fr", "en", "Sortie de secours", "Emergency exit"},
		"upper case":               {"fr", "en", "DEFENSE DE FUMER", "NO SMOKING"},
		"curly apostrophe":         {"fr", "en", "Soupe à l’oignon", "Onion soup"},
		"trailing price":           {"fr", "en", "Tarte aux pommes 7,50 €", "Apple tart 7,50 €"},
		"times":                    {"fr", "en", "OUVERT DE 9h À 18h30", "OPEN FROM 9h TO 18h30"},
		"conjunction":              {"fr", "en", "Poulet rôti avec frites", "Roast chicken with fries"},
		"clauses":                  {"es", "en", "Peligro: alta tensión", "Danger: high voltage"},
		"ingredient":               {"it", "en", "Risotto ai funghi", "Mushroom risotto"},
		"adjective":                {"de", "en", "Gegrillter Lachs mit Reis", "Grilled salmon with rice"},
		"template":                 {"it", "en", "Si prega di non sedersi", "Please do not sit"},
		"opening times in a row":   {"fr", "en", "Ouvert du mardi au samedi de 9h à 19h", "Open Tuesday to Saturday from 9h to 19h"},
		"compound noun":            {"de", "en", "Erdbeerkuchen mit Vanilleeis", "Strawberry cake with vanilla ice cream"},
		"ingredient and adjective": {"it", "en", "Petto di pollo alla griglia", "Grilled chicken breast"},
		"square":                   {"fr", "en", "Place de la République", "Place de la République"},
		"address":                  {"fr", "en", "12 rue du Marché", "12 rue du Marché"},
		"price alone":              {"fr", "en", "8 €", "8 €"},
		"between two others":       {"de", "es", "Notausgang", "Salida de emergencia"},
		"regional target tag":      {"it", "en-GB", "Vietato fumare!", "No smoking!"},
	} {
		t.Run(name, func(t *testing.T) {
			result := mustTranslate(t, ruleService, translate.Request{Segments: []string{test.text}, Source: test.source, Target: test.target})

			if result.Segments[0] != (translate.Segment{Text: test.expected}) {
				t.Errorf("segment = %+v, expected %q", result.Segments[0], test.expected)
			}
		})
	}
}

func TestApertiumTranslatesThroughAPivot(t *testing.T) {
	runnertest.RequireProgram(t, translate.Program)
	tests := []struct{ name, text, expectedPart string }{
		{"sentence", "Le chat dort dans la maison.", "cat sleeps"},
		{"upper case", "LE CHAT DORT DANS LA MAISON", "CAT SLEEPS"},
		{"name", "Le livre de Pierre Boulanger est rouge.", "Pierre Boulanger"},
		{"price", "Le livre coûte 12,50 € aujourd'hui.", "12,50 €"},
		{"web address", "Visitez www.la-maison.example pour lire le livre", "www.la-maison.example"},
		{"stream syntax", "Le chat [noir] ^dort$ \\ ici", "["},
		{"glossary line among the others", "Sortie de secours", "Emergency exit"},
	}
	request := translate.Request{Source: "fr", Target: "en"}
	for _, test := range tests {
		request.Segments = append(request.Segments, test.text)
	}

	result := mustTranslate(t, ruleService, request)

	for index, test := range tests {
		if !strings.Contains(result.Segments[index].Text, test.expectedPart) {
			t.Errorf("%s: translation = %q, expected it to contain %q", test.name, result.Segments[index].Text, test.expectedPart)
		}
	}
}

func TestSentenceInAPhrasesOnlyPairIsMarkedMissing(t *testing.T) {
	const sentence = "Die Katze schläft im Haus"

	result := mustTranslate(t, ruleService, translate.Request{Segments: []string{sentence}, Target: "en"})

	if result.Segments[0] != (translate.Segment{Text: sentence, IsMissing: true}) {
		t.Errorf("segment = %+v", result.Segments[0])
	}
}

func TestTranslateReportsStatus(t *testing.T) {
	for name, test := range map[string]struct {
		request  translate.Request
		expected translate.Status
	}{
		"no segments":          {translate.Request{}, translate.StatusNoText},
		"undetectable":         {translate.Request{Segments: []string{"Taxi 24"}}, translate.StatusSourceUnknown},
		"ambiguous but hinted": {translate.Request{Segments: []string{"Pizza"}, SourceHint: "it"}, translate.StatusTranslated},
		"already in English":   {translate.Request{Segments: []string{"Emergency exit"}}, translate.StatusSameLanguage},
		"no route":             {translate.Request{Segments: []string{"ここは出口です"}}, translate.StatusUnsupportedPair},
	} {
		t.Run(name, func(t *testing.T) {
			test.request.Target = "en"
			if status := mustTranslate(t, ruleService, test.request).Status; status != test.expected {
				t.Errorf("status = %s, expected %s", status, test.expected)
			}
		})
	}
}

func TestSupportListsOnlyPairsThatWork(t *testing.T) {
	runnertest.RequireProgram(t, translate.Program)

	support, err := ruleService.GetSupport()

	hasPivotPair := slices.Contains(support.Pairs, translate.Pair{Source: "fr", Target: "en"})
	hasGlossaryPair := slices.Contains(support.Pairs, translate.Pair{Source: "de", Target: "en", IsPhrasesOnly: true})
	if err != nil || !hasPivotPair || !hasGlossaryPair || slices.Contains(support.Languages, "ja") {
		t.Errorf("support = %+v, error = %v", support, err)
	}
}

func TestDetectLanguage(t *testing.T) {
	for text, expected := range map[string]string{
		"SORTIE DE SECOURS": "fr", "Prohibido aparcar": "es", "Notausgang": "de", "Vietato fumare": "it", "Keep off the grass": "en",
		"Filet de bar rôti, purée de carottes": "fr", "Putenschnitzel": "de",
		"Het is niet de bedoeling dat je hier een fiets zet": "nl", "ここは出口です": "ja", "Pizza": "", "12,50": "",
	} {
		if language := translate.DetectLanguage(text); language != expected {
			t.Errorf("DetectLanguage(%q) = %q, expected %q", text, language, expected)
		}
	}
}

func TestJoinWrappedLines(t *testing.T) {
	for name, test := range map[string]struct{ previous, next, expected string }{
		"glossary phrase":      {"SORTIE", "DE SECOURS", "SORTIE DE SECOURS"},
		"lower-case start":     {"Le musée ferme", "à midi", "Le musée ferme à midi"},
		"trailing preposition": {"Palais du", "Louvre", "Palais du Louvre"},
		"hyphenation":          {"Station-", "nement interdit", "Stationnement interdit"},
		"two dishes":           {"Soupe à l'oignon", "Tarte aux pommes", ""},
		"after a price":        {"Plat 12 €", "avec dessert", ""},
		"after a full stop":    {"Il pleut.", "rentrez", ""},
	} {
		t.Run(name, func(t *testing.T) {
			joined, isWrapped := translate.JoinWrappedLines(test.previous, test.next, "fr")

			if isWrapped != (test.expected != "") || isWrapped && joined != test.expected {
				t.Errorf("joined = %q, isWrapped = %t, expected %q", joined, isWrapped, test.expected)
			}
		})
	}
}

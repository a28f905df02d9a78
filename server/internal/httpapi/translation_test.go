package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"querent/internal/app/apptest"
	"querent/internal/httpapi"
	"querent/internal/ocr"
	"querent/internal/ocr/ocrtest"
	"querent/internal/photo/phototest"
	"querent/internal/runner/runnertest"
)

func analyzeRenderedText(t *testing.T, server *apptest.Server, mode string, lines ...string) (result httpapi.LensResult) {
	t.Helper()
	runnertest.RequireProgram(t, ocr.Program)
	fields := map[string]string{"mode": mode, "region": "US", "language": "en"}
	files := map[string][]byte{"image": phototest.EncodeJPEG(t, ocrtest.Render(ocrtest.Style{Size: 28}, lines...))}
	if err := server.PostMultipart(t.Context(), "/lens", fields, files, &result); err != nil {
		t.Fatal(err)
	}
	return result
}

func TestTranslateModeJoinsTheWrappedLinesOfAPhoto(t *testing.T) {
	result := analyzeRenderedText(t, apptest.Start(t, apptest.Options{}), "translate", "SORTIE DE", "SECOURS")

	blocks := result.Translation.Blocks
	if result.TranslatedText != "EMERGENCY EXIT" || result.Translation.SourceLanguage != "fr" || len(blocks) != 1 || blocks[0].Placement.LineCount != 2 {
		t.Errorf("text = %q, translation = %+v, expected one French block of two lines", result.TranslatedText, result.Translation)
	}
}

func TestTranslateModeKeepsPricesInTheirRows(t *testing.T) {
	result := analyzeRenderedText(t, apptest.Start(t, apptest.Options{}), "translate", "Poulet rôti\t17,50", "Tarte aux pommes\t7,20")

	if result.TranslatedText != "Roast chicken\t17,50\nApple tart\t7,20" {
		t.Errorf("text = %q", result.TranslatedText)
	}
}

func TestTranslateModeReportsAPhotoWithoutText(t *testing.T) {
	if result := analyzeRenderedText(t, apptest.Start(t, apptest.Options{}), "translate", " "); result.Translation.Status != "no_text" {
		t.Errorf("translation = %+v", result.Translation)
	}
}

func TestTranslateModeRefusesAnUnsupportedTarget(t *testing.T) {
	runnertest.RequireProgram(t, ocr.Program)
	fields := map[string]string{"mode": "translate", "text": "Sortie", "targetLanguage": "zu", "region": "US", "language": "en"}

	err := apptest.Start(t, apptest.Options{}).PostMultipart(t.Context(), "/lens", fields, nil, &httpapi.LensResult{})

	if err == nil || !strings.Contains(err.Error(), "unsupported_language") {
		t.Errorf("error = %v", err)
	}
}

func TestTranslationLanguagesIncludeTheGlossary(t *testing.T) {
	var support httpapi.TranslationSupport

	mustSendJSON(t, apptest.Start(t, apptest.Options{}).Client, http.MethodGet, "/translation-languages", nil, &support)

	if !slices.Contains(support.Pairs, httpapi.TranslationPair{Source: "de", Target: "en", IsPhrasesOnly: true}) {
		t.Errorf("support = %+v", support)
	}
}

func TestSearchModeSearchesTheTextOfAPhoto(t *testing.T) {
	result := analyzeRenderedText(t, startZipperServer(t, apptest.Options{}), "search", "Fix a zipper")

	if result.RecognizedText != "Fix a zipper" || len(result.Links) == 0 {
		t.Errorf("result = %+v, expected the text and the zipper page", result)
	}
}

func TestHomeworkModeSolvesAPhotographedEquation(t *testing.T) {
	result := analyzeRenderedText(t, apptest.Start(t, apptest.Options{}), "homework", "x^2 − 5x = 6")

	if result.RecognizedText != "x^2 - 5x = 6" || !strings.Contains(result.Answer, "x = 6") {
		t.Errorf("text = %q, answer = %q", result.RecognizedText, result.Answer)
	}
}

func TestPhotoDescriptionKeepsSuperscripts(t *testing.T) {
	runnertest.RequireProgram(t, ocr.Program)
	file := phototest.EncodeJPEG(t, ocrtest.Render(ocrtest.Style{}, "x^2 − 5x = 6"))

	description, err := apptest.Start(t, apptest.Options{}).App.Lens.DescribePhoto(t.Context(), file, "en")

	if err != nil || description.Text != "x^2 - 5x = 6" {
		t.Errorf("text = %q, error = %v", description.Text, err)
	}
}

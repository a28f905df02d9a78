package translate_test

import (
	"errors"
	"testing"

	"querent/internal/apperror"
	"querent/internal/chat/chattest"
	"querent/internal/runner"
	"querent/internal/translate"
)

func newModelService(t *testing.T, reply string) *translate.Service {
	t.Helper()
	return translate.NewService(runner.New(1), chattest.StartWithReply(t, chattest.Reply{Text: reply}).NewClient())
}

func TestModelOffersMoreThan100Targets(t *testing.T) {
	service := newModelService(t, `{"sourceLanguage": "la", "translations": ["translated"]}`)
	support, err := service.GetSupport()
	if err != nil {
		t.Fatal(err)
	}

	targets := map[string]bool{}
	for _, language := range support.Languages {
		if result := mustTranslate(t, service, translate.Request{Segments: []string{"salve"}, Target: language}); result.Segments[0].Text == "translated" {
			targets[result.Target] = true
		}
	}

	if len(targets) <= 100 {
		t.Errorf("%d targets, expected more than 100", len(targets))
	}
}

func TestModelReplyThatChangesAPriceIsDiscarded(t *testing.T) {
	service := newModelService(t, `{"sourceLanguage": "fr", "translations": ["Soup 9 €"]}`)

	result := mustTranslate(t, service, translate.Request{Segments: []string{"Soupe 8 €"}, Target: "en"})

	if result.Segments[0] != (translate.Segment{Text: "Soupe 8 €", IsMissing: true}) {
		t.Errorf("segment = %+v", result.Segments[0])
	}
}

func TestModelThatCannotDetectTheLanguageAsksForIt(t *testing.T) {
	service := newModelService(t, `{"sourceLanguage": "und", "translations": ["Taxi"]}`)

	if status := mustTranslate(t, service, translate.Request{Segments: []string{"Taxi"}, Target: "en"}).Status; status != translate.StatusSourceUnknown {
		t.Errorf("status = %s", status)
	}
}

func TestFailedModelFallsBackToTheGlossary(t *testing.T) {
	result := mustTranslate(t, newModelService(t, "not JSON"), translate.Request{Segments: []string{"Sortie de secours"}, Target: "en"})

	if result.Segments[0].Text != "Emergency exit" {
		t.Errorf("result = %+v", result)
	}
}

func TestFailedModelWithoutFallbackIsUnavailable(t *testing.T) {
	service := newModelService(t, `{"sourceLanguage": "fr", "translations": []}`)

	_, err := service.Translate(t.Context(), translate.Request{Segments: []string{"Sortie de secours"}, Target: "ja"})

	if failure, isClientError := errors.AsType[*apperror.Error](err); !isClientError || failure.Code != "translation_unavailable" {
		t.Errorf("error = %v", err)
	}
}

package app

import (
	"querent/internal/audio"
	"querent/internal/runner"
	"querent/internal/translate"
)

// Component is an optional dependency of the server.
type Component struct {
	// Name says what the component provides, such as "song search".
	Name string
	// FeatureKeys are the feature flags that are off without the component.
	FeatureKeys []string
	IsAvailable bool
	// Languages, when set, are the only languages in which the component's features work.
	Languages []string
	// Requirement tells the operator how to enable the component.
	Requirement string
}

// ListComponents returns the optional dependencies with their availability.
func (a *App) ListComponents() []Component {
	return []Component{
		{Name: "sign-in", IsAvailable: a.SignIn.IsConfigured(), Requirement: "set SMTP_URL and MAIL_FROM"},
		{Name: "object recognition", FeatureKeys: []string{"identify"}, IsAvailable: a.Lens.Recognizer != nil, Requirement: "set VISION_MODEL_DIR"},
		{Name: "song search", FeatureKeys: []string{"song"}, IsAvailable: runner.IsInstalled(audio.Program), Requirement: "install ffmpeg"},
		{Name: "text recognition", FeatureKeys: []string{"translate"}, IsAvailable: a.Lens.TextRecognizer != nil, Requirement: "install Tesseract"},
		{Name: "translation of sentences", IsAvailable: a.Chat != nil || runner.IsInstalled(translate.Program), Requirement: "install Apertium or set CHAT_URL"},
		{Name: "voice", FeatureKeys: []string{"voice", "live"}, IsAvailable: a.Speech.IsAvailable(), Languages: a.Speech.ListLanguages(), Requirement: "install ffmpeg, and set TRANSCRIPTION_URL or install pocketsphinx and pocketsphinx-en-us"},
		{Name: "speech model from indexed pages", IsAvailable: a.Speech.CanBuildModel() || a.Config.TranscriptionURL != "", Requirement: "install pocketsphinx and sphinxbase-utils"},
		{Name: "generated answers", IsAvailable: a.Chat != nil, Requirement: "set CHAT_URL and CHAT_MODEL"},
		{Name: "image creation", FeatureKeys: []string{"image_create"}, IsAvailable: a.ImageGenerator != nil, Requirement: "set IMAGE_GENERATION_URL"},
	}
}

package app

import (
	"querent/internal/search"
	"querent/internal/speech"
)

func (a *App) buildSpeech() {
	a.Speech = speech.NewService(a.Pool, a.Runner, speech.Config{
		ServerURL:       a.Config.TranscriptionURL,
		ServerModel:     a.Config.TranscriptionModel,
		ServerAPIKey:    a.Config.TranscriptionAPIKey,
		ServerLanguages: a.Config.TranscriptionLanguages,
		ModelDirectory:  a.Config.PocketSphinxModelDir,
		SpamLimit:       search.SpamLimit,
	})
}

package app

import (
	"querent/internal/imageindex"
	"querent/internal/lens"
	"querent/internal/ocr"
	"querent/internal/product"
	"querent/internal/solver"
	"querent/internal/translate"
	"querent/internal/vision"
)

func (a *App) buildLens() error {
	recognizer, err := vision.Open(a.Config.VisionModelDir)
	if err != nil {
		return err
	}
	a.ImageIndex = imageindex.New(a.Pool, a.Images, recognizer)
	a.Products = &product.Service{ImageIndex: a.ImageIndex, TextIndex: a.Index, WebSearch: a.Search, Images: a.Images, Fetcher: a.Fetcher}
	a.Lens = &lens.Service{
		// Search, Shop and Identify modes.
		Recognizer: recognizer,
		ImageIndex: a.ImageIndex,
		WebSearch:  a.Search,
		Capacity:   a.Capacity,

		// Translate and Homework modes.
		TextRecognizer: ocr.New(a.Runner),
		Translator:     translate.NewService(a.Runner, a.Chat),
		Solver:         solver.NewService(a.Chat),
	}
	return nil
}

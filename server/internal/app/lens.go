package app

import "querent/internal/lens"

func (a *App) buildLens() {
	a.Lens = &lens.Service{
		// Search, Shop and Identify modes.

		// Translate mode.

		// Homework mode.
	}
}

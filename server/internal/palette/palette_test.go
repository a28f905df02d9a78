package palette_test

import (
	"image/color"
	"testing"

	"querent/internal/palette"
	"querent/internal/photo/phototest"
)

func TestMeasureNamesTheObjectAndIgnoresItsBackground(t *testing.T) {
	cases := map[string]color.NRGBA{
		"blue": {30, 80, 200, 255}, "navy": {25, 30, 60, 255}, "red": {200, 25, 30, 255}, "green": {40, 140, 60, 255},
		"yellow": {240, 210, 40, 255}, "orange": {245, 130, 20, 255}, "brown": {110, 70, 40, 255}, "pink": {245, 150, 190, 255},
		"purple": {120, 50, 160, 255}, "black": {20, 20, 22, 255}, "grey": {128, 128, 130, 255},
	}
	for word, objectColor := range cases {
		t.Run(word, func(t *testing.T) {
			expected, _ := palette.ParseColor(word)
			if share := palette.Measure(phototest.DrawObject(objectColor)).Shares[expected]; share < 0.75 {
				t.Errorf("share = %.2f, expected at least 0.75", share)
			}
		})
	}
}

func TestParseColorReadsEachInterfaceLanguage(t *testing.T) {
	for _, word := range []string{"Blue", "azul", "bleue", "青", "أزرق"} {
		if parsed, isColor := palette.ParseColor(word); !isColor || parsed != palette.Blue {
			t.Errorf("ParseColor(%q) = %v, %t; expected Blue", word, parsed, isColor)
		}
	}
}

package analysis_test

import (
	"testing"

	"querent/internal/analysis"
)

func TestDetectLanguage(t *testing.T) {
	for _, test := range []struct{ name, text, expected string }{
		{"English", "Rub a pencil on the teeth of the zipper.", "en"},
		{"English with foreign names", "The road from La Paz to El Alto is the highest in the region.", "en"},
		{"Spanish", "Frota un lápiz en los dientes de la cremallera para que se deslice.", "es"},
		{"French", "Frottez un crayon sur les dents de la fermeture pour qu'elle glisse.", "fr"},
		{"German", "Reiben Sie mit einem Bleistift über die Zähne, bis der Schieber wieder läuft.", "de"},
		{"Russian", "Если молния не двигается, потрите её карандашом и не тяните за бегунок.", "ru"},
		{"Arabic", "إذا كان السحاب عالقا في القماش فلا تسحبه من الأعلى إلى الأسفل", "ar"},
		{"Chinese", "用铅笔摩擦拉链的齿。", "zh"},
		{"Japanese", "鉛筆でファスナーの歯をこすります。", "ja"},
		{"no stop words", "Zipper slider size 5", ""},
		{"empty", "", ""},
	} {
		t.Run(test.name, func(t *testing.T) {
			if actual := analysis.DetectLanguage(test.text); actual != test.expected {
				t.Errorf("DetectLanguage = %q, expected %q", actual, test.expected)
			}
		})
	}
}

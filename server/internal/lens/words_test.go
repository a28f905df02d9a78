package lens

import (
	"testing"

	"github.com/google/go-cmp/cmp"

	"querent/internal/palette"
)

func TestParseRefinement(t *testing.T) {
	blue := []palette.Color{palette.Blue}
	cases := map[string]refinement{
		"":                   {},
		"Blue":               {colors: blue},
		"dark blue shoes":    {colors: blue},
		"navy, blue":         {colors: blue},
		"blue leather":       {colors: blue, filter: "leather"},
		"light":              {filter: "light"},
		"how to clean":       {isTask: true},
		"clean white soles":  {isTask: true},
		"cómo limpiar":       {isTask: true},
		"洗い方":                {isTask: true},
		"waterproof enough?": {isTask: true},
	}
	for words, expected := range cases {
		t.Run(words, func(t *testing.T) {
			if diff := cmp.Diff(expected, parseRefinement(words, []string{"Running shoe"}), cmp.AllowUnexported(refinement{})); diff != "" {
				t.Errorf("refinement (-expected +actual):\n%s", diff)
			}
		})
	}
}

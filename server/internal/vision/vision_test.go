package vision_test

import (
	"image/color"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"

	"querent/internal/photo/phototest"
	"querent/internal/vision"
	"querent/internal/vision/visiontest"
)

var (
	red   = color.NRGBA{R: 220, G: 20, B: 20, A: 255}
	green = color.NRGBA{R: 20, G: 220, B: 20, A: 255}
	blue  = color.NRGBA{R: 20, G: 20, B: 220, A: 255}
)

func TestListSubjects(t *testing.T) {
	const blueJay, stellersJay = "Cyanocitta cristata (Blue Jay)", "Cyanocitta stelleri (Steller's Jay)"
	cases := map[string]struct {
		color      color.Color
		birdLabels []string
		expected   []string
	}{
		"uses the first synonym":                      {red, nil, []string{"Running shoe/"}},
		"lists alternatives":                          {green, nil, []string{"Lime/", "Fig/"}},
		"lists nothing when no class is probable":     {color.White, nil, nil},
		"keeps the general label without a bird file": {blue, nil, []string{"Jay/"}},
		"replaces a bird with a confident species":    {blue, []string{blueJay}, []string{"Blue Jay/Cyanocitta cristata"}},
		"offers uncertain species as alternatives":    {blue, []string{blueJay, stellersJay}, []string{"Jay/", "Blue Jay/Cyanocitta cristata", "Steller's Jay/Cyanocitta stelleri"}},
		"does not hand other subjects to a species":   {red, []string{blueJay}, []string{"Running shoe/"}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			directory := visiontest.WriteGeneralModel(t)
			if testCase.birdLabels != nil {
				visiontest.WriteBirdModel(t, directory, testCase.birdLabels...)
			}
			recognizer, err := vision.Open(directory)
			if err != nil {
				t.Fatal(err)
			}
			picture := phototest.DrawObject(testCase.color)
			recognition, err := recognizer.Recognize(picture)
			if err != nil {
				t.Fatal(err)
			}
			subjects, err := recognizer.ListSubjects(picture, recognition)
			if err != nil {
				t.Fatal(err)
			}
			var names []string
			for _, subject := range subjects {
				names = append(names, subject.Name+"/"+subject.ScientificName)
			}
			if diff := cmp.Diff(testCase.expected, names); diff != "" {
				t.Errorf("subjects (-expected +actual):\n%s", diff)
			}
		})
	}
}

func TestOpenNamesTheMissingFiles(t *testing.T) {
	if _, err := vision.Open(t.TempDir()); err == nil || !strings.Contains(err.Error(), "imagenet_labels.txt") {
		t.Errorf("error = %v, expected it to name the files", err)
	}
}

package spam_test

import (
	"fmt"
	"net/url"
	"strings"
	"testing"

	"querent/internal/extract"
	"querent/internal/spam"
)

const (
	spamLimit = 0.7
	article   = `A zipper sticks when fabric is caught in the slider or when its teeth are dry. Ease the cloth out with tweezers
		before you pull, because force bends the slider. Rub a pencil or a bar of soap along both rows, then move the tab
		up and down a few times. If the track opens behind the slider, squeeze each side gently with pliers and test it
		again. Replace the slider when that no longer holds, and take a garment with missing teeth to a tailor.`
)

var prose = strings.Join(strings.Fields(article), " ")

func repeatFormatted(count int, format string) string {
	var text strings.Builder
	for number := range count {
		fmt.Fprintf(&text, format, number)
	}
	return text.String()
}

func TestScoreText(t *testing.T) {
	for _, test := range []struct {
		name, text string
		isSpam     bool
	}{
		{"prose", prose, false},
		{"empty", "", false},
		{"product listing", repeatFormatted(40, "Trail running shoes with a wide toe box and a cushioned sole, size %d, $89.00\n"), false},
		{"API reference", repeatFormatted(40, "public static final int KEY_%d\nConstant for a key of the keyboard.\n"), false},
		{"comparison table", strings.Repeat("Yes | No | Yes | Yes\n", 40), false},
		{"paragraph of keywords", prose + "\n" + strings.Repeat("cheap zipper repair, best zipper deals, ", 15), true},
		{"list of keywords", prose + strings.Repeat("\n- cheap zipper repair", 30), true},
		{"keyword in every clause", strings.NewReplacer(" a ", " a cheap loans ", " the ", " the cheap loans ", ".", " cheap loans.").Replace(prose), true},
		{"Chinese keywords", strings.Repeat("便宜拉链修理，", 20), true},
	} {
		t.Run(test.name, func(t *testing.T) {
			if score := spam.ScoreText("Zippers", test.text); (score >= spamLimit) != test.isSpam {
				t.Errorf("score = %v, expected spam: %t", score, test.isSpam)
			}
		})
	}
}

func TestScoreDocument(t *testing.T) {
	farm := repeatFormatted(40, `<li><a href="http://farm%[1]d.example/">cheap loans %[1]d</a>`)
	for _, test := range []struct {
		name, markup string
		isSpam       bool
	}{
		{"collapsed tab", `<div id="tab" style="display:none">` + prose + `</div>`, false},
		{"white text of a banner", `<p style="color:white">` + prose + `</p>`, false},
		{"labels of a diagram", repeatFormatted(100, `<p style="color:transparent">Element number %d</p>`), false},
		{"prose that nothing can reveal", `<div style="display:none">` + prose + `</div>`, true},
		{"prose in the background color", `<p style="color:#FFF; background: white">` + prose + `</p>`, true},
		{"keywords in a collapsed element", `<p class="x" hidden>` + strings.Repeat("cheap zipper repair ", 10) + `</p>`, true},
		{"link farm", farm, true},
		{"nofollow links", strings.ReplaceAll(farm, "<a ", `<a rel="nofollow" `), false},
		{"links within the site", strings.ReplaceAll(farm, ".example", ".mendit.example"), false},
		{"annotated links", strings.ReplaceAll(farm, "</a>", "</a> (reviewed in 2030)"), false},
	} {
		t.Run(test.name, func(t *testing.T) {
			document, err := extract.Parse([]byte("<p>"+prose+"</p>"+test.markup), &url.URL{Scheme: "http", Host: "mendit.example"}, nil)
			if err != nil {
				t.Fatal(err)
			}
			if score := spam.ScoreDocument(document); (score >= spamLimit) != test.isSpam {
				t.Errorf("score = %v, expected spam: %t", score, test.isSpam)
			}
		})
	}
}

func TestCopiedTextIsSpamOnlyWithAnotherSignal(t *testing.T) {
	if alone, combined := spam.AddCopyScore(0, 1), spam.AddCopyScore(0.55, 1); alone >= spamLimit || combined < spamLimit {
		t.Errorf("scores = %v alone and %v combined, expected only the second to be spam", alone, combined)
	}
}

package followup

import "strings"

type wordSet map[string]bool

func newWordSet(words string) wordSet {
	set := wordSet{}
	for word := range strings.FieldsSeq(words) {
		set[word] = true
	}
	return set
}

// containsInflection reports whether the set has word, or word without a regular English ending.
func (s wordSet) containsInflection(word string) bool {
	if s[word] {
		return true
	}
	for _, ending := range []string{"s", "es", "ies", "ed", "ied", "ing", "er", "est", "ly"} {
		stem, hasEnding := strings.CutSuffix(word, ending)
		if !hasEnding || len(stem) < 2 {
			continue
		}
		hasDoubledConsonant := stem[len(stem)-1] == stem[len(stem)-2]
		if s[stem] || s[stem+"e"] || (ending[0] == 'i' && s[stem+"y"]) || (hasDoubledConsonant && s[stem[:len(stem)-1]]) {
			return true
		}
	}
	return false
}

var (
	// anaphors refer to an earlier subject. The last line is Spanish and French.
	anaphors = newWordSet(`it its itself they them their theirs themselves he him his himself she her hers herself ones
		él ella ellos ellas eso esto ello su sus elle ils elles ça cela leur leurs`)
	personalAnaphors   = newWordSet(`he him his himself she her hers herself`)
	pluralAnaphors     = newWordSet(`they them their theirs themselves`)
	impersonalAnaphors = newWordSet(`it its this that`)
	// demonstratives are anaphors unless they start a relative clause.
	demonstratives = newWordSet(`this that these those`)
	// contrastWords ask for more of what the thread is about.
	contrastWords = newWordSet(`else other others another also too instead again next then afterwards similar alternative alternatives`)

	comparisonWords = newWordSet(`compare comparison differ difference similarity`)

	questionWords = newWordSet(`what who whom whose which when where why how`)
	auxiliaries   = newWordSet(`do does did can could should would will shall may might must`)
	copulas       = newWordSet(`is are was were be been being am`)
	// verbMarkers are followed by a verb.
	verbMarkers  = newWordSet(`i you we he she they`)
	articles     = newWordSet(`a an the my your our`)
	prepositions = newWordSet(`about above across after against along among around as at before behind below besides between by
		down during for from in inside into near of off on onto out outside over per since than through to toward towards under
		until up upon versus vs via with within without`)
	otherFunctionWords = newWordSet(`all and any anybody anyone anything because both but each either ever every everyone
		everything few had has have having here if just least less many me more most much neither no nor not now often ok okay once one only or
		please really so some somebody someone something sometimes still such thanks there though us very well whether while yes yet
		don't doesn't didn't can't isn't aren't won't wasn't i'm i've i'd`)

	// commonVerbs name an action, not a subject.
	commonVerbs = newWordSet(`add affect allow appear apply ask attend avoid become began begin born believe bought brainstorm bring build built buy call came
		catch cause change check choose clean come compare consider consume contain continue cook cost create cure decide define describe
		develop die differ discover done drink eat eaten end exist expect explain fail feel find finish fix follow form found gave get give given go gone got
		grew grow grown happen held help identify improve include increase influence install invent involve join keep kill knew know known
		last lead learn leave led left let like list live look lose lost made make mean meant meet met move need occur open originate pay play prefer prepare prevent
		produce protect provide put read receive recommend reduce relate release remove repair replace require run said save say see seen sell set share show sold solve spend
		start stay stop store suffer suggest summarize take taken talk taught tell think took treat try turn understand use visit want
		wash weigh went win won work write written wrote`)

	// compoundHeads are aspect words that complete the noun before them, as in "pension plan".
	compoundHeads = newWordSet(`age area award city day event family method plan process rule story technique world`)

	// aspectWords name a property or a part of some subject, so they need one.
	aspectWords = newWordSet(`advantage advice age alternative amount answer application area argument article aspect author award
		background benefit career category cause change characteristic choice city component con concern consequence contribution controversy cost country criticism
		danger date day definition detail difference disadvantage downside drawback effect end equipment event evidence example fact factor family feature
		finding function future goal guide history hour idea impact implication importance information ingredient instruction issue kind
		length level life limit limitation location lot material meaning member method minute mistake month name number option origin outcome overview
		part people person place plan point price pro problem process property purpose question reaction reason relationship requirement result risk role
		rule side sign significance similarity size sort source stage start step story success summary supply symptom technique temperature term thing time tip tool topic
		treatment type usage use value variety version way week weight world year
		able available average bad best better big cheap common current dangerous different difficult early easy effective expensive
		famous far fast first general good great hard healthy high important interesting key large late long low main major
		modern natural necessary negative new normal notable old original popular positive possible quick recent right safe same second short
		significant similar simple small special specific successful top true typical useful usual worse worst worth wrong`)
)

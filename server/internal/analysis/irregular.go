package analysis

import "strings"

// englishIrregularForms lists each base form with the forms that a stemmer cannot derive, so that
// "when did it begin" matches "began". Forms that are also common nouns, such as "left", are omitted.
const englishIrregularForms = `arise arose arisen, beat beaten, become became, begin began begun, bend bent, blow blew blown,
	break broke broken, bring brought, build built, buy bought, catch caught, choose chose chosen, come came, deal dealt,
	dig dug, draw drew drawn, drink drank, drive drove driven, eat ate eaten, fall fell fallen, feed fed, fight fought,
	flee fled, fly flew flown, forget forgot forgotten, freeze froze frozen, get got gotten, give gave given, go went gone,
	grow grew grown, hang hung, hear heard, hide hid hidden, hold held, keep kept, know knew known, lead led, lose lost,
	make made, mean meant, meet met, pay paid, ride rode ridden, rise risen, run ran, say said, see seen, seek sought,
	sell sold, send sent, shake shook shaken, show shown, sing sang sung, sink sank sunk, sit sat, sleep slept,
	speak spoke spoken, spend spent, stand stood, steal stole stolen, strike struck, swim swam, take took taken,
	teach taught, tell told, think thought, throw threw thrown, understand understood, wear wore worn, win won,
	withdraw withdrew withdrawn, write wrote written,
	child children, foot feet, knife knives, man men, mouse mice, tooth teeth, wife wives, wolf wolves, woman women`

// parseIrregularForms maps each irregular form in list to its base form.
func parseIrregularForms(list string) map[string]string {
	baseForms := map[string]string{}
	for entry := range strings.SplitSeq(list, ",") {
		forms := strings.Fields(entry)
		for _, form := range forms[1:] {
			baseForms[form] = forms[0]
		}
	}
	return baseForms
}

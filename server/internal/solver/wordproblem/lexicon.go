package wordproblem

import (
	"strings"

	"github.com/blevesearch/snowballstem"
	"github.com/blevesearch/snowballstem/english"
)

// wordSet is a set of stems.
type wordSet map[string]bool

func newWordSet(words string) wordSet {
	set := wordSet{}
	for word := range strings.FieldsSeq(words) {
		set[getStem(word)] = true
	}
	return set
}

var irregularForms = func() map[string]string {
	forms := map[string]string{}
	for entry := range strings.FieldsSeq(`be:is,are,was,were,been,am have:has,had,having do:does,did,done eat:ate,eaten give:gave,given
		get:got,gotten buy:bought sell:sold lose:lost find:found make:made take:took,taken spend:spent pay:paid go:went,gone,goes come:came
		fly:flew,flown throw:threw,thrown drink:drank catch:caught bring:brought win:won break:broke,broken build:built run:ran see:saw,seen
		grow:grew,grown hold:held send:sent write:wrote,written draw:drew,drawn ride:rode drive:drove,driven swim:swam sit:sat feed:fed
		lend:lent steal:stole,stolen blow:blew keep:kept meet:met die:died fall:fell,fallen child:children person:people man:men woman:women
		foot:feet shelf:shelves bookshelf:bookshelves loaf:loaves leaf:leaves scarf:scarves knife:knives mouse:mice goose:geese tooth:teeth
		bus:buses dollar:money,euro,euros,buck,bucks`) {
		base, inflections, _ := strings.Cut(entry, ":")
		for inflection := range strings.SplitSeq(inflections, ",") {
			forms[inflection] = base
		}
	}
	return forms
}()

func getStem(word string) string {
	if base, isIrregular := irregularForms[word]; isIrregular {
		word = base
	}
	environment := snowballstem.NewEnv(word)
	english.Stem(environment)
	return environment.Current()
}

// Verbs by their effect on the amount that their subject has, or that a place holds.
var (
	stateVerbs = newWordSet("be have own hold contain weigh start begin end remain live sit")
	gainVerbs  = newWordSet("get buy find receive earn win collect gain catch purchase gather add join come arrive borrow")
	lossVerbs  = newWordSet("lose eat spend sell pay use delete drink break throw remove die fly pop melt donate burst escape drop left leave fall")
	// transferVerbs move an amount from their subject to a recipient.
	transferVerbs = newWordSet("give lend hand")
	// productionVerbs add to the amount of their subject, but can also take from a place.
	productionVerbs = newWordSet("make bake pick cook build grow produce score bring save plant put place")
	paymentVerbs    = newWordSet("buy purchase spend pay cost")
	needVerbs       = newWordSet("need require call want")
	otherVerbs      = newWordSet(`read run walk play go see take cost write draw ride drive swim send feed blow cut do keep meet jump
		fill serve visit complete finish order watch count travel hike fit share split divide steal carry stay study learn`)
)

var (
	functionWords = newWordSet(`a an the this that these those some any each every per all both of in on at to for from by with into onto
		among between off out up down away over about during before after until till as than and but or if when while so then also
		he she it they we you i him her them us me his its their our your my there here who which what how many much more less fewer
		another other be have do will would can could should must may now still just only already not left rest total altogether together
		today yesterday tomorrow later again currently initially originally first same equal equally inside such very`)
	// neutralWords can appear in a question without appearing in the facts.
	neutralWords = newWordSet(`number amount piece start begin end remain combined overall end whole entire get go take need make cost spend pay
		able exactly finally person long far`)
	pronouns         = newWordSet("he she they we you i")
	objectPronouns   = newWordSet("him her me us you")
	clauseSeparators = newWordSet(", ; and but while then if after when who so because")
	auxiliaries      = newWordSet("be have do will would can could should must")
	calendarNames    = newWordSet(`monday tuesday wednesday thursday friday saturday sunday january february march april june july
		august september october november december christmas halloween thanksgiving easter`)
	// sentenceOpeners are common first words that are not names.
	sentenceOpeners = newWordSet("last next once since because however finally unfortunately afterwards")
	comparatives    = map[string]int{"more": 1, "longer": 1, "taller": 1, "farther": 1, "further": 1, "higher": 1, "older": 1, "heavier": 1, "fewer": -1, "less": -1, "lesser": -1, "shorter": -1, "younger": -1, "lighter": -1}
	timeUnits       = newWordSet("second minute hour day week month year")
	lengthUnits     = newWordSet("inch foot yard mile centimeter centimetre meter metre kilometer kilometre cm m km")
	// measureFamilies are nouns that need a conversion when two of one family meet.
	measureFamilies = []wordSet{
		timeUnits, lengthUnits, newWordSet("dollar cent penny nickel dime quarter"),
		newWordSet("gram kilogram g kg pound ounce lb oz ton"), newWordSet("liter litre milliliter millilitre l ml gallon quart pint cup"),
	}
	// unmodeledWords signal relations and world knowledge that no schema covers.
	unmodeledWords = newWordSet(`ratio percent % average fraction twice thrice half double triple greatest least largest smallest fewest most
		maximum minimum dozen leg wheel area perimeter angle digit consecutive extra except ago remainder third fourth quarter profit
		discount interest tax combination ways probability square sum product estimate approximately`)
)

func isVerb(word, wordStem string) bool {
	for _, verbs := range []wordSet{stateVerbs, gainVerbs, lossVerbs, transferVerbs, productionVerbs, needVerbs, otherVerbs} {
		if verbs[wordStem] {
			return true
		}
	}
	return len(word) > 4 && strings.HasSuffix(word, "ed") && !strings.HasSuffix(word, "eed")
}

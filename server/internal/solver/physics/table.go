package physics

import (
	"regexp"
	"strings"

	"querent/internal/solver/expr"
	"querent/internal/solver/units"
)

// quantity is a physical quantity. Formulas refer to it by letter; the user sees symbol.
type quantity struct {
	letter, symbol string
	unit           units.Unit
	names          *regexp.Regexp
	// typicalMaximum bounds the values of quiz problems.
	typicalMaximum int
}

func newQuantity(letter, symbol, unit string, typicalMaximum int, names string) quantity {
	return quantity{letter, symbol, units.MustParse(unit), regexp.MustCompile(`(?:^|[ '])(?:` + names + `)(?:$|[^\pL])`), typicalMaximum}
}

// quantities lists specific names before general ones, such as "kinetic energy" before "energy".
var quantities = []quantity{
	newQuantity("λ", "λ", "m", 9, `wavelength|longitud de onda|longueur d'onde`),
	newQuantity("h", "h", "m", 20, `height|how high|depth|how deep|altura|profundidad|hauteur|profondeur`),
	newQuantity("d", "d", "m", 60, `distance|displacement|how far|how many (?:kilo)?met(?:er|re)s|how many miles|distancia`),
	newQuantity("T", "T", "s", 9, `period|per[ií]odo|période`),
	newQuantity("t", "t", "s", 10, `time|how long|duration|how many (?:second|minute|hour)s|tiempo|temps|durée`),
	newQuantity("u", "u", "m/s", 8, `initial (?:speed|velocity)|velocidad inicial|vitesse initiale`),
	newQuantity("v", "v", "m/s", 30, `speed|velocity|how fast|velocidad|rapidez|vitesse`),
	newQuantity("a", "a", "m/s^2", 6, `acceleration|aceleración|accélération`),
	newQuantity("m", "m", "kg", 20, `mass|masa|masse`),
	newQuantity("w", "w", "N", 90, `weight|weigh|peso|poids`),
	newQuantity("k", "k", "N/m", 50, `(?:spring|force) constant`),
	newQuantity("F", "F", "N", 60, `force|fuerza`),
	newQuantity("W", "W", "J", 90, `work|trabajo|travail`),
	newQuantity("K", "Eₖ", "J", 90, `kinetic energy|energía cinética|énergie cinétique`),
	newQuantity("U", "Eₚ", "J", 90, `potential energy|energía potencial|énergie potentielle`),
	newQuantity("c", "c", "J/(kg·K)", 900, `specific heat|calor específico|capacité thermique massique`),
	newQuantity("L", "L", "J/kg", 900, `latent heat|calor latente|chaleur latente`),
	newQuantity("Q", "Q", "J", 900, `heat|thermal energy|calor|chaleur`),
	newQuantity("E", "E", "J", 90, `energy|energía|énergie`),
	newQuantity("P", "P", "W", 60, `power|potencia|puissance`),
	newQuantity("p", "p", "kg·m/s", 60, `momentum|momento lineal|cantidad de movimiento|quantité de mouvement`),
	newQuantity("J", "J", "N·s", 60, `impulse|impulso|impulsion`),
	newQuantity("ρ", "ρ", "kg/m^3", 900, `density|densidad|masse volumique`),
	newQuantity("B", "V", "m^3", 5, `volume|volumen`),
	newQuantity("S", "p", "Pa", 90, `pressure|presión|pression`),
	newQuantity("A", "A", "m^2", 5, `area|área|superficie|aire|surface`),
	newQuantity("θ", "ΔT", "K", 30, `temperature (?:change|rise|increase)|(?:change|rise|increase) in temperature`),
	newQuantity("f", "f", "Hz", 50, `frequency|frecuencia|fréquence`),
	newQuantity("V", "V", "V", 24, `voltage|potential difference|voltaje|tensión|tension`),
	newQuantity("I", "I", "A", 6, `current|corriente|intensidad|courant|intensité`),
	newQuantity("R", "R", "Ω", 20, `resistance|resistencia|résistance`),
	newQuantity("q", "Q", "C", 40, `charge|carga`),
	newQuantity("g", "g", "m/s^2", 10, `acceleration (?:due to|of) gravity`),
}

// formula is an equation with the conditions under which a problem in prose can use it.
type formula struct {
	equation expr.Relation
	// requires must match the problem and excludes must not. Either may be nil.
	requires, excludes *regexp.Regexp
}

func newFormula(equation, requires, excludes string) formula {
	left, right, _ := strings.Cut(equation, "=")
	result := formula{equation: expr.NewEquation(expr.MustParse(left), expr.MustParse(right))}
	if requires != "" {
		result.requires = regexp.MustCompile(requires)
	}
	if excludes != "" {
		result.excludes = regexp.MustCompile(excludes)
	}
	return result
}

const (
	changingSpeed = `a[cç]+[eé]l[eé]r|\brest\b|repos|\bstop|brak|slow|\bfall|\bfell|drop|throw|thrown|echo|reflect|sonar|radar|round trip|return|\bback\b|circ|orbit|bullet|around|\blaps?\b`
	verticalMove  = `lift|rais|climb|height|high|above|stairs|altura|hauteur|eleva|soul[eè]v`
	freeFall      = `drop|\bfall|\bfell|\bcae|tombe|chute`
	launch        = `throw|thrown|launch|shot|fired|bounce|lanza|lanc[eé]`
	verticalForce = `lift|upward|vertical|elevator|rocket|jump|hang|tension|\bfall|climb`
	waves         = `wave|onda|onde`
)

var formulas = []formula{
	// Motion.
	newFormula("v = d/t", "", changingSpeed),
	newFormula("a = (v - u)/t", "", "circ"),
	newFormula("d = u*t + a*t^2/2", "", ""),
	newFormula("d = a*t^2/2", `from rest|del reposo|du repos`, ""),
	newFormula("d = (u + v)*t/2", "", ""),
	newFormula("v^2 = u^2 + 2*a*d", "", "circ"),
	newFormula("v = g*t", freeFall, launch),
	newFormula("h = g*t^2/2", freeFall, launch),
	newFormula("v^2 = 2*g*h", freeFall, launch),
	// Force and momentum.
	newFormula("F = m*a", "", verticalForce),
	newFormula("F = m*(v - u)/t", "", verticalForce),
	newFormula("w = m*g", `weigh|pes[ao]|poids`, ""),
	newFormula("F = k*d", `spring|resorte|muelle|ressort`, ""),
	newFormula("p = m*v", "", ""),
	newFormula("J = F*t", "", ""),
	// Work, energy and power.
	newFormula("W = F*d", "", "spring|torque"),
	newFormula("W = m*g*h", verticalMove, ""),
	newFormula("K = m*v^2/2", "", ""),
	newFormula("U = m*g*h", "", "spring"),
	newFormula("P = W/t", "", ""),
	newFormula("E = P*t", "", ""),
	newFormula("P = F*v", "", ""),
	newFormula("P = F*d/t", "", ""),
	newFormula("P = m*g*h/t", verticalMove, ""),
	// Density and pressure.
	newFormula("ρ = m/B", "", `float|displac|submerg|buoy|apparent`),
	newFormula("S = F/A", "", ""),
	newFormula("S = m*g/A", "", ""),
	newFormula("S = ρ*g*h", `depth|deep|column|profund|profond`, `absolute|total`),
	// Heat.
	newFormula("Q = m*c*θ", "", `melt|boil|freez|evapor|steam|\bice\b`),
	newFormula("Q = m*L", "", ""),
	// Waves.
	newFormula("v = f*λ", waves, `string|tube|pipe|harmonic|fundamental|overtone`),
	newFormula("v = λ/T", `wavelength|longitud de onda|longueur d'onde`, ""),
	newFormula("f = 1/T", `period|per[ií]odo|période|(?:one|each|a) (?:complete |full )?(?:oscillation|cycle|vibration)`, ""),
	// Circuits.
	newFormula("V = I*R", "", ""),
	newFormula("P = V*I", "", ""),
	newFormula("P = I^2*R", "", ""),
	newFormula("P = V^2/R", "", ""),
	newFormula("I = q/t", "", ""),
	newFormula("E = V*I*t", "", ""),
	newFormula("E = V*q", "", "capacit"),
}

// unmodeledPattern matches effects that no formula of the table accounts for, and amounts that are
// not written as a number with a unit. A problem that mentions one is out of reach.
var unmodeledPattern = regexp.MustCompile(`\b(?:` +
	`friction\b|drag\b|air resistance|inclin|ramp|slope|angle|angular|centripetal|rotat|pendulum|pulley|collid|collision|recoil|` +
	`moon|mars|jupiter|planet|relativ|photon|electron|proton|nucle|atom|molecul|magnet|induct|capacit(?:or|ance)|transformer|coil|` +
	`series|parallel|internal|emf\b|peak|rms\b|efficien|refract|lens|diffract|slit|doppler|resonan|viscos|flow rate|surface tension|` +
	`radius|diameter|figure|table\b.*\d|previous|example|ratio\b|percent|fraction|factor|twice|double|triple|half|quarter|third|` +
	`change (?:in|of) (?:its )?(?:momentum|kinetic|potential|speed|velocity)|bounc|rebound|two|three|four|five|six|ten\b|dozen|million|billion|both|another|additional|remain|more\b|less\b|faster|slower|longer|farther|each other|then\b|` +
	`rozamiento|fricción|frottement|ángulo|serie|série|paralel|parallèle|luna\b|lune\b|doble|mitad|moitié|dos\b|deux|rendement)`)

func getQuantity(letter string) quantity {
	for _, candidate := range quantities {
		if candidate.letter == letter {
			return candidate
		}
	}
	panic("no quantity has the letter " + letter)
}

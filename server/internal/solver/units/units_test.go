package units

import "testing"

func TestParseReturnsTheSymbolAndTheSIFactor(t *testing.T) {
	for text, expected := range map[string]string{
		"kilometres":     "km 1000",
		"miles per hour": "mi/h 1397/3125",
		"square feet":    "ft² 145161/1562500",
		"g/cm3":          "g/cm³ 1000",
		"J/(kg·K)":       "J/(kg·K) 1",
		"mA":             "mA 1/1000",
		"MW":             "MW 1000000",
		"kwh":            "kWh 3600000",
	} {
		unit, isKnown := Parse(text)
		if !isKnown || unit.Symbol+" "+unit.Factor.RatString() != expected {
			t.Errorf("Parse(%q) = %+v, expected %s", text, unit, expected)
		}
	}
}

func FuzzParse(f *testing.F) {
	for _, seed := range []string{"km", "m/s^2", "cubic inches", "J/(kg·K)", "°F"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		if unit, isKnown := Parse(text); isKnown && unit.Factor.Sign() <= 0 {
			t.Errorf("Parse(%q) has the factor %s", text, unit.Factor)
		}
	})
}

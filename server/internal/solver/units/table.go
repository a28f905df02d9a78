package units

// definition is a unit in terms of units defined before it. names are lower-case and singular,
// separated by commas; a plural in -s or -es is found without being listed.
type definition struct {
	symbol, value string
	hasPrefixes   bool
	names         string
}

var baseUnits = []definition{
	{"m", "", true, "meter,metre,metro,mètre,メートル,متر"},
	{"g", "", true, "gram,gramme,gramo,グラム,غرام,جرام"},
	{"s", "", true, "second,sec,segundo,seconde,秒,ثانية"},
	{"A", "", true, "ampere,amp,amperio,ampère"},
	{"K", "", false, "kelvin"},
	{"B", "", true, "byte,octet"},
}

// derivedUnits uses the international yard and pound, US liquid measures and the Julian year.
var derivedUnits = []definition{
	{"in", "0.0254 m", false, "inch,pulgada,pouce,インチ,بوصة"},
	{"ft", "12 in", false, "foot,feet,pie,pied,フィート,قدم"},
	{"yd", "3 ft", false, "yard,yarda,ヤード,ياردة"},
	{"mi", "1760 yd", false, "mile,milla,マイル,ميل"},
	{"nmi", "1852 m", false, "nautical mile"},
	{"kg", "1000 g", false, "kilo"},
	{"t", "1000 kg", false, "tonne,metric ton,tonelada,トン,طن"},
	{"lb", "0.45359237 kg", false, "pound,lb,libra,livre,ポンド,رطل"},
	{"oz", "1/16 lb", false, "ounce,onza,once,オンス,أونصة"},
	{"st", "14 lb", false, "stone"},
	{"min", "60 s", false, "minute,min,minuto,分,دقيقة"},
	{"h", "60 min", false, "hour,hr,hora,heure,時間,ساعة"},
	{"day", "24 h", false, "day,día,jour,日,يوم"},
	{"week", "7 day", false, "week,semana,semaine,週間,أسبوع"},
	{"year", "365.25 day", false, "year,yr,año,an,année,年,سنة"},
	{"month", "1/12 year", false, "month,mes,mois"},
	{"decade", "10 year", false, "decade"},
	{"century", "100 year", false, "century,centuries"},
	{"millennium", "1000 year", false, "millennium,millennia"},
	{"ha", "10000 m^2", false, "hectare,hectárea"},
	{"acre", "43560 ft^2", false, "acre"},
	{"L", "0.001 m^3", true, "liter,litre,litro,リットル,لتر"},
	{"gal", "231 in^3", false, "gallon,galón,galone,ガロン"},
	{"qt", "1/4 gal", false, "quart"},
	{"pt", "1/8 gal", false, "pint"},
	{"cup", "1/16 gal", false, "cup"},
	{"fl oz", "1/128 gal", false, "fluid ounce,fl oz"},
	{"tbsp", "1/256 gal", false, "tablespoon"},
	{"tsp", "1/768 gal", false, "teaspoon"},
	{"mph", "1 mi/h", false, "mph"},
	{"km/h", "1 km/h", false, "kph,kmh"},
	{"kn", "1 nmi/h", false, "knot"},
	{"Hz", "1 s^-1", true, "hertz"},
	{"N", "1 kg·m/s^2", true, "newton"},
	{"Pa", "1 N/m^2", true, "pascal"},
	{"bar", "100000 Pa", true, "bar"},
	{"atm", "101325 Pa", false, "atmosphere"},
	{"psi", "44482216152605/6451600000 Pa", false, "psi"},
	{"mmHg", "133.322387415 Pa", false, "mm hg"},
	{"J", "1 N·m", true, "joule,julio"},
	{"cal", "4.184 J", true, "calorie,caloría"},
	{"W", "1 J/s", true, "watt,vatio"},
	{"Wh", "1 W·h", true, "watt hour,watt-hour"},
	{"hp", "745.69987158227022 W", false, "horsepower"},
	{"C", "1 A·s", true, "coulomb"},
	{"V", "1 W/A", true, "volt,voltio"},
	{"Ω", "1 V/A", true, "ohm,ohmio"},
	{"bit", "1/8 B", false, "bit"},
	{"KiB", "1024 B", false, "kibibyte"},
	{"MiB", "1024 KiB", false, "mebibyte"},
	{"GiB", "1024 MiB", false, "gibibyte"},
	{"°C", "1 K", false, "celsius,degree celsius,degrees celsius,degree c,degrees c,grados celsius,degrés celsius,centigrade,° c"},
	{"°F", "5/9 K", false, "fahrenheit,degree fahrenheit,degrees fahrenheit,degree f,degrees f,grados fahrenheit,degrés fahrenheit,° f"},
}

// zeroPoints are the temperatures in kelvins at which a scale reads zero.
var zeroPoints = map[string]string{"°C": "273.15", "°F": "45967/180"}

var prefixes = []struct{ symbol, factor, names string }{
	{"T", "1e12", "tera"}, {"G", "1e9", "giga"}, {"M", "1e6", "mega"}, {"k", "1e3", "kilo,kiló,キロ,كيلو"},
	{"d", "1e-1", "deci"}, {"c", "1e-2", "centi,centí,センチ,سنتي"}, {"m", "1e-3", "milli,mili,milí,ミリ,ملي"},
	{"μ", "1e-6", "micro"}, {"n", "1e-9", "nano"},
}

// spellings are common ways to type a symbol.
var spellings = map[string]string{
	"l": "L", "ml": "mL", "cl": "cL", "dl": "dL", "cc": "mL", "um": "μm", "ug": "μg", "us": "μs", "uA": "μA", "d": "day",
	"kb": "kB", "KB": "kB", "mb": "MB", "gb": "GB", "tb": "TB", "kw": "kW", "kwh": "kWh", "kj": "kJ", "hz": "Hz", "khz": "kHz",
	"mhz": "MHz", "ghz": "GHz", "kpa": "kPa", "KM": "km", "Km": "km", "KG": "kg", "Kg": "kg", "CM": "cm", "kms": "km", "kgs": "kg",
	"°c": "°C", "°f": "°F",
}

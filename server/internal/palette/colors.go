package palette

import (
	"slices"
	"strings"
)

// Color is one of the eleven basic color terms. The values are stored in the image index.
type Color int

// The values of Color.
const (
	Black Color = iota
	White
	Grey
	Red
	Orange
	Yellow
	Green
	Blue
	Purple
	Pink
	Brown
	colorCount
)

// wordsByColor lists lowercase words in English, Spanish, French, German, Japanese and Arabic.
var wordsByColor = [colorCount]string{
	Black:  "black negro negra negros negras noir noire noirs noires schwarz 黒 黒い 黒色 ブラック أسود اسود سوداء",
	White:  "white ivory blanco blanca blancos blancas blanc blanche blancs blanches weiß weiss 白 白い 白色 ホワイト أبيض ابيض بيضاء",
	Grey:   "grey gray silver charcoal gris grise grises grau 灰色 グレー رمادي رمادية",
	Red:    "red scarlet crimson maroon burgundy rojo roja rojos rojas rouge rouges rot 赤 赤い 赤色 レッド أحمر احمر حمراء",
	Orange: "orange naranja naranjas オレンジ برتقالي برتقالية",
	Yellow: "yellow gold golden amarillo amarilla amarillos amarillas jaune jaunes gelb 黄 黄色 黄色い イエロー أصفر اصفر صفراء",
	Green:  "green verde verdes vert verte verts vertes grün 緑 緑色 グリーン أخضر اخضر خضراء",
	Blue:   "blue navy cobalt teal turquoise azul azules bleu bleue bleus bleues blau 青 青い 青色 ブルー أزرق ازرق زرقاء",
	Purple: "purple violet lilac morado morada violeta violette lila 紫 紫色 パープル بنفسجي بنفسجية",
	Pink:   "pink magenta rosa rosado rosada ピンク وردي وردية",
	Brown:  "brown tan beige marrón marron brun brune braun 茶色 茶色い ブラウン بني بنية",
}

// ParseColor returns the Color that word names, in any letter case.
func ParseColor(word string) (Color, bool) {
	word = strings.ToLower(word)
	index := slices.IndexFunc(wordsByColor[:], func(words string) bool { return slices.Contains(strings.Fields(words), word) })
	return Color(index), index >= 0
}

// nameColor returns the term that people use for pixel.
func nameColor(pixel hsv) Color {
	isBluish := pixel.hue >= 175 && pixel.hue < 258
	chroma := pixel.saturation * pixel.value
	switch {
	case isBluish && chroma >= 0.05 && pixel.saturation >= 0.2:
		return Blue // Navy is darker and less saturated than other named colors.
	case chroma < minChroma || pixel.saturation < 0.14:
		return nameGrey(pixel.value)
	case isBluish:
		return Blue
	case pixel.hue >= 258 && pixel.hue < 310:
		return Purple
	case pixel.hue >= 68 && pixel.hue < 175:
		return Green
	case pixel.hue >= 12 && pixel.hue < 68:
		return nameWarmColor(pixel)
	case pixel.value > 0.6 && (pixel.saturation < 0.5 || (pixel.hue >= 310 && pixel.hue < 342)):
		return Pink
	case pixel.hue >= 310 && pixel.hue < 335:
		return Purple
	case pixel.saturation < 0.45:
		return Brown
	default:
		return Red
	}
}

func nameGrey(value float64) Color {
	switch {
	case value < 0.3:
		return Black
	case value < 0.76:
		return Grey
	default:
		return White
	}
}

func nameWarmColor(pixel hsv) Color {
	switch {
	case pixel.hue >= 52 && pixel.value < 0.6:
		return Green // Olive.
	case pixel.hue >= 40 && pixel.value >= 0.6 && pixel.saturation >= 0.3:
		return Yellow
	case pixel.value >= 0.75 && pixel.saturation >= 0.58:
		return Orange
	default:
		return Brown
	}
}

package pdf

import _ "embed" // For the fonts.

// ProductName is the name under which documents are made.
const ProductName = "Fulmara"

const (
	fontFamily    = "Inter"
	regularWeight = ""
	strongWeight  = "B"
)

var (
	//go:embed fonts/Inter-Regular.ttf
	regularFont []byte
	//go:embed fonts/Inter-SemiBold.ttf
	semiBoldFont []byte
)

// color is 0xRRGGBB. The values are those of the app's light theme.
type color uint32

const (
	textColor             color = 0x101A33
	secondaryTextColor    color = 0x566079
	inverseSecondaryColor color = 0xA3ADC4
	borderColor           color = 0xDDE2EC
	backgroundColor       color = 0xF4F6FA
	surfaceColor          color = 0xFFFFFF
	primaryColor          color = 0x2447D6
	accentColor           color = 0xFFC53D
)

func (c color) splitChannels() (red, green, blue int) {
	return int(c >> 16), int(c >> 8 & 0xFF), int(c & 0xFF)
}

// Tone is the meaning of a color.
type Tone int

// The tones.
const (
	ToneNeutral Tone = iota
	TonePrimary
	ToneOK
	ToneWarning
	ToneAlert
)

var colorsByTone = map[Tone]struct{ foreground, container color }{
	ToneNeutral: {textColor, backgroundColor},
	TonePrimary: {primaryColor, 0xE8EDFF},
	ToneOK:      {0x067647, 0xDCFAE6},
	ToneWarning: {0x854A0E, 0xFEF3C7},
	ToneAlert:   {0xB42318, 0xFEE4E2},
}

type textStyle struct {
	weight     string
	sizePt     float64
	lineHeight float64
	color      color
}

var (
	titleStyle         = textStyle{strongWeight, 19, 8.4, textColor}
	headlineStyle      = textStyle{strongWeight, 14, 6.4, textColor}
	headingStyle       = textStyle{strongWeight, 12, 6, textColor}
	subheadingStyle    = textStyle{strongWeight, 10, 5, textColor}
	leadStyle          = textStyle{regularWeight, 10, 5, textColor}
	bodyStyle          = textStyle{regularWeight, 9, 4.5, textColor}
	bodyStrongStyle    = textStyle{strongWeight, 9, 4.5, textColor}
	captionStyle       = textStyle{regularWeight, 8, 3.9, secondaryTextColor}
	captionStrongStyle = textStyle{strongWeight, 8, 3.9, secondaryTextColor}
)

func (s textStyle) withColor(newColor color) textStyle {
	s.color = newColor
	return s
}

func (s textStyle) withTone(tone Tone) textStyle {
	return s.withColor(colorsByTone[tone].foreground)
}

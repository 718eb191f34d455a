package pdf

import (
	"bytes"
	"strconv"

	"codeberg.org/go-pdf/fpdf"
)

const hairlineWidth = 0.2

type box struct {
	left, top, width, height float64
}

func (d *Document) setStroke(strokeColor color, lineWidth float64) {
	d.file.SetDrawColor(strokeColor.splitChannels())
	d.file.SetLineWidth(lineWidth)
}

func (d *Document) fillBox(area box, fillColor color, radius float64) {
	d.file.SetFillColor(fillColor.splitChannels())
	d.file.RoundedRect(area.left, area.top, area.width, area.height, radius, "1234", "F")
}

func (d *Document) outlineBox(area box) {
	d.setStroke(borderColor, 1.5*hairlineWidth)
	d.file.RoundedRect(area.left, area.top, area.width, area.height, cornerRadius, "1234", "D")
}

func (d *Document) drawRule(y float64, ruleColor color) {
	d.setStroke(ruleColor, hairlineWidth)
	d.file.Line(contentLeft, y, contentRight, y)
}

// drawImage scales an image to fit in area and centers it vertically. imageType is "jpg" or "png".
func (d *Document) drawImage(data []byte, imageType string, area box, align alignment) {
	// fpdf reuses the first image that was registered under a name.
	d.imageCount++
	name := strconv.Itoa(d.imageCount)
	options := fpdf.ImageOptions{ImageType: imageType}
	image := d.file.RegisterImageOptionsReader(name, options, bytes.NewReader(data))
	if d.file.Err() {
		return
	}
	scale := min(area.width/image.Width(), area.height/image.Height())
	width, height := scale*image.Width(), scale*image.Height()
	left, top := area.left+float64(align)*(area.width-width), area.top+(area.height-height)/2
	d.file.ImageOptions(name, left, top, width, height, false, options, 0, "")
}

// drawProductMark draws the app's icon, whose coordinates are on a grid of 80 units.
func (d *Document) drawProductMark(left, top, size float64) {
	unit := size / 80
	bolt := []fpdf.PointType{{X: 44.5, Y: 13}, {X: 27, Y: 38}, {X: 38, Y: 38}, {X: 35, Y: 54}, {X: 53, Y: 29}, {X: 42, Y: 29}}
	for index, point := range bolt {
		bolt[index] = fpdf.PointType{X: left + point.X*unit, Y: top + point.Y*unit}
	}
	d.fillBox(box{left, top, size, size}, textColor, 18*unit)
	d.file.SetFillColor(accentColor.splitChannels())
	d.file.Polygon(bolt, "F")
	d.setStroke(backgroundColor, 4*unit)
	d.file.Curve(left+21*unit, top+64.5*unit, left+40*unit, top+53*unit, left+59*unit, top+64.5*unit, "D")
}

var symbolsByTone = map[Tone]string{ToneNeutral: "i", TonePrimary: "i", ToneOK: "✓", ToneWarning: "!", ToneAlert: "✗"}

// drawToneIcon shows a tone by a symbol too, for readers of a monochrome print.
func (d *Document) drawToneIcon(tone Tone, centerX, centerY, diameter float64) {
	d.file.SetFillColor(colorsByTone[tone].foreground.splitChannels())
	d.file.Circle(centerX, centerY, diameter/2, "F")
	style := textStyle{strongWeight, 1.7 * diameter, diameter, surfaceColor}
	d.drawLabel(symbolsByTone[tone], style, centerX, centerY, alignCenter)
}

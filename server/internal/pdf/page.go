package pdf

const (
	headerTop        = 12.0
	footerRuleY      = pageHeight - 16
	footerCenterY    = footerRuleY + 4.5
	footerMarkSize   = 4.0
	watermarkOpacity = 0.1
	watermarkAngle   = 50.0
)

var watermarkStyle = textStyle{strongWeight, 96, 40, textColor}

func (d *Document) decoratePage(pageNumber int) {
	d.file.SetPage(pageNumber)
	// fpdf omits a text's color when it equals the last fill color, even one set on another page.
	d.file.SetFillColor(surfaceColor.splitChannels())
	if pageNumber > 1 {
		d.drawRunningHeader()
	}
	d.drawFooter(pageNumber)
	if d.options.Watermark != "" {
		d.drawWatermark()
	}
}

func (d *Document) drawRunningHeader() {
	title := d.truncateText(d.options.Subject+" · "+d.options.Title, captionStyle, 0.6*contentWidth, 1)
	d.drawLines(title, contentLeft, headerTop, alignLeft)
	d.drawLines(d.truncateText(d.options.Reference, captionStrongStyle, 0.4*contentWidth, 1), contentRight, headerTop, alignRight)
	d.drawRule(headerTop+6, borderColor)
}

func (d *Document) drawFooter(pageNumber int) {
	d.drawRule(footerRuleY, borderColor)
	d.drawProductMark(contentLeft, footerCenterY-footerMarkSize/2, footerMarkSize)
	d.drawLabel(ProductName, captionStrongStyle, contentLeft+footerMarkSize+1.5, footerCenterY, alignLeft)
	issuer := d.truncateText(d.options.Issuer, captionStyle, 0.6*contentWidth, 1)
	d.drawLines(issuer, pageWidth/2, footerCenterY-captionStyle.lineHeight/2, alignCenter)
	d.drawLabel(d.options.FormatPageNumber(pageNumber, d.file.PageCount()), captionStyle, contentRight, footerCenterY, alignRight)
}

func (d *Document) drawWatermark() {
	d.file.TransformBegin()
	d.file.SetAlpha(watermarkOpacity, "Normal")
	d.file.TransformRotate(watermarkAngle, pageWidth/2, pageHeight/2)
	d.drawLabel(d.options.Watermark, watermarkStyle, pageWidth/2, pageHeight/2, alignCenter)
	d.file.TransformEnd()
}

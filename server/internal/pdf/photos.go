package pdf

import "slices"

const (
	photoColumnCount = 2
	photoWidth       = (contentWidth - blockGap) / photoColumnCount
	photoHeight      = photoWidth * 3 / 4
	photoCaptionGap  = 1.5
)

// Photo is an upright image with its texts.
type Photo struct {
	// JPEG is nil for an image that is not available; its frame stays empty.
	JPEG    []byte
	Title   string
	Caption string
}

// AddPhotos adds a grid of photos, none of them cropped.
func (d *Document) AddPhotos(photos []Photo) {
	for row := range slices.Chunk(photos, photoColumnCount) {
		captions := make([][]textLine, len(row))
		for index, photo := range row {
			captions[index] = slices.Concat(
				d.wrapText(photo.Title, captionStrongStyle.withColor(textColor), photoWidth),
				d.wrapText(photo.Caption, captionStyle, photoWidth),
			)
		}
		height := photoHeight + photoCaptionGap + computeMaxHeight(captions)

		d.beginBlock(height)
		for index, photo := range row {
			frame := box{contentLeft + float64(index)*(photoWidth+blockGap), d.y, photoWidth, photoHeight}
			d.fillBox(frame, backgroundColor, 0)
			if photo.JPEG != nil {
				d.drawImage(photo.JPEG, "jpg", frame, alignCenter)
			}
			d.drawLines(captions[index], frame.left, d.y+photoHeight+photoCaptionGap, alignLeft)
		}
		d.y += height + blockGap
	}
}

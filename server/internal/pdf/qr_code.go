package pdf

import (
	"bytes"
	"fmt"
	"image/png"

	"github.com/boombuler/barcode/qr"
	"github.com/disintegration/imaging"
)

const (
	// Viewers blur an image that they enlarge, so each module has several pixels.
	qrModulePx       = 12
	qrQuietZoneRatio = 0.09
)

// drawQRCode draws a code that is also a link to url, on a white square.
func (d *Document) drawQRCode(url string, left, top, size float64) {
	image, err := encodeQRCode(url)
	if err != nil {
		d.file.SetError(err)
		return
	}
	quietZone := qrQuietZoneRatio * size
	d.fillBox(box{left, top, size, size}, surfaceColor, 1)
	d.drawImage(image, "png", box{left + quietZone, top + quietZone, size - 2*quietZone, size - 2*quietZone}, alignCenter)
	d.file.LinkString(left, top, size, size, url)
}

func encodeQRCode(content string) ([]byte, error) {
	code, err := qr.Encode(content, qr.M, qr.Auto)
	if err != nil {
		return nil, fmt.Errorf("encode QR code of %d bytes: %w", len(content), err)
	}
	var image bytes.Buffer
	err = png.Encode(&image, imaging.Resize(code, qrModulePx*code.Bounds().Dx(), 0, imaging.NearestNeighbor))
	return image.Bytes(), err
}

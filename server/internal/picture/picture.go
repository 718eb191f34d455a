// Package picture validates uploaded images and re-encodes them as upright JPEGs without metadata.
package picture

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"net/http"

	"github.com/disintegration/imaging"

	"fulmara/internal/apperror"
)

// ContentType is the media type of every Image.
const ContentType = "image/jpeg"

const (
	maxMegapixels      = 50
	fullSidePx         = 2048
	printSidePx        = 1000
	thumbnailSidePx    = 400
	screenQuality      = 82
	printQuality       = 75
	maxConcurrentCount = 2
)

// decodeSemaphore bounds memory use: a decoded image of maxMegapixels takes 200 MB.
var decodeSemaphore = make(chan struct{}, maxConcurrentCount)

// Image is an encoded JPEG.
type Image struct {
	Data     []byte
	WidthPx  int
	HeightPx int
}

// Picture holds the sizes of a normalized upload.
type Picture struct {
	Full Image
	// Print is small enough for a PDF to embed dozens of photos without decoding them.
	Print     Image
	Thumbnail Image
}

// Normalize applies the EXIF orientation of a JPEG or PNG upload and encodes it in every size.
// Any other content, or one of more than maxMegapixels, is refused with 422 before it is decoded.
func Normalize(ctx context.Context, upload []byte) (Picture, error) {
	if err := validateHeader(upload); err != nil {
		return Picture{}, err
	}
	select {
	case decodeSemaphore <- struct{}{}:
		defer func() { <-decodeSemaphore }()
	case <-ctx.Done():
		return Picture{}, ctx.Err()
	}

	source, err := imaging.Decode(bytes.NewReader(upload), imaging.AutoOrientation(true))
	if err != nil {
		return Picture{}, apperror.Invalid("photo_unreadable")
	}
	fullImage := fitWithin(source, fullSidePx)
	full, err := encodeJPEG(fullImage, screenQuality)
	if err != nil {
		return Picture{}, err
	}
	printImage := fitWithin(fullImage, printSidePx)
	printed, err := encodeJPEG(printImage, printQuality)
	if err != nil {
		return Picture{}, err
	}
	thumbnail, err := encodeJPEG(fitWithin(printImage, thumbnailSidePx), screenQuality)
	return Picture{Full: full, Print: printed, Thumbnail: thumbnail}, err
}

// Resize shrinks a normalized JPEG so that neither side exceeds maxSidePx.
func Resize(normalized []byte, maxSidePx int) (Image, error) {
	source, err := jpeg.Decode(bytes.NewReader(normalized))
	if err != nil {
		return Image{}, fmt.Errorf("decode normalized JPEG: %w", err)
	}
	return encodeJPEG(fitWithin(source, maxSidePx), screenQuality)
}

func validateHeader(upload []byte) error {
	// imaging also registers TIFF, BMP and GIF decoders, which must never see an upload.
	if contentType := http.DetectContentType(upload); contentType != "image/jpeg" && contentType != "image/png" {
		return apperror.Invalid("photo_unreadable")
	}
	config, _, err := image.DecodeConfig(bytes.NewReader(upload))
	if err != nil || config.Width == 0 || config.Height == 0 {
		return apperror.Invalid("photo_unreadable")
	}
	if config.Width*config.Height > maxMegapixels*1_000_000 {
		return apperror.Invalid("photo_too_many_pixels").With("Max", maxMegapixels)
	}
	return nil
}

func fitWithin(source image.Image, maxSidePx int) image.Image {
	return imaging.Fit(source, maxSidePx, maxSidePx, imaging.Linear)
}

// encodeJPEG draws source on white first, because JPEG would turn transparent pixels black.
func encodeJPEG(source image.Image, quality int) (Image, error) {
	bounds := source.Bounds()
	opaque := image.NewRGBA(bounds)
	draw.Draw(opaque, bounds, image.NewUniform(color.White), image.Point{}, draw.Src)
	draw.Draw(opaque, bounds, source, bounds.Min, draw.Over)

	var buffer bytes.Buffer
	if err := jpeg.Encode(&buffer, opaque, &jpeg.Options{Quality: quality}); err != nil {
		return Image{}, fmt.Errorf("encode %dx%d JPEG: %w", bounds.Dx(), bounds.Dy(), err)
	}
	return Image{Data: buffer.Bytes(), WidthPx: bounds.Dx(), HeightPx: bounds.Dy()}, nil
}

package picture_test

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/picture"
	"fulmara/internal/picture/picturetest"
)

func isPixelWhite(t *testing.T, file []byte, x, y int) bool {
	decoded, err := jpeg.Decode(bytes.NewReader(file))
	require.NoError(t, err)
	red, _, _, _ := decoded.At(x, y).RGBA()
	return red > 0xE000
}

func TestNormalizeReturnsUprightImageForEachOrientation(t *testing.T) {
	// A black landscape image with a white top-left corner.
	upright := imaging.Paste(imaging.New(64, 32, color.Black), imaging.New(16, 16, color.White), image.Point{})
	storedByOrientation := map[byte]image.Image{
		1: upright,
		2: imaging.FlipH(upright),
		3: imaging.Rotate180(upright),
		4: imaging.FlipV(upright),
		5: imaging.Transpose(upright),
		6: imaging.Rotate90(upright),
		7: imaging.Transverse(upright),
		8: imaging.Rotate270(upright),
	}
	for orientation, stored := range storedByOrientation {
		t.Run(fmt.Sprint(orientation), func(t *testing.T) {
			upload := picturetest.AddEXIF(picturetest.EncodeJPEG(t, stored), orientation)

			result, err := picture.Normalize(t.Context(), upload)

			require.NoError(t, err)
			assert.Equal(t, image.Pt(64, 32), image.Pt(result.Full.WidthPx, result.Full.HeightPx))
			assert.True(t, isPixelWhite(t, result.Full.Data, 4, 4))
		})
	}
}

func TestNormalizeRemovesMetadata(t *testing.T) {
	upload := picturetest.AddEXIF(picturetest.CreateJPEG(t, 64, 32), 1)

	result, err := picture.Normalize(t.Context(), upload)

	require.NoError(t, err)
	assert.NotContains(t, string(result.Full.Data), "Exif")
}

func TestNormalizeShrinksLargeImageToEverySize(t *testing.T) {
	result, err := picture.Normalize(t.Context(), picturetest.CreateJPEG(t, 4096, 256))

	require.NoError(t, err)
	assert.Equal(t, image.Pt(2048, 128), image.Pt(result.Full.WidthPx, result.Full.HeightPx))
	assert.Equal(t, 1000, result.Print.WidthPx)
	assert.Equal(t, 400, result.Thumbnail.WidthPx)
}

func TestNormalizeDrawsTransparentPixelsWhite(t *testing.T) {
	upload := picturetest.EncodePNG(t, imaging.New(16, 16, color.Transparent))

	result, err := picture.Normalize(t.Context(), upload)

	require.NoError(t, err)
	assert.True(t, isPixelWhite(t, result.Full.Data, 4, 4))
}

func TestNormalizeRefusesUnsupportedContent(t *testing.T) {
	var bitmap bytes.Buffer
	require.NoError(t, imaging.Encode(&bitmap, imaging.New(4, 4, color.White), imaging.BMP))
	complete := picturetest.CreateJPEG(t, 256, 256)
	uploads := map[string][]byte{
		"empty":          {},
		"text":           []byte("not an image"),
		"bitmap":         bitmap.Bytes(),
		"truncated JPEG": complete[:len(complete)/2],
	}
	for name, upload := range uploads {
		t.Run(name, func(t *testing.T) {
			_, err := picture.Normalize(t.Context(), upload)

			assert.ErrorContains(t, err, "photo_unreadable")
		})
	}
}

func TestNormalizeRefusesOver50MegapixelsBeforeDecoding(t *testing.T) {
	_, err := picture.Normalize(t.Context(), picturetest.CreatePNGHeader(t, 10_000, 5_001))

	assert.ErrorContains(t, err, "photo_too_many_pixels")
}

func TestResizeKeepsAspectRatio(t *testing.T) {
	result, err := picture.Resize(picturetest.CreateJPEG(t, 400, 200), 100)

	require.NoError(t, err)
	assert.Equal(t, image.Pt(100, 50), image.Pt(result.WidthPx, result.HeightPx))
}

// Package picturetest builds image files for tests.
package picturetest

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"
)

// CreateJPEG returns a gray JPEG of the given size.
func CreateJPEG(t testing.TB, widthPx, heightPx int) []byte {
	t.Helper()
	return EncodeJPEG(t, imaging.New(widthPx, heightPx, color.Gray{Y: 128}))
}

// EncodeJPEG returns source as a JPEG file.
func EncodeJPEG(t testing.TB, source image.Image) []byte {
	t.Helper()
	var buffer bytes.Buffer
	require.NoError(t, jpeg.Encode(&buffer, source, nil))
	return buffer.Bytes()
}

// EncodePNG returns source as a PNG file.
func EncodePNG(t testing.TB, source image.Image) []byte {
	t.Helper()
	var buffer bytes.Buffer
	require.NoError(t, png.Encode(&buffer, source))
	return buffer.Bytes()
}

// CreatePNGHeader returns a PNG whose header declares the given size and whose data holds one pixel.
func CreatePNGHeader(t testing.TB, widthPx, heightPx uint32) []byte {
	t.Helper()
	const chunkOffset, widthOffset, heightOffset, checksumOffset = 12, 16, 20, 29
	file := EncodePNG(t, image.NewGray(image.Rect(0, 0, 1, 1)))
	binary.BigEndian.PutUint32(file[widthOffset:], widthPx)
	binary.BigEndian.PutUint32(file[heightOffset:], heightPx)
	binary.BigEndian.PutUint32(file[checksumOffset:], crc32.ChecksumIEEE(file[chunkOffset:checksumOffset]))
	return file
}

// AddEXIF inserts an EXIF segment with the given orientation and a GPS tag into a JPEG file.
func AddEXIF(file []byte, orientation byte) []byte {
	payload := []byte{
		'E', 'x', 'i', 'f', 0, 0,
		'M', 'M', 0, 42, 0, 0, 0, 8, // big-endian TIFF header; the first directory is at offset 8
		0, 2, // two entries
		0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, // Orientation
		0x88, 0x25, 0, 4, 0, 0, 0, 1, 0, 0, 0, 38, // GPSInfo: a directory at offset 38
		0, 0, 0, 0,
		0, 1, // one entry
		0, 1, 0, 2, 0, 0, 0, 2, 'N', 0, 0, 0, // GPSLatitudeRef
		0, 0, 0, 0,
	}
	segmentHeader := []byte{0xFF, 0xE1, 0, byte(len(payload) + 2)}
	return slices.Concat(file[:2], segmentHeader, payload, file[2:])
}

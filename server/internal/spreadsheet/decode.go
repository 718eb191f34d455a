package spreadsheet

import (
	"github.com/domonda/go-types/charset"
	"golang.org/x/text/encoding"
	"golang.org/x/text/transform"
)

var encodings = []charset.Encoding{
	charset.MustGetEncoding("UTF-16LE"),
	charset.MustGetEncoding("UTF-16BE"),
	strictUTF8{charset.UTF8Encoding()},
	charset.MustGetEncoding("Windows 1252"),
}

// decodeText converts content to UTF-8. AutoDecode reads all of it, where x/net/html/charset reads
// only the first kilobyte.
func decodeText(content []byte) ([]byte, error) {
	text, _, err := charset.AutoDecode(content, encodings, []string{"\n", "\r"})
	return text, err
}

// strictUTF8 fails on invalid bytes, which the library's UTF-8 passes through.
type strictUTF8 struct{ charset.Encoding }

func (strictUTF8) Decode(content []byte) ([]byte, error) {
	text, _, err := transform.Bytes(encoding.UTF8Validator, content)
	return text, err
}

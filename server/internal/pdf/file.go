package pdf

import (
	"cmp"
	"io"
	"strings"

	"fulmara/internal/textfold"
)

// At 4 bytes a character, the name stays under the 255 bytes that file systems allow.
const maxFileNameLength = 60

// File is a PDF to download. Its receiver closes Content.
type File struct {
	Name      string
	SizeBytes int64
	Content   io.ReadCloser
}

// BuildFileName returns a name of lower-case letters, digits and hyphens, with the PDF extension.
func BuildFileName(parts ...string) string {
	name := []rune(strings.Join(textfold.SplitWords(strings.Join(parts, " ")), "-"))
	name = name[:min(len(name), maxFileNameLength)]
	return cmp.Or(strings.TrimSuffix(string(name), "-"), "document") + ".pdf"
}

package auth

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base32"
	"strings"

	"fulmara/internal/apperror"
)

// Crockford's base 32 has no I, L, O or U. Five bytes encode to eight characters.
var codeEncoding = base32.NewEncoding("0123456789ABCDEFGHJKMNPQRSTVWXYZ")

const codeByteCount = 5

var codeNormalizer = strings.NewReplacer("-", "", "O", "0", "I", "1", "L", "1")

// Codes generates the single-use codes that are sent by e-mail. Only their hashes are stored.
// The hash is keyed, because a copy of the database would otherwise allow trying all 2^40 codes.
type Codes struct {
	Secret []byte
}

// GenerateCode returns a code such as "7K3M-Q9TD" and its hash.
func (c Codes) GenerateCode() (code string, hash []byte) {
	randomBytes := make([]byte, codeByteCount)
	_, _ = rand.Read(randomBytes) // It never returns an error.
	characters := codeEncoding.EncodeToString(randomBytes)
	return characters[:4] + "-" + characters[4:], c.HashCode(characters)
}

// HashCode ignores letter case, white space and hyphens, and reads O as 0, and I and L as 1.
func (c Codes) HashCode(code string) []byte {
	characters := strings.ToUpper(strings.Join(strings.Fields(code), ""))
	mac := hmac.New(sha256.New, c.Secret)
	mac.Write([]byte("code:" + codeNormalizer.Replace(characters)))
	return mac.Sum(nil)
}

// NewCodeError refuses the code in the request's field. reason is also the error's code.
func NewCodeError(field, reason string) *apperror.Error {
	return apperror.Invalid(reason).WithField(field, reason)
}

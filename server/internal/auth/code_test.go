package auth_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/auth"
)

var codes = auth.Codes{Secret: []byte("secret")}

func TestGeneratedCodeHasEightUnambiguousCharacters(t *testing.T) {
	code, hash := codes.GenerateCode()

	assert.Regexp(t, `^[0-9A-HJKMNP-TV-Z]{4}-[0-9A-HJKMNP-TV-Z]{4}$`, code)
	assert.Equal(t, hash, codes.HashCode(code))
}

func TestHashIsTheSameForCommonMistypings(t *testing.T) {
	for _, typedCode := range []string{"a0b1-c1d0", " A0B1 C1D0\n", "AOBI-CLDo", "A0B1C1D0"} {
		assert.Equal(t, codes.HashCode("A0B1-C1D0"), codes.HashCode(typedCode), typedCode)
	}
}

func TestHashDiffersWithAnotherSecret(t *testing.T) {
	otherCodes := auth.Codes{Secret: []byte("other secret")}

	assert.NotEqual(t, codes.HashCode("A0B1-C1D0"), otherCodes.HashCode("A0B1-C1D0"))
}

package config

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestParseNamesEveryMissingSetting(t *testing.T) {
	_, err := Parse(map[string]string{})

	for _, name := range []string{"DATABASE_URL", "REDIS_URL", "PUBLIC_URL", "JWT_SECRET"} {
		assert.ErrorContains(t, err, name)
	}
}

func TestParseRefusesAShortSecret(t *testing.T) {
	_, err := Parse(map[string]string{"JWT_SECRET": "short"})

	assert.ErrorContains(t, err, "JWT_SECRET must have at least 32 characters")
}

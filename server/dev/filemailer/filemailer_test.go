package filemailer_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/dev/filemailer"
	"fulmara/internal/email"
)

func TestTextFileHoldsTheRecipientAndTheCode(t *testing.T) {
	outputDirectory := filepath.Join(t.TempDir(), "mail")
	message := email.Message{ID: "1", To: "claire@example.test", Subject: "Invitation", Code: "ABCD-1234"}

	require.NoError(t, filemailer.New(outputDirectory).Send(t.Context(), message))

	paths, err := filepath.Glob(filepath.Join(outputDirectory, "*.txt"))
	require.NoError(t, err)
	require.Len(t, paths, 1)
	content, err := os.ReadFile(paths[0])
	require.NoError(t, err)
	assert.Contains(t, string(content), "To: claire@example.test")
	assert.Contains(t, string(content), "ABCD-1234")
}

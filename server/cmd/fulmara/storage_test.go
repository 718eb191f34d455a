package main

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestDirectoryStorageDoesNotUseTheTemporaryDirectory(t *testing.T) {
	directory := t.TempDir()
	t.Setenv("TMPDIR", filepath.Join(directory, "missing"))
	bucket, err := openBucket(t.Context(), "file://"+directory)
	require.NoError(t, err)
	defer bucket.Close()

	assert.NoError(t, bucket.WriteAll(t.Context(), "photos/1", []byte("photo"), nil))
}

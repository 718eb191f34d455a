package testserver

import (
	"io"
	"sync"
	"testing"
)

// logWriter writes to the test's output until the test ends, after which testing forbids it.
type logWriter struct {
	mutex  sync.Mutex
	output io.Writer
}

func newLogWriter(t testing.TB) *logWriter {
	writer := &logWriter{output: t.Output()}
	t.Cleanup(func() {
		writer.mutex.Lock()
		defer writer.mutex.Unlock()
		writer.output = io.Discard
	})
	return writer
}

func (w *logWriter) Write(line []byte) (int, error) {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	return w.output.Write(line)
}

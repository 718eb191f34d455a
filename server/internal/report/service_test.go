package report

import (
	"sync/atomic"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
)

func TestRendersBeyondTheLimitWait(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		service := NewService(nil, nil, nil, "")
		var startedCount atomic.Int32
		finish := make(chan struct{})
		defer close(finish)

		for range maxConcurrentRenders + 3 {
			go func() {
				_ = service.runRender(t.Context(), func() error {
					startedCount.Add(1)
					<-finish
					return nil
				})
			}()
		}
		synctest.Wait()

		assert.EqualValues(t, maxConcurrentRenders, startedCount.Load())
	})
}

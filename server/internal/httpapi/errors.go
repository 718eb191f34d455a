package httpapi

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"fulmara/internal/apperror"
)

var statusByKind = map[apperror.Kind]int{
	apperror.KindInternal:        http.StatusInternalServerError,
	apperror.KindUnauthenticated: http.StatusUnauthorized,
	apperror.KindForbidden:       http.StatusForbidden,
	apperror.KindNotFound:        http.StatusNotFound,
	apperror.KindConflict:        http.StatusConflict,
	apperror.KindTooLarge:        http.StatusRequestEntityTooLarge,
	apperror.KindInvalid:         http.StatusUnprocessableEntity,
	apperror.KindRateLimited:     http.StatusTooManyRequests,
	apperror.KindUnavailable:     http.StatusServiceUnavailable,
}

func respondWithError(c *gin.Context, err error) {
	_ = c.Error(err) // Recorded for the request log.
	if c.Writer.Written() {
		c.Abort()
		return
	}
	appError := apperror.Convert(err)
	c.AbortWithStatusJSON(statusByKind[appError.Kind], appError.Localize(getLanguage(c)))
}

// The decoder's error is dropped, because it can quote the request.
func respondToUnreadableRequest(c *gin.Context, err error) {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		respondWithError(c, sizeError)
		return
	}
	respondWithError(c, apperror.Invalid("invalid_request"))
}

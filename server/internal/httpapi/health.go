package httpapi

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"fulmara/internal/apperror"
)

const healthTimeout = 2 * time.Second

// HealthHandlers serves the readiness check.
type HealthHandlers struct {
	Pool *sql.DB
}

// GetHealth implements GET /health.
func (h HealthHandlers) GetHealth(ctx context.Context, _ GetHealthRequestObject) (GetHealthResponseObject, error) {
	ctx, cancel := context.WithTimeout(getRequestContext(ctx), healthTimeout)
	defer cancel()
	if err := h.Pool.PingContext(ctx); err != nil {
		return nil, fmt.Errorf("%w: ping database: %w", apperror.Unavailable(), err)
	}
	return GetHealth200JSONResponse{Status: "ok"}, nil
}

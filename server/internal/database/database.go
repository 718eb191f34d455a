// Package database opens and migrates PostgreSQL.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	gormlogger "gorm.io/gorm/logger"

	"fulmara/internal/clock"
)

func init() {
	// GORM's Scan logs through this global and ignores ParameterizedQueries. Its default would put
	// the values of a slow or failed statement, such as e-mail addresses, in the log.
	gormlogger.RecorderParamsFilter = func(_ context.Context, statement string, _ ...any) (string, []any) {
		return statement, nil
	}
}

// OpenPool returns a connection pool without connecting.
func OpenPool(databaseURL string) (*sql.DB, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		// The parse error can quote the password.
		return nil, errors.New("DATABASE_URL is not a valid PostgreSQL connection string")
	}
	// A company can have one site or 10,000, so each statement is planned for its own parameters.
	config.DefaultQueryExecMode = pgx.QueryExecModeCacheDescribe
	// JIT compilation and the start of a parallel worker take longer than this server's queries.
	config.RuntimeParams["jit"] = "off"
	config.RuntimeParams["max_parallel_workers_per_gather"] = "0"
	// The default of 4 describes a spinning disk, and makes the planner scan a table to find 100 rows.
	config.RuntimeParams["random_page_cost"] = "1"
	config.RuntimeParams["timezone"] = "UTC"
	return stdlib.OpenDB(*config, stdlib.OptionAfterConnect(scanTimestampsAsUTC)), nil
}

func scanTimestampsAsUTC(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}

// Connect checks that pool reaches the database and wraps it in GORM.
func Connect(pool *sql.DB, clock clock.Clock, logger *slog.Logger) (*gorm.DB, error) {
	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		NowFunc:                clock.Now,
		TranslateError:         true,
		SkipDefaultTransaction: true,
		CreateBatchSize:        1000,
		Logger: gormlogger.NewSlogLogger(logger, gormlogger.Config{
			LogLevel:                  gormlogger.Warn,
			SlowThreshold:             time.Second,
			ParameterizedQueries:      true,
			IgnoreRecordNotFoundError: true,
		}),
	})
	if err != nil {
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	return db, nil
}

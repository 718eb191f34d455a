package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const missingDatabaseSQLState = "3D000"

// createDatabase creates the database of databaseURL unless it exists.
func createDatabase(ctx context.Context, databaseURL string) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err == nil {
		return connection.Close(ctx)
	}
	if databaseError, ok := errors.AsType[*pgconn.PgError](err); ok && databaseError.Code == missingDatabaseSQLState {
		return executeOnMaintenanceDatabase(ctx, databaseURL, "CREATE DATABASE %s")
	}
	return fmt.Errorf("cannot reach PostgreSQL: start it, or set DATABASE_URL, "+
		"for example postgres://user:password@127.0.0.1:5432/fulmara_dev\n%w", err)
}

func dropDatabase(ctx context.Context, databaseURL string) error {
	return executeOnMaintenanceDatabase(ctx, databaseURL, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
}

// executeOnMaintenanceDatabase runs statementFormat, whose %s is the database that databaseURL names.
func executeOnMaintenanceDatabase(ctx context.Context, databaseURL, statementFormat string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	statement := fmt.Sprintf(statementFormat, pgx.Identifier{config.Database}.Sanitize())
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return fmt.Errorf("connect to the postgres database: %w", err)
	}
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
}

package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"strconv"

	"fulmara/internal/account"
	"fulmara/internal/clock"
	"fulmara/internal/config"
	"fulmara/internal/database"
	"fulmara/internal/gazetteer"
)

// RunServer migrates the database and serves on the configured port until ctx is cancelled.
func RunServer(ctx context.Context, config config.Config, dependencies Dependencies) error {
	go gazetteer.Preload()
	if err := MigrateDatabase(ctx, config.DatabaseURL); err != nil {
		return err
	}
	app, err := New(config, dependencies)
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort(config.Host, strconv.Itoa(config.Port)))
	if err != nil {
		return errors.Join(fmt.Errorf("listen on PORT %d: %w", config.Port, err), app.Close())
	}
	dependencies.Logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	return errors.Join(app.Serve(ctx, listener), app.Close())
}

// MigrateDatabase applies the pending migrations.
func MigrateDatabase(ctx context.Context, databaseURL string) error {
	pool, err := database.OpenPool(databaseURL)
	if err != nil {
		return err
	}
	return errors.Join(database.Migrate(ctx, pool), pool.Close())
}

// GrantPlatformAdmin makes the account with the e-mail address a platform admin.
func GrantPlatformAdmin(ctx context.Context, databaseURL, email string) error {
	pool, err := database.OpenPool(databaseURL)
	if err != nil {
		return err
	}
	db, err := database.Connect(pool, clock.System{}, slog.Default())
	if err == nil {
		err = account.GrantPlatformAdmin(db.WithContext(ctx), email)
	}
	return errors.Join(err, pool.Close())
}

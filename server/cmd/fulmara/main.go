// Command fulmara is the production server.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
	"gocloud.dev/blob/s3blob"

	"fulmara/internal/app"
	"fulmara/internal/clock"
	"fulmara/internal/config"
	"fulmara/internal/email"
	"fulmara/internal/plan"
)

type productionConfig struct {
	StorageURL string `env:"STORAGE_URL,notEmpty"`
	SMTP       email.SMTPConfig
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:])
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "fulmara:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args []string) error {
	databaseURL := os.Getenv("DATABASE_URL")
	switch {
	case len(args) == 1 && args[0] == "serve":
		return runServer(ctx)
	case len(args) == 1 && args[0] == "migrate" && databaseURL != "":
		return app.MigrateDatabase(ctx, databaseURL)
	case len(args) == 2 && args[0] == "grant-admin" && databaseURL != "":
		return app.GrantPlatformAdmin(ctx, databaseURL, args[1])
	default:
		return errors.New("usage: DATABASE_URL=<url> fulmara serve | migrate | grant-admin <email>")
	}
}

func runServer(ctx context.Context) error {
	settings, settingsError := config.Parse(env.ToMap(os.Environ()))
	production, productionError := env.ParseAs[productionConfig]()
	if err := errors.Join(settingsError, productionError); err != nil {
		return err
	}
	emailSender, err := email.NewSMTPSender(production.SMTP)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	sources, err := app.CreateSources(settings.Monitoring, clock.System{}, logger)
	if err != nil {
		return err
	}
	bucket, err := openBucket(ctx, production.StorageURL)
	if err != nil {
		return fmt.Errorf("open STORAGE_URL: %w", err)
	}
	err = app.RunServer(ctx, settings, app.Dependencies{
		Clock:           clock.System{},
		Logger:          logger,
		Bucket:          bucket,
		EmailSender:     emailSender,
		OrderActivation: plan.ManualActivation{},
		Sources:         sources,
	})
	return errors.Join(err, bucket.Close())
}

func openBucket(ctx context.Context, storageURL string) (*blob.Bucket, error) {
	var openers blob.URLMux
	// By default a file is written in TMPDIR and renamed, which fails on a mounted volume.
	openers.RegisterBucket(fileblob.Scheme, &fileblob.URLOpener{Options: fileblob.Options{NoTempDir: true}})
	openers.RegisterBucket(s3blob.Scheme, &s3blob.URLOpener{})
	return openers.OpenBucket(ctx, storageURL)
}

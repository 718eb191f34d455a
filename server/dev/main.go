// Command dev is the development server. It needs only PostgreSQL: Redis runs in the process,
// e-mail is written to files, the weather is simulated, and an order is activated at once.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"

	"github.com/alicebob/miniredis/v2"
	"github.com/caarlos0/env/v11"
	"gocloud.dev/blob/fileblob"

	"fulmara/dev/filemailer"
	"fulmara/dev/simulator"
	"fulmara/internal/app"
	"fulmara/internal/clock"
	"fulmara/internal/config"
)

type immediateActivation struct{}

func (immediateActivation) IsImmediate() bool { return true }

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:])
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args []string) error {
	environment := readEnvironment()
	databaseURL := environment["DATABASE_URL"]
	switch {
	case len(args) == 0:
		if err := createDatabase(ctx, databaseURL); err != nil {
			return err
		}
		return runServer(ctx, environment)
	case len(args) == 1 && args[0] == "drop-database":
		return dropDatabase(ctx, databaseURL)
	case len(args) == 2 && args[0] == "grant-admin":
		return app.GrantPlatformAdmin(ctx, databaseURL, args[1])
	default:
		return errors.New("usage: go run ./dev [drop-database | grant-admin <email>]")
	}
}

func runServer(ctx context.Context, environment map[string]string) error {
	if environment["REDIS_URL"] == "" {
		redis, err := miniredis.Run()
		if err != nil {
			return fmt.Errorf("start in-process Redis: %w", err)
		}
		defer redis.Close()
		environment["REDIS_URL"] = "redis://" + redis.Addr()
	}
	settings, err := config.Parse(environment)
	if err != nil {
		return err
	}
	simulatorSettings, err := env.ParseAsWithOptions[simulator.Config](env.Options{Environment: environment})
	if err != nil {
		return err
	}
	dataDirectory := environment["DEV_DATA_DIRECTORY"]
	bucket, err := fileblob.OpenBucket(filepath.Join(dataDirectory, "files"), &fileblob.Options{CreateDir: true, NoTempDir: true})
	if err != nil {
		return fmt.Errorf("open DEV_DATA_DIRECTORY %s: %w", dataDirectory, err)
	}
	err = app.RunServer(ctx, settings, app.Dependencies{
		Clock:           clock.System{},
		Logger:          slog.New(slog.NewTextHandler(os.Stdout, nil)),
		Bucket:          bucket,
		EmailSender:     filemailer.New(filepath.Join(dataDirectory, "mail")),
		OrderActivation: immediateActivation{},
		Sources:         simulator.CreateSources(simulatorSettings, clock.System{}),
	})
	return errors.Join(err, bucket.Close())
}

// Package config declares the server's settings, which come from environment variables.
package config

import (
	"errors"
	"fmt"

	"github.com/caarlos0/env/v11"
)

const minSecretLength = 32

// Config holds the settings that every entry point shares.
type Config struct {
	DatabaseURL            string `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	RedisURL               string `env:"REDIS_URL,notEmpty"`

	Host           string   `env:"LISTEN_HOST"`
	Port           int      `env:"PORT" envDefault:"8080"`
	PublicURL      string   `env:"PUBLIC_URL,notEmpty"`
	MetricsAddress string   `env:"METRICS_ADDRESS"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	AllowedOrigins []string `env:"ALLOWED_ORIGINS"`

	JWTSecret    string `env:"JWT_SECRET,notEmpty"`
	IngestAPIKey string `env:"INGEST_API_KEY"`
	BcryptCost   int    `env:"BCRYPT_COST" envDefault:"12"`

	RunJobs bool `env:"RUN_JOBS" envDefault:"true"`

	Subscription Subscription
	Monitoring   Monitoring
}

// Parse reads the settings from environment, and reports all the missing ones at once.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if config.JWTSecret != "" && len(config.JWTSecret) < minSecretLength {
		err = errors.Join(err, fmt.Errorf("JWT_SECRET must have at least %d characters", minSecretLength))
	}
	return config, err
}

package main

import (
	"cmp"
	"maps"
	"os"

	"github.com/caarlos0/env/v11"
)

// readEnvironment returns the process's variables over the development defaults.
func readEnvironment() map[string]string {
	environment := map[string]string{
		"DATABASE_URL":       "postgres://postgres@127.0.0.1:5432/fulmara_dev",
		"PUBLIC_URL":         "http://localhost:" + cmp.Or(os.Getenv("PORT"), "8080"),
		"ALLOWED_ORIGINS":    "*",
		"JWT_SECRET":         "development-only-secret-0123456789",
		"INGEST_API_KEY":     "dev-ingest-key",
		"BCRYPT_COST":        "8",
		"PLAN_PRICES":        "customer:9,pro_solo:39,pro_team:129",
		"DEV_DATA_DIRECTORY": ".data",
		// Around the demo data's two northern sites.
		"DEV_STORM_AREA": "45.85,4.55,46.05,4.75",
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	return environment
}

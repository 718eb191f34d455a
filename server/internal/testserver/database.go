package testserver

import (
	"cmp"
	"context"
	"database/sql"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"fulmara/internal/database"
	"fulmara/migrations"
)

// GetAdminDatabaseURL returns the address of a PostgreSQL role that can create roles and databases.
func GetAdminDatabaseURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), "postgres://postgres@127.0.0.1:5432/postgres")
}

// CreateDatabase clones a migrated template and returns the clone's URL. It is dropped if the test passes.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	return CreateDatabaseWithMigrator(t, schemaMigrator{})
}

// CreateDatabaseWithMigrator is CreateDatabase for a template that migrator prepares.
func CreateDatabaseWithMigrator(t testing.TB, migrator pgtestdb.Migrator) string {
	t.Helper()
	admin, err := pgx.ParseConfig(GetAdminDatabaseURL())
	require.NoError(t, err)
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      admin.Host,
		Port:                      strconv.Itoa(int(admin.Port)),
		User:                      admin.User,
		Password:                  admin.Password,
		Database:                  "postgres",
		Options:                   "sslmode=disable",
		ForceTerminateConnections: true,
	}, migrator).URL()
}

type schemaMigrator struct{}

func (schemaMigrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (schemaMigrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return database.Migrate(ctx, pool)
}

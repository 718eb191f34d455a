package migrations_test

import (
	"context"
	"database/sql"
	"net/http"
	"os"
	"slices"
	"testing"

	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/app"
	"fulmara/internal/testserver"
)

// The dump holds the demo data of release 1.0.0, with testserver.Password for every account.
const dumpPath = "testdata/1.0.0.sql"

type dumpLoader struct{}

func (dumpLoader) Hash() (string, error) {
	return common.HashFile(dumpPath)
}

func (dumpLoader) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	statements, err := os.ReadFile(dumpPath)
	if err != nil {
		return err
	}
	_, err = pool.ExecContext(ctx, string(statements))
	return err
}

func startOnReleasedDatabase(t *testing.T) *testserver.Server {
	databaseURL := testserver.CreateDatabaseWithMigrator(t, dumpLoader{})
	require.NoError(t, app.MigrateDatabase(t.Context(), databaseURL))
	return testserver.Start(t, testserver.WithEnvironment("DATABASE_URL", databaseURL))
}

func queryTexts(server *testserver.Server, query string) []string {
	var texts []string
	require.NoError(server.T, server.DB.Raw(query).Scan(&texts).Error)
	require.NotEmpty(server.T, texts, query)
	return texts
}

// This fails when a released migration has been edited.
func TestReleasedDatabaseMigratesToTheSchemaOfANewOne(t *testing.T) {
	const schemaQuery = `
		SELECT concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default)
		FROM information_schema.columns WHERE table_schema = 'public'
		UNION ALL SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
		UNION ALL SELECT conname FROM pg_constraint WHERE connamespace = 'public'::regnamespace
		UNION ALL SELECT pg_get_triggerdef(oid) FROM pg_trigger WHERE NOT tgisinternal
		UNION ALL SELECT pg_get_functiondef(oid) FROM pg_proc WHERE pronamespace = 'public'::regnamespace`

	assert.ElementsMatch(t, queryTexts(testserver.Start(t), schemaQuery), queryTexts(startOnReleasedDatabase(t), schemaQuery))
}

func TestUsersOfAReleasedDatabaseCanReadEveryRecord(t *testing.T) {
	server := startOnReleasedDatabase(t)
	var clients []*testserver.Client
	for _, address := range queryTexts(server, "SELECT email FROM users") {
		session := testserver.Decode[api.Session](server.SubmitSignIn(address, testserver.Password), http.StatusOK)
		clients = append(clients, server.NewClient(session.Token))
	}

	for _, table := range []string{"sites", "installations", "inspections", "defects", "studies", "reports", "alerts", "sensors", "conversations"} {
		for _, id := range queryTexts(server, "SELECT id::text FROM "+table) {
			path := "/" + table + "/" + id
			canRead := func(client *testserver.Client) bool { return client.Get(path).Status == http.StatusOK }
			assert.True(t, slices.ContainsFunc(clients, canRead), path)
		}
	}
}

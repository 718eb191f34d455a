//go:build faults

package faults

import (
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"fulmara/internal/email/emailtest"
	"fulmara/internal/testserver"
)

const (
	outageDuration  = 2 * time.Second
	applicationName = "fulmara-under-test"
)

// cluster is two production processes on one database, one Redis and one SMTP server.
type cluster struct {
	loadBalancer
	t          *testing.T
	setup      *testserver.Server
	binaryPath string
	redisPort  string
	killRedis  func()
	smtpServer *emailtest.Server
}

func startCluster(t *testing.T, setup *testserver.Server) *cluster {
	c := &cluster{
		t: t, setup: setup, binaryPath: testserver.BuildProductionBinary(t),
		redisPort: testserver.FindFreePort(t), smtpServer: emailtest.StartServer(t),
	}
	c.killRedis = testserver.StartRedis(t, c.redisPort)
	c.startInstance(0)
	c.startInstance(1)
	return c
}

func (c *cluster) startInstance(index int) {
	c.instances[index].Store(c.setup.StartProcess(c.binaryPath, c.smtpServer.GetConfig(),
		testserver.WithEnvironment("REDIS_URL", "redis://127.0.0.1:"+c.redisPort),
		testserver.WithEnvironment("RUN_JOBS", "true"),
		testserver.WithEnvironment("PGAPPNAME", applicationName)))
}

func (c *cluster) restartInstance(index int) {
	c.instances[index].Load().Stop()
	time.Sleep(outageDuration)
	c.startInstance(index)
}

func (c *cluster) wipeRedis() {
	c.killRedis()
	time.Sleep(outageDuration)
	c.killRedis = testserver.StartRedis(c.t, c.redisPort)
}

func (c *cluster) restartSMTP() {
	c.smtpServer.Stop()
	time.Sleep(outageDuration)
	c.smtpServer.Start(c.t)
}

func (c *cluster) dropDatabaseConnections() {
	for range 4 {
		c.waitForActiveRequest()
		require.NotEmpty(c.t, queryColumn[bool](c, `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
			WHERE datname = current_database() AND application_name = $1`, applicationName))
		time.Sleep(outageDuration / 4)
	}
}

func queryColumn[T any](c *cluster, query string, args ...any) []T {
	ctx := c.t.Context()
	connection, err := pgx.Connect(ctx, c.setup.DatabaseURL)
	require.NoError(c.t, err)
	defer connection.Close(ctx)
	rows, err := connection.Query(ctx, query, args...)
	require.NoError(c.t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[T])
	require.NoError(c.t, err)
	return values
}

package accesstest

import (
	"context"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/event"
	"fulmara/internal/testserver"
)

// hashTables returns a digest of each table that holds users' records.
func hashTables(t *testing.T, server *testserver.Server) map[string]string {
	var rows []struct{ Name, Digest string }
	require.NoError(t, server.DB.Raw(`
		SELECT tablename AS name,
			md5(query_to_xml(format('SELECT t::text FROM %I t ORDER BY 1', tablename), false, false, '')::text) AS digest
		FROM pg_tables
		WHERE schemaname = 'public' AND tablename <> 'rate_limit_windows' AND tablename NOT LIKE 'outbox%'`).Scan(&rows).Error)
	digests := map[string]string{}
	for _, row := range rows {
		digests[row.Name] = row.Digest
	}
	return digests
}

// recordEvents returns a function that lists the events published since this call.
func recordEvents(t *testing.T, server *testserver.Server) func() []string {
	connection, err := pgx.Connect(t.Context(), server.DatabaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, connection.Close(context.Background())) })
	_, err = connection.Exec(t.Context(), "LISTEN end_marker; LISTEN "+event.Channel)
	require.NoError(t, err)

	return func() (payloads []string) {
		server.ExecuteSQL("NOTIFY end_marker")
		for {
			notification, err := connection.WaitForNotification(t.Context())
			require.NoError(t, err)
			if notification.Channel != event.Channel {
				return payloads
			}
			payloads = append(payloads, notification.Payload)
		}
	}
}

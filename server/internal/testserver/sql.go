package testserver

import "github.com/stretchr/testify/require"

// ExecuteSQL runs a statement that prepares a test.
func (s *Server) ExecuteSQL(statement string, args ...any) {
	s.T.Helper()
	require.NoError(s.T, s.DB.Exec(statement, args...).Error)
}

// CountRows returns the number of rows of a table that match the condition, such as "true".
func (s *Server) CountRows(table, condition string, args ...any) int {
	s.T.Helper()
	var rowCount int64
	require.NoError(s.T, s.DB.Table(table).Where(condition, args...).Count(&rowCount).Error)
	return int(rowCount)
}

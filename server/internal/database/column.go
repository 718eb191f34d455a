package database

import "gorm.io/gorm/clause"

// Column binds one value of each row as a PostgreSQL array, for a statement that unnests several.
func Column[Row, Value any](rows []Row, getValue func(Row) Value) clause.Expression {
	values := make([]Value, len(rows))
	for index, row := range rows {
		values[index] = getValue(row)
	}
	return Array(values)
}

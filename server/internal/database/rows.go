package database

import (
	"encoding/json"
	"fmt"
	"strings"

	"gorm.io/gorm"
)

// InsertRows inserts rows with one statement. Row is a GORM model whose JSON keys are its column
// names. The rows travel as one JSON parameter, which takes a fraction of the time that binding
// each value takes, and gives every row count the same prepared statement.
func InsertRows[Row any](tx *gorm.DB, rows []*Row) error {
	return writeRows(tx, rows, func([]string) string { return "" })
}

// OverwriteRows replaces the stored rows that have the IDs of rows. The caller ensures that each
// exists: the statement is an upsert, because that always finds its rows through the primary key.
func OverwriteRows[Row any](tx *gorm.DB, rows []*Row) error {
	return writeRows(tx, rows, func(columns []string) string {
		return fmt.Sprintf("ON CONFLICT (id) DO UPDATE SET (%s) = (excluded.%s)",
			strings.Join(columns, ", "), strings.Join(columns, ", excluded."))
	})
}

func writeRows[Row any](tx *gorm.DB, rows []*Row, buildConflictClause func(columns []string) string) error {
	if len(rows) == 0 {
		return nil
	}
	model := gorm.Statement{DB: tx}
	if err := model.Parse(rows); err != nil {
		return fmt.Errorf("parse model %T: %w", rows, err)
	}
	encoded, err := json.Marshal(rows)
	if err != nil {
		return fmt.Errorf("encode rows of %s: %w", model.Table, err)
	}
	columns := model.Schema.DBNames
	statement := fmt.Sprintf("INSERT INTO %[1]s (%[2]s) SELECT %[2]s FROM jsonb_populate_recordset(NULL::%[1]s, ?) %[3]s",
		model.Table, strings.Join(columns, ", "), buildConflictClause(columns))
	return tx.Exec(statement, string(encoded)).Error
}

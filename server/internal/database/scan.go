package database

import "gorm.io/gorm"

// ScanOne runs query and returns its first row, or errMissing if it has none.
func ScanOne[Row any](query *gorm.DB, errMissing error) (Row, error) {
	var row Row
	result := query.Scan(&row)
	if result.Error == nil && result.RowsAffected == 0 {
		return row, errMissing
	}
	return row, result.Error
}

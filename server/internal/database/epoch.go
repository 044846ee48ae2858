package database

import "gorm.io/gorm"

// GetEpoch returns the identifier of the database's history. A device that sees a new epoch
// discards its cursors.
func GetEpoch(tx *gorm.DB) (string, error) {
	var epoch string
	err := tx.Raw("SELECT epoch::text FROM server_state").Scan(&epoch).Error
	return epoch, err
}

// RotateEpoch replaces the epoch with a random value and returns it.
func RotateEpoch(tx *gorm.DB) (string, error) {
	var epoch string
	err := tx.Raw("UPDATE server_state SET epoch = gen_random_uuid() RETURNING epoch::text").Scan(&epoch).Error
	return epoch, err
}

package push

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ListDeviceNames returns the user's registered devices, the most recently seen first.
func ListDeviceNames(tx *gorm.DB, userID uuid.UUID) ([]string, error) {
	names := []string{}
	err := tx.Table("push_devices").Joins("JOIN sessions ON sessions.id = session_id").
		Where("user_id = ?", userID).Order("registered_at DESC, name").Pluck("name", &names).Error
	if err != nil {
		return nil, fmt.Errorf("list push devices of user %s: %w", userID, err)
	}
	return names, nil
}

package alert

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"fulmara/internal/model"
)

// RegisterDevice records that the device of a session can show notifications.
func (s *Service) RegisterDevice(ctx context.Context, sessionID uuid.UUID, name string) error {
	device := model.PushDevice{SessionID: sessionID, Name: name, RegisteredAt: s.Clock.Now()}
	if err := s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&device).Error; err != nil {
		return fmt.Errorf("register the device of session %s: %w", sessionID, err)
	}
	return nil
}

// UnregisterDevice undoes RegisterDevice.
func (s *Service) UnregisterDevice(ctx context.Context, sessionID uuid.UUID) error {
	if err := s.DB.WithContext(ctx).Delete(&model.PushDevice{SessionID: sessionID}).Error; err != nil {
		return fmt.Errorf("unregister the device of session %s: %w", sessionID, err)
	}
	return nil
}

// Package sensor pairs sensors with installations, stores their readings and reports their faults.
package sensor

import (
	"crypto/rand"
	"crypto/sha256"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fulmara/internal/clock"
	"fulmara/internal/event"
	"fulmara/internal/model"
	"fulmara/internal/ratelimit"
)

// Service holds the sensor operations and jobs.
type Service struct {
	DB        *gorm.DB
	Clock     clock.Clock
	Limiter   ratelimit.Limiter
	PublicURL string
}

// generateKey returns a key of 130 random bits, for which a hash needs no salt or secret.
func generateKey() string {
	return "fsk_" + rand.Text()
}

func hashKey(key string) []byte {
	hash := sha256.Sum256([]byte(key))
	return hash[:]
}

// loadSensor does not find a revoked sensor.
func loadSensor(tx *gorm.DB, id uuid.UUID) (model.Sensor, error) {
	var sensor model.Sensor
	if err := tx.Take(&sensor, "id = ? AND revoked_at IS NULL", id).Error; err != nil {
		return model.Sensor{}, fmt.Errorf("load sensor %s: %w", id, err)
	}
	return sensor, nil
}

func lockSensor(tx *gorm.DB, id uuid.UUID) (model.Sensor, error) {
	return loadSensor(tx.Clauses(clause.Locking{Strength: "UPDATE"}), id)
}

// saveSensor writes a locked sensor and refreshes the apps that show it.
func saveSensor(tx *gorm.DB, sensor model.Sensor) error {
	if err := tx.Select("*").Updates(&sensor).Error; err != nil {
		return fmt.Errorf("update sensor %s: %w", sensor.ID, err)
	}
	return event.PublishSiteChanges(tx, sensor.SiteID)
}

package installation

import (
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/counter"
	"fulmara/internal/datecheck"
	"fulmara/internal/installationwrite"
	"fulmara/internal/model"
)

func (s *Service) applyInput(tx *gorm.DB, installation *model.Installation, site model.Site, input api.InstallationInput) error {
	inspections, err := installationwrite.LoadInspectionDates(tx, installation.ID)
	if err != nil {
		return err
	}
	return installationwrite.ApplyInput(installation, input, site, inspections, s.Clock.Now())
}

// recordCounterInput adds input's counter reading to the history, unless it is the current one.
func (s *Service) recordCounterInput(tx *gorm.DB, installation model.Installation, input api.InstallationInput) error {
	if input.CounterReading == nil {
		return nil
	}
	if installation.CounterReading != nil && *installation.CounterReading == *input.CounterReading {
		return nil
	}
	readAt, err := datecheck.ResolvePastTime("counterReadAt", input.CounterReadAt, s.Clock.Now())
	if err != nil {
		return err
	}
	return counter.RecordReading(tx, model.CounterReading{
		InstallationID: installation.ID,
		ReadAt:         readAt,
		Value:          *input.CounterReading,
		Source:         api.CounterReadingSourceManual,
	})
}

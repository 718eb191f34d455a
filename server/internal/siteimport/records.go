package siteimport

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"fulmara/internal/model"
	"fulmara/internal/schedule"
	"fulmara/internal/sitesheet"
)

// siteRecord is a site as the rows so far leave it.
type siteRecord struct {
	model.Site
	isStored  bool
	isChanged bool
	// refusalCode is the error of a row that changes the site. It is empty when the actor may.
	refusalCode string
	// fileID is the value of the site id column in the site's rows. It can be another account's id.
	fileID string
	// firstRowNumber is 0, and fileValues nil, until a valid row describes the site.
	firstRowNumber int
	fileValues     sitesheet.Values
	installations  []*installationRecord

	// The siteIndex maintains the rest.
	identity  siteIdentity
	indexKeys []siteKey
	// isPositionListed marks a site whose name and exact coordinates are those of a row.
	isPositionListed bool
}

// installationRecord is an installation as the rows so far leave it.
type installationRecord struct {
	model.Installation
	// stored is nil for an installation that the import creates.
	stored    *model.Installation
	isChanged bool
	// fileID is the installation's id when the file lists it.
	fileID string
	// foldedName spares a site with many installations from folding every name for every row.
	foldedName string
	// rowNumber is 0 until a row describes the installation.
	rowNumber int
}

// generateID returns ids that sort in the order of the rows.
func generateID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

// hasChanges reports whether the import writes the site or one of its installations.
func (s *siteRecord) hasChanges() bool {
	return s.isChanged || slices.ContainsFunc(s.installations, func(installation *installationRecord) bool { return installation.isChanged })
}

// listNewOverdueDates returns the past due dates that the import gives to the site's installations.
func (s *siteRecord) listNewOverdueDates(now time.Time) []time.Time {
	var dates []time.Time
	for _, installation := range s.installations {
		isNewDate := installation.stored == nil || !installation.stored.PeriodicDueOn.Equal(installation.PeriodicDueOn)
		if isNewDate && installation.PeriodicDueOn.Before(schedule.GetToday(now, s.TimeZone)) {
			dates = append(dates, installation.PeriodicDueOn)
		}
	}
	return dates
}

package schedule

import (
	"cmp"
	"time"

	"fulmara/internal/model"
)

// ComputePeriodicDueOn counts the inspection interval from the last inspection, else from the
// install date. With neither, the inspection is due on the day the installation was recorded.
func ComputePeriodicDueOn(installation model.Installation, timeZone string) time.Time {
	startDate := cmp.Or(installation.LastInspectionOn, installation.InstalledOn)
	if startDate == nil {
		return GetToday(installation.CreatedAt, timeZone)
	}
	return AddMonths(*startDate, int(installation.InspectionIntervalMonths))
}

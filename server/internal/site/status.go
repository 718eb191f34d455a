package site

import (
	"time"

	"fulmara/internal/api"
	"fulmara/internal/schedule"
)

// An unread strike alert sets the status for this long.
const alertStatusDuration = 24 * time.Hour

func computeStatus(row siteRow, now time.Time) api.SiteStatus {
	switch {
	case row.HasUnreadStrikeAlert:
		return api.SiteStatusAlert
	case row.OpenDefectCount > 0:
		return api.SiteStatusDefect
	case countOverdueDays(row, now) != nil:
		return api.SiteStatusDue
	default:
		return api.SiteStatusOk
	}
}

// countOverdueDays returns nil unless the next inspection is before today in the site's time zone.
func countOverdueDays(row siteRow, now time.Time) *int {
	today := schedule.GetToday(now, row.TimeZone)
	if row.NextInspectionOn == nil || !row.NextInspectionOn.Before(today) {
		return nil
	}
	return new(schedule.CountDays(*row.NextInspectionOn, today))
}

// computeLabels returns the conditions that stay visible whatever the status, the most urgent first.
func computeLabels(row siteRow, monitoringState api.MonitoringState) []api.SiteLabel {
	labels := []api.SiteLabel{}
	if row.StrikeDueOn != nil {
		labels = append(labels, api.SiteLabelCheckAfterStrike)
	}
	if row.HasSensorFault {
		labels = append(labels, api.SiteLabelSensorFault)
	}
	if row.NeverInspectedCount > 0 {
		labels = append(labels, api.SiteLabelNeverInspected)
	}
	if row.InstallationCount == 0 {
		labels = append(labels, api.SiteLabelNoInstallation)
	}
	if row.LocationPrecision != nil && *row.LocationPrecision == api.LocationPrecisionLocality {
		labels = append(labels, api.SiteLabelApproximateLocation)
	}
	if monitoringState != api.MonitoringStateLive {
		labels = append(labels, api.SiteLabelNotMonitored)
	}
	return labels
}

package site

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/model"
)

var june14 = time.Date(2027, time.June, 14, 0, 0, 0, 0, time.UTC)

func TestStatusIsTheMostUrgentCondition(t *testing.T) {
	for expectedStatus, row := range map[api.SiteStatus]siteRow{
		api.SiteStatusAlert:  {NextInspectionOn: &june14, OpenDefectCount: 1, HasUnreadStrikeAlert: true},
		api.SiteStatusDefect: {NextInspectionOn: &june14, OpenDefectCount: 1},
		api.SiteStatusDue:    {NextInspectionOn: &june14},
		api.SiteStatusOk:     {},
	} {
		assert.Equal(t, expectedStatus, computeStatus(row, june14.AddDate(0, 0, 1)))
	}
}

func TestSiteBecomesDueAtMidnightInItsOwnTimeZone(t *testing.T) {
	now := june14.Add(23 * time.Hour)
	for timeZone, expectedStatus := range map[string]api.SiteStatus{
		"Europe/Paris":       api.SiteStatusDue,
		"America/Martinique": api.SiteStatusOk,
	} {
		row := siteRow{Site: model.Site{TimeZone: timeZone}, NextInspectionOn: &june14}
		assert.Equal(t, expectedStatus, computeStatus(row, now), timeZone)
	}
}

func TestEachConditionHasItsLabel(t *testing.T) {
	for expectedLabel, row := range map[api.SiteLabel]siteRow{
		api.SiteLabelCheckAfterStrike: {InstallationCount: 1, StrikeDueOn: &june14},
		api.SiteLabelSensorFault:      {InstallationCount: 1, HasSensorFault: true},
		api.SiteLabelNeverInspected:   {InstallationCount: 1, NeverInspectedCount: 1},
		api.SiteLabelNoInstallation:   {},
	} {
		assert.Equal(t, []api.SiteLabel{expectedLabel}, computeLabels(row, api.MonitoringStateLive))
	}
}

func TestSiteIsLabelledNotMonitoredWhenItsSourceIsStale(t *testing.T) {
	labels := computeLabels(siteRow{InstallationCount: 1}, api.MonitoringStateStale)

	assert.Equal(t, []api.SiteLabel{api.SiteLabelNotMonitored}, labels)
}

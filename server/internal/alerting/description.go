package alerting

import (
	"strings"
	"time"

	"fulmara/internal/api"
	"fulmara/internal/email"
	"fulmara/internal/locale"
	"fulmara/internal/schedule"
)

// description collects the sentences about one alert in one language.
type description struct {
	language  api.Language
	alert     DetailedAlert
	titleID   string
	sentences []string
}

func describeAlert(language api.Language, alert DetailedAlert) email.Item {
	text := description{language: language, alert: alert}
	switch alert.Kind {
	case api.AlertKindStrike:
		text.describeStrikes(*alert.Details.Strike)
	case api.AlertKindStorm:
		text.describeStorm(*alert.Details.Storm)
	case api.AlertKindSensorFault:
		text.describeSensorFault(*alert.Details.SensorFault)
	case api.AlertKindDue:
		text.describeDueDate(*alert.Details.Due)
	}
	title := locale.Translate(language, "alert.title."+text.titleID, locale.Params{"Site": alert.SiteName})
	if alert.IsSimulated {
		title = locale.Translate(language, "alert.simulated", locale.Params{"Title": title})
	}
	return email.Item{Title: title, Detail: strings.Join(text.sentences, " ")}
}

func (d *description) addSentence(id string, params locale.Params) {
	d.sentences = append(d.sentences, locale.Translate(d.language, "alert.detail."+id, params))
}

// formatTime writes an instant in the site's time zone, and names that zone.
func (d *description) formatTime(instant time.Time) string {
	localTime := instant.In(schedule.GetLocation(d.alert.TimeZone))
	return locale.FormatDate(d.language, localTime) + ", " + localTime.Format("15:04 MST")
}

func (d *description) describeStrikes(summary api.StrikeSummary) {
	d.titleID = "strike"
	sentenceID := "strike"
	switch {
	case summary.GroundStrikeCount == 0:
		d.titleID, sentenceID = "activity", "activity"
	case summary.GroundStrikeCount < summary.StrikeCount:
		sentenceID = "mixed_activity"
	}
	d.addSentence(sentenceID, locale.Params{
		"GroundCount": summary.GroundStrikeCount,
		"Count":       summary.StrikeCount,
		"Distance":    locale.FormatNumber(d.language, summary.NearestDistanceM/1000, 2),
		"Time":        d.formatTime(d.alert.OccurredAt),
	})
	if summary.PeakCurrentKA != nil {
		d.addSentence("peak_current", locale.Params{"Current": locale.FormatNumber(d.language, *summary.PeakCurrentKA, 1)})
	}
	if summary.SimulatedCount > 0 && !d.alert.IsSimulated {
		d.addSentence("partly_simulated", nil)
	}
}

func (d *description) describeStorm(storm api.StormDetails) {
	d.titleID = "storm_report"
	if storm.IsForecast {
		d.titleID = "storm_forecast"
	}
	hazards := make([]string, len(storm.Hazards))
	for index, hazard := range storm.Hazards {
		hazards[index] = locale.Translate(d.language, "alert.hazard."+string(hazard), nil)
	}
	d.addSentence(d.titleID, locale.Params{"Hazards": strings.Join(hazards, ", "), "Time": d.formatTime(storm.StartsAt)})
	if storm.GustKmh != nil {
		d.addSentence("gusts", locale.Params{"Speed": locale.FormatNumber(d.language, *storm.GustKmh, 0)})
	}
}

func (d *description) describeSensorFault(fault api.SensorFaultDetails) {
	d.titleID = "sensor_fault"
	d.addSentence("fault_"+string(fault.Reason), nil)
	if fault.EarthOhm != nil {
		d.addSentence("earth_reading", locale.Params{"Resistance": *fault.EarthOhm})
	}
	if fault.InstallationName != nil {
		d.addSentence("installation", locale.Params{"Name": *fault.InstallationName})
	}
}

func (d *description) describeDueDate(due api.DueDetails) {
	d.titleID = "due"
	if due.IsLate {
		d.titleID = "late"
	}
	d.addSentence(d.titleID, locale.Params{"Date": locale.FormatDate(d.language, due.DueOn.Time)})
}

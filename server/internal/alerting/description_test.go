package alerting

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/locale"
	"fulmara/internal/model"
)

var eventTime = time.Date(2027, time.January, 8, 2, 30, 0, 0, time.UTC)

var descriptionCases = []struct {
	kind            api.AlertKind
	details         api.SiteEventDetails
	expectedEnglish string
}{
	{
		api.AlertKindStrike,
		api.SiteEventDetails{Strike: &api.StrikeSummary{StrikeCount: 3, GroundStrikeCount: 3, SimulatedCount: 1, NearestDistanceM: 1200}},
		"Lightning strike near Depot / 3 strikes from 7 January 2027, 22:30 AST, the nearest 1.2 km away. These figures include simulated strikes.",
	},
	{
		api.AlertKindStrike,
		api.SiteEventDetails{Strike: &api.StrikeSummary{StrikeCount: 1, NearestDistanceM: 4000}},
		"Lightning activity near Depot / 1 flash about 4 km away on 7 January 2027, 22:30 AST. It may not have reached the ground.",
	},
	{
		api.AlertKindStorm,
		api.SiteEventDetails{Storm: &api.StormDetails{
			Hazards: []api.StormHazard{api.StormHazardThunder, api.StormHazardWind}, StartsAt: eventTime, IsForecast: true, GustKmh: new(104.4),
		}},
		"Severe weather forecast at Depot / Expected from 7 January 2027, 22:30 AST: thunderstorm, strong wind. Gusts up to 104 km/h.",
	},
	{
		api.AlertKindSensorFault,
		api.SiteEventDetails{SensorFault: &api.SensorFaultDetails{
			Reason: api.SensorFaultReasonEarthResistance, EarthOhm: new(12.8), InstallationName: new("North rod"),
		}},
		"Sensor fault at Depot / The earth resistance is above the limit. Reading: 12.8 Ω. Installation: North rod.",
	},
	{
		api.AlertKindDue,
		api.SiteEventDetails{Due: &api.DueDetails{DueOn: api.Date{Time: eventTime}, IsLate: true}},
		"Inspection overdue at Depot / The inspection was due by 8 January 2027.",
	},
}

func describeInMartinique(language api.Language, kind api.AlertKind, details api.SiteEventDetails) string {
	item := describeAlert(language, DetailedAlert{
		Alert: model.Alert{Kind: kind}, SiteName: "Depot", TimeZone: "America/Martinique", OccurredAt: eventTime, Details: details,
	})
	return item.Title + " / " + item.Detail
}

func TestDescriptionGivesTheFiguresInTheSitesTimeZone(t *testing.T) {
	for _, testCase := range descriptionCases {
		assert.Equal(t, testCase.expectedEnglish, describeInMartinique(api.LanguageEn, testCase.kind, testCase.details))
	}
}

func TestDescriptionHasNoMissingValueInAnyLanguage(t *testing.T) {
	for _, language := range locale.Languages {
		for _, testCase := range descriptionCases {
			assert.NotContains(t, describeInMartinique(language, testCase.kind, testCase.details), "<no value>")
		}
	}
}

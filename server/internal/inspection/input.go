package inspection

import (
	"slices"
	"time"

	"fulmara/internal/api"
	"fulmara/internal/datecheck"
	"fulmara/internal/model"
	"fulmara/internal/optional"
	"fulmara/internal/schedule"
	"fulmara/internal/textfold"
)

// A date has ended in every time zone this long after its midnight UTC. A phone can be in another
// time zone than the site.
const latestDayEndOffset = 36 * time.Hour

// applyInput validates input and copies it to inspection. A final inspection also gets its result.
func (s *Service) applyInput(inspection *model.Inspection, actor model.User, target inspectionTarget, input api.InspectionInput) error {
	inspection.Date = input.Date.Time
	inspection.Kind = input.Kind
	inspection.State = input.State
	inspection.Items = normalizeItems(input.Items)
	inspection.Defects = optional.GetList(input.Defects)
	inspection.Instrument = textfold.TrimOptional(input.Instrument)
	inspection.AccompaniedBy = textfold.TrimOptional(input.AccompaniedBy)
	inspection.Note = textfold.TrimOptional(input.Note)
	inspection.AuthorID = &actor.ID
	inspection.AuthorName = actor.DisplayName
	earthItem, _ := inspection.FindItem(api.InspectionItemKeyEarthResistance)
	inspection.EarthOhm = earthItem.Value

	if err := validateAnswers(*inspection); err != nil {
		return err
	}
	if input.State == api.InspectionStateDraft {
		return datecheck.RequirePlausibleYear("date", inspection.Date)
	}
	finishedAt, err := resolveFinishedAt(input, s.Clock.Now(), target.site.TimeZone)
	if err != nil {
		return err
	}
	inspection.FinishedAt = &finishedAt
	computeResult(inspection, target.installation)
	return nil
}

// normalizeItems trims the notes and sets the value of a measured item to its highest measurement.
func normalizeItems(items []api.InspectionItem) []api.InspectionItem {
	normalized := make([]api.InspectionItem, len(items))
	for index, item := range items {
		item.Note = textfold.TrimOptional(item.Note)
		var values []float64
		for _, measurement := range optional.GetList(item.Measurements) {
			if measurement.ValueOhm != nil {
				values = append(values, *measurement.ValueOhm)
			}
		}
		if len(values) > 0 {
			item.Value = new(slices.Max(values))
		}
		normalized[index] = item
	}
	return normalized
}

// resolveFinishedAt takes the start of the day for a past date that has no time or was finished on
// a later day, so that the inspection clears no strike that may have followed it.
func resolveFinishedAt(input api.InspectionInput, now time.Time, timeZone string) (time.Time, error) {
	today := schedule.GetToday(now, timeZone)
	if err := datecheck.RequirePastDate("date", input.Date.Time, today); err != nil {
		return time.Time{}, err
	}
	finishedAt, err := datecheck.ResolvePastTime("finishedAt", input.FinishedAt, now)
	if err != nil {
		return time.Time{}, err
	}
	if (input.FinishedAt == nil && input.Date.Before(today)) || finishedAt.Sub(input.Date.Time) >= latestDayEndOffset {
		return schedule.GetStartOfDay(input.Date.Time, timeZone), nil
	}
	return finishedAt, nil
}

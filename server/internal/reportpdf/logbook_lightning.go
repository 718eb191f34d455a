package reportpdf

import (
	"cmp"
	"slices"
	"time"

	"fulmara/internal/coverage"
	"fulmara/internal/locale"
	"fulmara/internal/model"
	"fulmara/internal/pdf"
)

// LightningHistory holds the lightning near a site in one period, oldest first.
type LightningHistory struct {
	// StrikeDays holds no simulated strike.
	StrikeDays []model.StrikeDay
	// Sources are those that are configured now, so a strike day can name another.
	Sources []model.FeedSource
	Gaps    []coverage.Gap
}

type lightningSections struct {
	writer
	LightningHistory
	period Period
}

// buildMetric gives an exact number of days only for a period without a gap.
func (s lightningSections) buildMetric() pdf.Fact {
	days := map[time.Time]bool{}
	for _, strikeDay := range s.StrikeDays {
		days[strikeDay.Day] = true
	}
	dayCount := s.formatCount(len(days))
	switch {
	case len(s.Gaps) > 0 && len(days) == 0:
		dayCount = s.translate("pdf.logbook.unknown")
	case len(s.Gaps) > 0:
		dayCount = "≥" + noBreakSpace + dayCount
	}
	return s.newFact("pdf.logbook.strike_days", dayCount)
}

func (s lightningSections) hasData() bool {
	isOneGap := len(s.Gaps) == 1 && s.Gaps[0].StartedAt.Equal(s.period.StartedAt) && s.Gaps[0].EndedAt.Equal(s.period.EndedAt)
	return !isOneGap || len(s.StrikeDays) > 0
}

func (s lightningSections) listNotices() []pdf.Callout {
	if !s.hasData() {
		return []pdf.Callout{s.newWarning("pdf.logbook.not_monitored")}
	}
	var notices []pdf.Callout
	if len(s.Gaps) > 0 {
		notices = append(notices, s.newWarning("pdf.logbook.partly_monitored"))
	}
	if s.isLocationApproximate() {
		notices = append(notices, s.newWarning("pdf.logbook.approximate_location"))
	}
	return notices
}

func (s lightningSections) writeSections() {
	radius := locale.Params{"Radius": s.formatEntered(&s.site.AlertRadiusKm, "km")}
	s.AddHeading(s.translate("pdf.logbook.strikes"))
	switch {
	case !s.hasData():
		s.AddParagraph(s.translate("pdf.logbook.not_monitored"))
		return
	case len(s.StrikeDays) == 0:
		s.AddParagraph(s.translateWith("pdf.logbook.no_strike", radius))
	default:
		s.writeStrikeDays()
		s.AddFootnote(joinNonEmpty("\n", append([]string{s.translateWith("pdf.logbook.strikes_note", radius)}, s.describeSources()...)...))
	}
	if len(s.Gaps) > 0 {
		s.writeGaps()
	}
}

func (s lightningSections) writeStrikeDays() {
	labelBySourceName := map[string]string{}
	for _, source := range s.Sources {
		labelBySourceName[source.Name] = source.Label
	}
	rows := make([]pdf.Row, len(s.StrikeDays))
	for index, strikeDay := range s.StrikeDays {
		peakCurrent := s.translate("app.inspections.notMeasured")
		if strikeDay.PeakCurrentKA != nil {
			peakCurrent = s.formatQuantity(*strikeDay.PeakCurrentKA, "kA", 1)
		}
		rows[index] = pdf.Row{
			{Text: s.formatDate(strikeDay.Day), IsStrong: true},
			{Text: cmp.Or(labelBySourceName[strikeDay.Source], strikeDay.Source)},
			{Text: s.formatCount(strikeDay.StrikeCount)},
			{Text: s.formatCount(strikeDay.GroundStrikeCount)},
			{Text: s.formatDistance(strikeDay.NearestDistanceM)},
			{Text: peakCurrent},
		}
	}
	s.AddTable([]pdf.Column{
		s.newColumn("pdf.logbook.date", 4.6),
		s.newColumn("pdf.logbook.source", 3.7),
		s.newNumericColumn("pdf.logbook.strike_count", 2),
		s.newNumericColumn("pdf.logbook.ground_count", 2.4),
		s.newNumericColumn("pdf.logbook.nearest", 2.3),
		s.newNumericColumn("pdf.logbook.peak_current", 2.5),
	}, rows)
}

// describeSources returns the accuracy and the credit of each source that has a row.
func (s lightningSections) describeSources() []string {
	var descriptions []string
	for _, source := range s.Sources {
		if slices.ContainsFunc(s.StrikeDays, func(strikeDay model.StrikeDay) bool { return strikeDay.Source == source.Name }) {
			accuracy := s.translateWith("pdf.logbook.source_note", locale.Params{"Label": source.Label, "Accuracy": s.formatDistance(source.AccuracyM)})
			descriptions = append(descriptions, joinNonEmpty(" ", accuracy, source.Attribution))
		}
	}
	return descriptions
}

func (s lightningSections) writeGaps() {
	rows := make([]pdf.Row, len(s.Gaps))
	for index, gap := range s.Gaps {
		rows[index] = pdf.Row{{Text: s.formatLocalTime(gap.StartedAt)}, {Text: s.formatLocalTime(gap.EndedAt)}}
	}
	s.AddHeading(s.translate("pdf.logbook.gaps"))
	s.AddTable([]pdf.Column{s.newColumn("pdf.logbook.from", 1), s.newColumn("pdf.logbook.to", 1)}, rows)
	s.AddFootnote(s.translateWith("pdf.logbook.gaps_note", locale.Params{"TimeZone": s.site.TimeZone}))
}

func (f formatter) formatDistance(distanceM float64) string {
	const metersPerKilometer = 1000
	if distanceM < metersPerKilometer {
		return f.formatQuantity(distanceM, "m", 0)
	}
	return f.formatQuantity(distanceM/metersPerKilometer, "km", 1)
}

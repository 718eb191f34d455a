package reportpdf

import (
	"fulmara/internal/api"
	"fulmara/internal/optional"
)

func (b riskBody) writeInputs() {
	inputs := b.result.Inputs
	b.AddHeading(b.translate("app.studies.detail.inputs"))
	b.AddFacts(3,
		b.newFact("app.studies.dimensions", b.formatDimensions(inputs.LengthM, inputs.WidthM, inputs.HeightM)),
		b.newFlashDensityFact(b.result.FlashDensity),
		b.newFlashDensitySourceFact(inputs.ThunderstormDays, inputs.FlashDensitySource),
		b.newFact("app.sites.fields.locationFactor", b.formatLocationFactor(inputs.LocationFactor)),
		b.newFact("app.risk.structure.protrusion", b.formatEntered(inputs.ProtrusionHeightM, "m")),
		b.newFact("app.risk.shieldMesh", b.formatEntered(inputs.ShieldMeshWidthM, "m")),
	)
	if len(inputs.Lines) > 0 {
		b.AddHeading(b.translate("app.risk.steps.lines"))
	}
	for _, line := range inputs.Lines {
		b.writeLineInputs(line)
	}
	b.AddHeading(b.translate("app.risk.steps.zones"))
	for _, zone := range inputs.Zones {
		b.writeZoneInputs(zone)
	}
}

func (b riskBody) writeLineInputs(line api.RiskLine) {
	adjacentText := b.formatBoolean(false)
	if adjacent := line.AdjacentStructure; adjacent != nil {
		adjacentText = joinDetails(b.formatDimensions(adjacent.LengthM, adjacent.WidthM, adjacent.HeightM), b.formatLocationFactor(adjacent.LocationFactor))
	}
	b.AddSubheading(line.Name)
	b.AddFacts(3,
		b.newCategoryFact("kind", line.Kind),
		b.newFact("app.risk.lines.length", b.formatEntered(&line.LengthM, "m")),
		b.newCategoryFact("routing", line.Routing),
		b.newCategoryFact("environment", line.Environment),
		b.newCategoryFact("shielding", optional.GetOr(line.Shielding, api.LineShieldingUnshielded)),
		b.newCategoryFact("internalWiring", optional.GetOr(line.InternalWiring, api.InternalWiringLargeLoops)),
		b.newFact("app.risk.lines.withstandVoltage", b.formatNumber(line.WithstandVoltageKv, 1)),
		b.newFact("app.risk.lines.transformer", b.formatBoolean(optional.GetOr(line.HasTransformer, false))),
		b.newFact("app.risk.lines.adjacent", adjacentText),
	)
}

func (b riskBody) writeZoneInputs(zone api.RiskZone) {
	b.AddSubheading(zone.Name)
	b.AddFacts(3,
		b.newCategoryFact("occupancyType", zone.OccupancyType),
		b.newFact("app.risk.zones.personCount", b.formatCount(zone.PersonCount)),
		b.newFact("app.risk.zones.hours", b.formatEntered(&zone.HoursPerYear, "h")),
		b.newCategoryFact("fireRisk", zone.FireRisk),
		b.newCategoryFact("fireProtection", zone.FireProtection),
		b.newCategoryFact("panicLevel", zone.PanicLevel),
		b.newCategoryFact("surfaceType", zone.SurfaceType),
		b.newCategoryFact("touchProtection", zone.TouchProtection),
		b.newCategoryFact("lineTouchProtection", optional.GetOr(zone.LineTouchProtection, api.LineTouchProtectionNone)),
		b.newFact("app.risk.zones.outdoor", b.formatBoolean(zone.IsOutdoor)),
		b.newFact("app.risk.shieldMesh", b.formatEntered(zone.ShieldMeshWidthM, "m")),
	)
}

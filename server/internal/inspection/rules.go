package inspection

import (
	"maps"
	"slices"

	"fulmara/internal/api"
	"fulmara/internal/model"
)

// rod_head stands for any air termination, a roof mesh included.
var externalSystemKeys = []api.InspectionItemKey{
	api.InspectionItemKeyDownConductors,
	api.InspectionItemKeyEarthResistance,
	api.InspectionItemKeyCounter,
	api.InspectionItemKeyRodHead,
	api.InspectionItemKeySpd,
}

var keysByType = map[api.InstallationType][]api.InspectionItemKey{
	api.InstallationTypeSingleRod:   externalSystemKeys,
	api.InstallationTypeFranklinRod: externalSystemKeys,
	api.InstallationTypeEseRod:      externalSystemKeys,
	api.InstallationTypeMesh:        externalSystemKeys,
	api.InstallationTypeShieldedRoom: {
		api.InspectionItemKeyDownConductors, api.InspectionItemKeyEarthResistance, api.InspectionItemKeySpd,
	},
	api.InstallationTypeSurgeProtector: {api.InspectionItemKeySpd, api.InspectionItemKeyEarthResistance},
}

var kindsWithEarthMeasurement = []api.InspectionKind{api.InspectionKindInitial, api.InspectionKindComplete}

// GetRules returns what a client needs to fill in an inspection offline.
func GetRules() api.InspectionRules {
	rules := api.InspectionRules{EarthLimitOhm: model.EarthLimitOhm, KindsWithEarthMeasurement: kindsWithEarthMeasurement}
	for _, installationType := range slices.Sorted(maps.Keys(keysByType)) {
		rules.Checklists = append(rules.Checklists,
			api.InspectionChecklist{InstallationType: installationType, Keys: keysByType[installationType]})
	}
	return rules
}

// listChecklistKeys returns the checklist of the installation's type, less the devices that it lacks.
func listChecklistKeys(installation model.Installation) []api.InspectionItemKey {
	return slices.DeleteFunc(slices.Clone(keysByType[installation.Type]), func(key api.InspectionItemKey) bool {
		return (key == api.InspectionItemKeyCounter && !installation.HasCounter) ||
			(key == api.InspectionItemKeySpd && !installation.HasSurgeProtector)
	})
}

// isCheckRequired reports whether leaving the item unchecked makes an inspection of that kind partial.
func isCheckRequired(kind api.InspectionKind, key api.InspectionItemKey) bool {
	return key != api.InspectionItemKeyEarthResistance || slices.Contains(kindsWithEarthMeasurement, kind)
}

// computeResult adds the missing checklist items as not checked, then sets Verdict and IsPartial.
func computeResult(inspection *model.Inspection, installation model.Installation) {
	for _, key := range listChecklistKeys(installation) {
		if _, isPresent := inspection.FindItem(key); !isPresent {
			inspection.Items = append(inspection.Items, api.InspectionItem{Key: key, Verdict: new(api.ItemVerdictNotChecked)})
		}
	}
	inspection.Verdict = new(api.InspectionVerdictPass)
	for _, item := range inspection.Items {
		if *item.Verdict == api.ItemVerdictFail {
			inspection.Verdict = new(api.InspectionVerdictFail)
		}
		if *item.Verdict == api.ItemVerdictNotChecked && isCheckRequired(inspection.Kind, item.Key) {
			inspection.IsPartial = true
		}
	}
}

package installation

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/database"
	"fulmara/internal/model"
)

func loadResponse(tx *gorm.DB, actor model.User, id uuid.UUID) (api.Installation, error) {
	installation, _, err := access.RequireInstallation(tx, actor, id, access.Read)
	if err != nil {
		return api.Installation{}, err
	}
	responses, err := buildResponses(tx, []model.Installation{installation})
	if err != nil {
		return api.Installation{}, err
	}
	return responses[0], nil
}

func buildResponses(tx *gorm.DB, installations []model.Installation) ([]api.Installation, error) {
	siteIDs := make([]uuid.UUID, len(installations))
	for index, installation := range installations {
		siteIDs[index] = installation.SiteID
	}
	assigneesBySite, err := loadAssignees(tx, siteIDs)
	if err != nil {
		return nil, err
	}
	responses := make([]api.Installation, len(installations))
	for index, installation := range installations {
		responses[index] = convertInstallation(installation, assigneesBySite[installation.SiteID])
	}
	return responses, nil
}

// loadAssignees returns the professionals assigned to each site, by name.
func loadAssignees(tx *gorm.DB, siteIDs []uuid.UUID) (map[uuid.UUID][]api.Assignee, error) {
	var members []struct {
		SiteID uuid.UUID
		api.Assignee
	}
	err := tx.Raw(`
		SELECT site_members.site_id, users.id, users.display_name
		FROM site_members JOIN users ON users.id = site_members.user_id
		WHERE site_members.site_id = ANY(?) AND site_members.role = ? AND users.deleted_at IS NULL
		ORDER BY users.display_name, users.id`,
		database.Array(siteIDs), api.SiteRoleProfessional).Scan(&members).Error
	if err != nil {
		return nil, fmt.Errorf("list professionals of %d sites: %w", len(siteIDs), err)
	}
	assigneesBySite := map[uuid.UUID][]api.Assignee{}
	for _, member := range members {
		assigneesBySite[member.SiteID] = append(assigneesBySite[member.SiteID], member.Assignee)
	}
	return assigneesBySite, nil
}

func convertInstallation(installation model.Installation, assignees []api.Assignee) api.Installation {
	return api.Installation{
		ID:                       installation.ID,
		Version:                  installation.Version,
		SiteID:                   installation.SiteID,
		Name:                     installation.Name,
		Standard:                 installation.Standard,
		EquivalentStandard:       installation.EquivalentStandard,
		StandardEdition:          installation.StandardEdition,
		Type:                     installation.Type,
		Maker:                    installation.Maker,
		Model:                    installation.Model,
		Level:                    installation.Level,
		DeltaTUs:                 installation.DeltaTUs,
		MastHeightM:              installation.MastHeightM,
		InstalledOn:              api.NewOptionalDate(installation.InstalledOn),
		LastInspectionOn:         api.NewOptionalDate(installation.LastInspectionOn),
		InspectionIntervalMonths: installation.InspectionIntervalMonths,
		HasCounter:               installation.HasCounter,
		HasSurgeProtector:        installation.HasSurgeProtector,
		HasRadioactiveHead:       installation.HasRadioactiveHead,
		CounterReading:           installation.CounterReading,
		CounterReadAt:            installation.CounterReadAt,
		Components:               installation.Components,
		EarthTestPoints:          installation.EarthTestPoints,
		Photos:                   installation.Photos,
		Note:                     installation.Note,
		LastEarthReadings:        installation.LastEarthReadings,
		PeriodicDueOn:            api.Date{Time: installation.PeriodicDueOn},
		UninspectedStrikeAt:      installation.UninspectedStrikeAt,
		StrikeDueOn:              api.NewOptionalDate(installation.StrikeDueOn),
		NextInspectionOn:         api.Date{Time: installation.NextInspectionOn},
		Assignees:                append([]api.Assignee{}, assignees...),
		CreatedAt:                installation.CreatedAt,
	}
}

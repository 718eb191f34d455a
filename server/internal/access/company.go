package access

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/model"
)

// RequireCompanyMember returns the id of the actor's company, which is not found when they have none.
func RequireCompanyMember(actor model.User) (uuid.UUID, error) {
	if actor.CompanyID == nil {
		return uuid.Nil, apperror.NotFound()
	}
	return *actor.CompanyID, nil
}

// RequireCompanyAdmin returns the id of the company that the actor administers.
func RequireCompanyAdmin(actor model.User) (uuid.UUID, error) {
	companyID, err := RequireCompanyMember(actor)
	if err != nil {
		return uuid.Nil, err
	}
	if actor.Role != api.RoleCompanyAdmin {
		return uuid.Nil, apperror.Forbidden("forbidden")
	}
	return companyID, nil
}

// RequireCompanyReader refuses anyone but the company's members and the readers of its sites.
func RequireCompanyReader(tx *gorm.DB, actor model.User, companyID uuid.UUID) error {
	if actor.CompanyID != nil && *actor.CompanyID == companyID {
		return nil
	}
	var site model.Site
	err := tx.Select("id").Scopes(ScopeToSites(actor, "sites.id")).Take(&site, "company_id = ?", companyID).Error
	if err != nil {
		return fmt.Errorf("find a site of company %s that user %s can read: %w", companyID, actor.ID, err)
	}
	return nil
}

// CanManagePlan reports whether the actor may change the plan that applies to them.
func CanManagePlan(actor model.User) bool {
	return actor.CompanyID == nil || actor.Role == api.RoleCompanyAdmin
}

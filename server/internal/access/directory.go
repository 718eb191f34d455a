package access

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/model"
	"fulmara/internal/plan"
)

// ScopeToListedCompanies is a GORM scope that keeps the rows of the companies table that everyone
// can see: those with an approved listing and a plan that still includes one.
func ScopeToListedCompanies(query *gorm.DB) *gorm.DB {
	planIDs := plan.ListIDs(func(candidate api.Plan) bool { return candidate.DirectoryListing })
	return query.Where("companies.listed AND companies.plan_id IN ?", planIDs)
}

// IsListedCompany reports whether the directory shows the company.
func IsListedCompany(tx *gorm.DB, companyID uuid.UUID) (bool, error) {
	var companyCount int64
	err := tx.Model(&model.Company{}).Scopes(ScopeToListedCompanies).Where("id = ?", companyID).Count(&companyCount).Error
	if err != nil {
		return false, fmt.Errorf("check listing of company %s: %w", companyID, err)
	}
	return companyCount > 0, nil
}

package access

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fulmara/internal/apperror"
	"fulmara/internal/database"
	"fulmara/internal/model"
)

// ScopeToReports is a GORM scope that keeps the reports that the actor manages or received.
// Membership of a report's site gives no access to it.
func ScopeToReports(actor model.User) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		return query.Where("EXISTS (SELECT FROM report_grants WHERE report_id = reports.id AND grantee_id IN ?)", getGranteeIDs(actor))
	}
}

// QueryReportGrants runs grants, a query on report_grants, once for each id under which the actor
// can hold a report. Each run can follow an index, so a LIMIT in grants bounds the cost.
func QueryReportGrants(tx *gorm.DB, actor model.User, grants *gorm.DB) *gorm.DB {
	return tx.Table("unnest(?::uuid[]) AS grantee (id), LATERAL (?) AS granted",
		database.Array(getGranteeIDs(actor)), grants.Where("grantee_id = grantee.id"))
}

// CanManageReport reports whether the actor has the author's rights: to edit, publish, revise and share.
// They pass to the company's admins when the author leaves it.
func CanManageReport(actor model.User, report model.Report) bool {
	return slices.Contains(getGranteeIDs(actor), report.HolderID)
}

// RequireReport returns a report that the actor can read. Any other is not found.
func RequireReport(tx *gorm.DB, actor model.User, reportID uuid.UUID) (model.Report, error) {
	var report model.Report
	if err := tx.Scopes(ScopeToReports(actor)).Take(&report, "id = ?", reportID).Error; err != nil {
		return model.Report{}, fmt.Errorf("load report %s: %w", reportID, err)
	}
	return report, nil
}

// RequireManagedReport is RequireReport that also refuses a mere recipient.
func RequireManagedReport(tx *gorm.DB, actor model.User, reportID uuid.UUID) (model.Report, error) {
	report, err := RequireReport(tx, actor, reportID)
	if err != nil {
		return model.Report{}, err
	}
	if !CanManageReport(actor, report) {
		return model.Report{}, apperror.Forbidden("forbidden")
	}
	return report, nil
}

// LockManagedReport is RequireManagedReport with the report's row locked until tx ends.
func LockManagedReport(tx *gorm.DB, actor model.User, reportID uuid.UUID) (model.Report, error) {
	return RequireManagedReport(tx.Clauses(clause.Locking{Strength: "UPDATE"}), actor, reportID)
}

// CanDeleteDocument reports whether a member with these roles on the document's site may delete it.
func CanDeleteDocument(actor model.User, roles Roles, document model.Document) bool {
	isUploader := document.UploaderID != nil && *document.UploaderID == actor.ID
	return roles.HasPermission(Manage) || (isUploader && roles.HasPermission(Edit))
}

package access

import (
	"fulmara/internal/model"
)

// CanDeleteStudy reports whether a professional with these roles on the study's site may delete it.
// The deletion also takes the draft reports on the study, whoever wrote them.
func CanDeleteStudy(actor model.User, roles Roles, study model.Study) bool {
	return roles.HasPermission(Manage) || (study.AuthorID != nil && *study.AuthorID == actor.ID)
}

package account

import (
	"fmt"

	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/model"
	"fulmara/internal/textfold"
)

// GrantPlatformAdmin gives the role to an existing account. Only the command line calls it.
// A company's member is refused, because platform admins review companies' listings and orders.
func GrantPlatformAdmin(db *gorm.DB, email string) error {
	update := db.Model(&model.User{}).
		Where("email = ? AND deleted_at IS NULL AND company_id IS NULL", textfold.NormalizeEmail(email)).
		Update("role", api.RolePlatformAdmin)
	if update.Error != nil {
		return fmt.Errorf("update role of %q: %w", email, update.Error)
	}
	if update.RowsAffected == 0 {
		return fmt.Errorf("no account outside a company has the e-mail address %q", email)
	}
	return nil
}

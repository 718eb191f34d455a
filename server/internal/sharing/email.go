package sharing

import (
	"fmt"

	"gorm.io/gorm"

	"fulmara/internal/locale"
	"fulmara/internal/model"
	"fulmara/internal/notice"
)

// notifyOtherParty e-mails the company's admins about an action of the customer, or the reverse.
// The site has both parties.
func (s *Service) notifyOtherParty(tx *gorm.DB, actor model.User, site model.Site, noticeName string) error {
	var company model.Company
	if err := tx.Take(&company, "id = ?", site.CompanyID).Error; err != nil {
		return fmt.Errorf("load company %s: %w", site.CompanyID, err)
	}
	query := tx.Where("id = ?", site.OwnerID)
	if isCustomer(actor, site) {
		query = tx.Where("administered_company_id = ?", site.CompanyID)
	}
	var recipients []model.User
	if err := query.Find(&recipients).Error; err != nil {
		return fmt.Errorf("list recipients of notice %s: %w", noticeName, err)
	}

	params := locale.Params{"Actor": actor.DisplayName, "Company": company.Name, "Site": site.Name}
	return notice.Enqueue(tx, s.Clock.Now(), noticeName, params, recipients...)
}

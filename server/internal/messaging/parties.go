package messaging

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/model"
	"fulmara/internal/optional"
)

// parties says whom a conversation is between.
type parties struct {
	kind      api.ConversationKind
	siteID    *uuid.UUID
	companyID *uuid.UUID
	userIDs   []uuid.UUID
}

func (p parties) getKey() string {
	userIDs := uuid.UUIDs(p.userIDs).Strings()
	slices.Sort(userIDs)
	key := "users:" + strings.Join(userIDs, ",")
	if p.siteID != nil {
		key += " site:" + p.siteID.String()
	}
	if p.companyID != nil {
		key += " company:" + p.companyID.String()
	}
	return key
}

func resolveParties(tx *gorm.DB, actor model.User, input api.ConversationInput) (parties, error) {
	var otherIDs []uuid.UUID
	for _, memberID := range optional.GetList(input.MemberIds) {
		if memberID != actor.ID && !slices.Contains(otherIDs, memberID) {
			otherIDs = append(otherIDs, memberID)
		}
	}
	hasSite, hasCompany := input.SiteID != nil, input.CompanyID != nil
	switch {
	case hasSite && !hasCompany:
		return resolveSiteParties(tx, actor, *input.SiteID, otherIDs)
	case hasCompany && !hasSite && len(otherIDs) == 0:
		return resolveCompanyParties(tx, actor, *input.CompanyID)
	case !hasCompany && len(otherIDs) == 1:
		return resolveUserParties(tx, actor, otherIDs[0])
	default:
		return parties{}, apperror.Invalid("conversation_parties_invalid")
	}
}

func resolveSiteParties(tx *gorm.DB, actor model.User, siteID uuid.UUID, otherIDs []uuid.UUID) (parties, error) {
	if _, err := access.RequireSite(tx, actor, siteID, access.Read); err != nil {
		return parties{}, err
	}
	if len(otherIDs) == 0 {
		return parties{kind: api.ConversationKindSite, siteID: &siteID}, nil
	}
	var readerCount int64
	err := tx.Table("site_access").Where("site_id = ? AND user_id IN ?", siteID, otherIDs).Distinct("user_id").Count(&readerCount).Error
	if err != nil {
		return parties{}, fmt.Errorf("count readers of site %s: %w", siteID, err)
	}
	if int(readerCount) != len(otherIDs) {
		return parties{}, newRecipientError()
	}
	return parties{kind: api.ConversationKindDirect, siteID: &siteID, userIDs: append(otherIDs, actor.ID)}, nil
}

func resolveCompanyParties(tx *gorm.DB, actor model.User, companyID uuid.UUID) (parties, error) {
	if actor.CompanyID != nil && *actor.CompanyID == companyID {
		return parties{}, apperror.Invalid("conversation_with_own_company")
	}
	isReachable, err := canReachCompany(tx, actor, companyID)
	if err != nil {
		return parties{}, err
	}
	if !isReachable {
		return parties{}, newRecipientError()
	}
	return parties{kind: api.ConversationKindCompany, companyID: &companyID, userIDs: []uuid.UUID{actor.ID}}, nil
}

func resolveUserParties(tx *gorm.DB, actor model.User, otherID uuid.UUID) (parties, error) {
	var matches []model.User
	if err := tx.Find(&matches, "id = ? AND deleted_at IS NULL", otherID).Error; err != nil {
		return parties{}, fmt.Errorf("find user %s: %w", otherID, err)
	}
	if len(matches) == 0 {
		return parties{}, newRecipientError()
	}
	other := matches[0]
	hasCommonSite, err := access.HasCommonSite(tx, actor, other)
	switch {
	case err != nil:
		return parties{}, err
	case hasCommonSite:
		return parties{kind: api.ConversationKindDirect, userIDs: []uuid.UUID{actor.ID, other.ID}}, nil
	case other.Role == api.RoleCompanyAdmin && other.CompanyID != nil:
		return resolveCompanyParties(tx, actor, *other.CompanyID)
	default:
		return parties{}, newRecipientError()
	}
}

// newRecipientError answers alike for an unknown recipient and for one whom the actor cannot reach.
func newRecipientError() error {
	return apperror.NotFound().WithMessage("recipient_not_found")
}

package directory

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/locale"
	"fulmara/internal/model"
	"fulmara/internal/moderationlog"
	"fulmara/internal/notice"
	"fulmara/internal/optional"
)

var actionsByDecision = map[api.ListingDecision]api.ModerationAction{
	api.ListingDecisionApprove: api.ModerationActionListingApproved,
	api.ListingDecisionVerify:  api.ModerationActionListingVerified,
	api.ListingDecisionReject:  api.ModerationActionListingRejected,
}

// ListListings returns, for a platform admin, a page of the listings in one state.
func (s *Service) ListListings(ctx context.Context, params api.ListListingsParams) (api.ListingPage, error) {
	query := filterByName(selectListings(s.DB.WithContext(ctx)), params.Query).Where("state = ?", params.State)
	listings, nextCursor, err := readPage(query, params.Limit, params.Cursor, listingRow.toListing)
	return api.ListingPage{Items: listings, NextCursor: nextCursor}, err
}

// GetListing returns, for a platform admin, a listing in any state.
func (s *Service) GetListing(ctx context.Context, listingID uuid.UUID) (api.Listing, error) {
	row, err := loadListing(s.DB.WithContext(ctx), listingID)
	return row.toListing(), err
}

// ReviewListing applies a platform admin's decision, logs it, and e-mails it to the company's admins.
func (s *Service) ReviewListing(ctx context.Context, moderator model.User, listingID uuid.UUID, input api.ListingReviewInput) error {
	reason := strings.TrimSpace(optional.GetOr(input.Reason, ""))
	if input.Decision == api.ListingDecisionReject && reason == "" {
		return apperror.InvalidField("reason", "required")
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		listing, err := lockListing(tx, listingID)
		if err != nil {
			return err
		}
		if input.Decision == api.ListingDecisionReject {
			err = rejectListing(tx, listing, reason)
		} else {
			err = publishListing(tx, listing, input.Decision == api.ListingDecisionVerify)
		}
		if err != nil {
			return fmt.Errorf("%s listing %s: %w", input.Decision, listingID, err)
		}
		entry := model.ModerationLogEntry{
			Action:      actionsByDecision[input.Decision],
			SubjectID:   listing.CompanyID,
			SubjectName: listing.Name,
			Reason:      reason,
		}
		if err := moderationlog.Record(tx, moderator, entry); err != nil {
			return err
		}
		return s.emailDecision(tx, entry)
	})
}

func lockListing(tx *gorm.DB, listingID uuid.UUID) (model.Listing, error) {
	row, err := loadListing(tx, listingID)
	if err != nil {
		return model.Listing{}, err
	}
	if _, err := lockCompany(tx, row.CompanyID); err != nil {
		return model.Listing{}, err
	}
	// The company may have replaced the listing during the wait for the lock.
	row, err = loadListing(tx, listingID)
	return row.Listing, err
}

func publishListing(tx *gorm.DB, listing model.Listing, isVerified bool) error {
	if listing.State != api.ListingStateApproved {
		if err := deleteOtherListing(tx, listing); err != nil {
			return err
		}
	}
	if err := setListingState(tx, listing, api.ListingStateApproved, nil); err != nil {
		return err
	}
	return setCompanyFlags(tx, listing.CompanyID, companyFlags{Listed: true, Verified: isVerified})
}

func rejectListing(tx *gorm.DB, listing model.Listing, reason string) error {
	if listing.State != api.ListingStateApproved {
		return setListingState(tx, listing, api.ListingStateRejected, &reason)
	}
	// A takedown leaves the company its latest text to correct: its submission, when it has one.
	var latest model.Listing
	if err := tx.Order("state = 'approved'").Take(&latest, "company_id = ?", listing.CompanyID).Error; err != nil {
		return err
	}
	if err := deleteOtherListing(tx, latest); err != nil {
		return err
	}
	if err := setListingState(tx, latest, api.ListingStateRejected, &reason); err != nil {
		return err
	}
	return setCompanyFlags(tx, listing.CompanyID, companyFlags{})
}

func deleteOtherListing(tx *gorm.DB, listing model.Listing) error {
	return tx.Delete(&model.Listing{}, "company_id = ? AND id <> ?", listing.CompanyID, listing.ID).Error
}

func setListingState(tx *gorm.DB, listing model.Listing, state api.ListingState, rejectionReason *string) error {
	return tx.Exec("UPDATE listings SET state = ?, rejection_reason = ? WHERE id = ?", state, rejectionReason, listing.ID).Error
}

func (s *Service) emailDecision(tx *gorm.DB, decision model.ModerationLogEntry) error {
	var admins []model.User
	if err := tx.Find(&admins, "administered_company_id = ? AND deleted_at IS NULL", decision.SubjectID).Error; err != nil {
		return fmt.Errorf("list admins of company %s: %w", decision.SubjectID, err)
	}
	params := locale.Params{"CompanyName": decision.SubjectName, "Reason": decision.Reason}
	return notice.Enqueue(tx, s.Clock.Now(), string(decision.Action), params, admins...)
}

package account

import (
	"context"
	"fmt"
	"strings"

	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/event"
	"fulmara/internal/model"
	"fulmara/internal/plan"
)

// GetProfile returns the actor with the plan in effect.
func (s *Service) GetProfile(ctx context.Context, actor model.User) (api.User, error) {
	return loadProfile(s.DB.WithContext(ctx), actor)
}

// UpdateProfile changes the actor's name and language.
func (s *Service) UpdateProfile(ctx context.Context, actor model.User, input api.ProfileInput) (api.User, error) {
	actor.DisplayName, actor.Language = strings.TrimSpace(input.DisplayName), input.Language
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Select("display_name", "language").Updates(&actor).Error; err != nil {
			return fmt.Errorf("update profile of user %s: %w", actor.ID, err)
		}
		return event.PublishToUsers(tx, event.UserChanged, actor.ID)
	})
	if err != nil {
		return api.User{}, err
	}
	return s.GetProfile(ctx, actor)
}

func loadProfile(tx *gorm.DB, user model.User) (api.User, error) {
	holderID := plan.GetHolderID(user)
	currentPlan, err := plan.Load(tx, holderID)
	if err != nil {
		return api.User{}, err
	}
	profile := api.User{
		ID:          user.ID,
		Email:       user.Email,
		DisplayName: user.DisplayName,
		Role:        user.Role,
		CompanyID:   user.CompanyID,
		Language:    user.Language,
		PlanID:      currentPlan.ID,
		Plan:        currentPlan,
		CreatedAt:   user.CreatedAt,
	}
	if profile.RemainingSiteCount, err = plan.CountRemainingSites(tx, holderID, currentPlan); err != nil {
		return api.User{}, err
	}
	if profile.IsReadOnly, err = plan.IsReadOnlyUser(tx, user); err != nil {
		return api.User{}, err
	}
	if user.CompanyID != nil {
		var company model.Company
		if err := tx.Select("name").Take(&company, "id = ?", user.CompanyID).Error; err != nil {
			return api.User{}, fmt.Errorf("load company %s: %w", user.CompanyID, err)
		}
		profile.CompanyName = &company.Name
	}
	return profile, nil
}

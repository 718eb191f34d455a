package account

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/model"
	"fulmara/internal/textfold"
)

// SignUp creates an account, with a company for a professional, and starts its first session.
func (s *Service) SignUp(ctx context.Context, input api.SignUpInput) (api.Session, error) {
	passwordHash, err := s.Passwords.HashPassword("password", input.Password)
	if err != nil {
		return api.Session{}, err
	}
	user := model.User{
		ID:           uuid.New(),
		Email:        textfold.NormalizeEmail(input.Email),
		PasswordHash: passwordHash,
		DisplayName:  strings.TrimSpace(input.DisplayName),
		Role:         api.RoleCustomer,
		Language:     input.Language,
		PlanID:       api.PlanIDFree,
		CreatedAt:    s.Clock.Now(),
	}

	var session api.Session
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if input.AccountType == api.AccountTypeProfessional {
			if err := createOwnCompany(tx, &user, input.CompanyName); err != nil {
				return err
			}
		}
		err := tx.Create(&user).Error
		if errors.Is(err, gorm.ErrDuplicatedKey) {
			return apperror.Conflict("email_taken").WithField("email", "email_taken")
		}
		if err != nil {
			return fmt.Errorf("create user %s: %w", user.ID, err)
		}
		session, err = s.startSession(tx, user)
		return err
	})
	return session, err
}

func createOwnCompany(tx *gorm.DB, user *model.User, companyName *string) error {
	company := model.Company{ID: uuid.New(), Name: user.DisplayName, PlanID: api.PlanIDFree, Version: 1}
	if name := textfold.TrimOptional(companyName); name != nil {
		company.Name = *name
	}
	if err := tx.Create(&company).Error; err != nil {
		return fmt.Errorf("create company of user %s: %w", user.ID, err)
	}
	user.Role, user.CompanyID, user.JoinedCompanyAt = api.RoleCompanyAdmin, &company.ID, &company.CreatedAt
	return nil
}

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
	"fulmara/internal/membership"
	"fulmara/internal/model"
	"fulmara/internal/textfold"
)

// SignUp creates an account and starts its first session. A professional gets a company of their
// own, unless their invitation code is for joining one. A refused code creates no account.
func (s *Service) SignUp(ctx context.Context, input api.SignUpInput, clientIP string) (api.Session, error) {
	input.Email, input.InvitationCode = textfold.NormalizeEmail(input.Email), textfold.TrimOptional(input.InvitationCode)
	if input.InvitationCode != nil {
		if err := s.consumeAttempt(ctx, signUpCodeAttempts, input.Email, clientIP); err != nil {
			return api.Session{}, err
		}
	}
	passwordHash, err := s.Passwords.HashPassword("password", input.Password)
	if err != nil {
		return api.Session{}, err
	}
	user := model.User{
		ID:           uuid.New(),
		Email:        input.Email,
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
		if input.InvitationCode != nil {
			if user, err = s.acceptInvitation(tx, user, *input.InvitationCode); err != nil {
				return err
			}
		}
		session, err = s.startSession(tx, user)
		return err
	})
	return session, err
}

// acceptInvitation returns the user with their new role. Joining a company closes their own, unused one.
func (s *Service) acceptInvitation(tx *gorm.DB, user model.User, code string) (model.User, error) {
	redemption := membership.Redemption{User: user, CodeHash: s.Codes.HashCode(code), Field: "invitationCode", Now: s.Clock.Now()}
	if _, err := redemption.AcceptInvitation(tx); err != nil {
		return user, err
	}
	var member model.User
	err := tx.Take(&member, "id = ?", user.ID).Error
	return member, err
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

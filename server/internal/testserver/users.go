package testserver

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/app"
)

// Password is the password of every account that the builders create.
const Password = "test-password"

// SignUp creates an account and returns its client.
func (s *Server) SignUp(input api.SignUpInput) *Client {
	s.T.Helper()
	session := Decode[api.Session](s.NewClient("").Post("/auth/signup", input), http.StatusCreated)
	return &Client{Server: s, Token: session.Token, User: session.User}
}

// NewSignUpInput returns a valid English sign-up with a unique e-mail address.
func NewSignUpInput(accountType api.AccountType) api.SignUpInput {
	suffix := uuid.NewString()[:13]
	return api.SignUpInput{
		Email:       "user-" + suffix + "@example.com",
		Password:    Password,
		DisplayName: "User " + suffix,
		Language:    api.LanguageEn,
		AccountType: accountType,
	}
}

// CreateCustomer returns a customer on the plan.
func (s *Server) CreateCustomer(planID api.PlanID) *Client {
	s.T.Helper()
	return s.SignUp(NewSignUpInput(api.AccountTypeCustomer)).SetPlan(planID)
}

// CreateCompanyAdmin returns the admin of a new company on the plan.
func (s *Server) CreateCompanyAdmin(planID api.PlanID) *Client {
	s.T.Helper()
	return s.SignUp(NewSignUpInput(api.AccountTypeProfessional)).SetPlan(planID)
}

// CreateTechnician returns a new member of the admin's company, bypassing invitation and seat limit.
func (s *Server) CreateTechnician(admin *Client) *Client {
	s.T.Helper()
	technician := s.SignUp(NewSignUpInput(api.AccountTypeCustomer))
	s.ExecuteSQL("UPDATE users SET role = 'technician', company_id = ?, joined_company_at = ? WHERE id = ?",
		admin.User.CompanyID, s.DB.NowFunc(), technician.User.ID)
	return technician.RefreshUser()
}

// CreatePlatformAdmin returns a platform admin.
func (s *Server) CreatePlatformAdmin() *Client {
	s.T.Helper()
	admin := s.SignUp(NewSignUpInput(api.AccountTypeCustomer))
	require.NoError(s.T, app.GrantPlatformAdmin(s.T.Context(), s.DatabaseURL, admin.User.Email))
	return admin.RefreshUser()
}

// SetPlan gives the user, or their company, the plan without an order.
func (c *Client) SetPlan(planID api.PlanID) *Client {
	c.Server.T.Helper()
	if c.User.CompanyID != nil {
		c.Server.ExecuteSQL("UPDATE companies SET plan_id = ? WHERE id = ?", planID, c.User.CompanyID)
	} else {
		c.Server.ExecuteSQL("UPDATE users SET plan_id = ? WHERE id = ?", planID, c.User.ID)
	}
	return c.RefreshUser()
}

// SetLanguage changes the user's language.
func (c *Client) SetLanguage(language api.Language) *Client {
	c.Server.T.Helper()
	c.User = Decode[api.User](c.Put("/me", api.ProfileInput{DisplayName: c.User.DisplayName, Language: language}), http.StatusOK)
	return c
}

// RefreshUser reloads the client's User.
func (c *Client) RefreshUser() *Client {
	c.Server.T.Helper()
	c.User = Decode[api.User](c.Get("/me"), http.StatusOK)
	return c
}

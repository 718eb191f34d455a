package company

import (
	"net/url"
	"strings"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/country"
	"fulmara/internal/model"
	"fulmara/internal/textfold"
)

func applyInput(company *model.Company, input api.CompanyInput) error {
	if input.Country != nil && !country.IsValid(*input.Country) {
		return apperror.InvalidField("country", "invalid")
	}
	website, err := normalizeWebsite(textfold.TrimOptional(input.Website))
	if err != nil {
		return err
	}
	company.Name = strings.TrimSpace(input.Name)
	company.Country = input.Country
	company.Address = textfold.TrimOptional(input.Address)
	company.Phone = textfold.TrimOptional(input.Phone)
	company.Email = textfold.TrimOptional(input.Email)
	company.Website = website
	company.RegistrationNumber = textfold.TrimOptional(input.RegistrationNumber)
	return nil
}

// normalizeWebsite accepts only http and https, because other users' phones open the address.
func normalizeWebsite(website *string) (*string, error) {
	if website == nil {
		return nil, nil
	}
	address := *website
	if !strings.Contains(address, "://") {
		address = "https://" + address
	}
	parsed, err := url.Parse(address)
	if err != nil || (parsed.Scheme != "http" && parsed.Scheme != "https") || parsed.User != nil || !strings.Contains(parsed.Host, ".") {
		return nil, apperror.InvalidField("website", "website")
	}
	return &address, nil
}

package auth

import (
	"fmt"

	"golang.org/x/crypto/bcrypt"

	"fulmara/internal/apperror"
)

// bcrypt reads no further, so a longer password would match on its prefix.
const maxPasswordBytes = 72

// Passwords hashes and checks passwords.
type Passwords struct {
	Cost int
}

// HashPassword returns the hash to store. field names the password in a validation error.
func (p Passwords) HashPassword(field, password string) (string, error) {
	if len(password) > maxPasswordBytes {
		return "", apperror.InvalidField(field, "password_too_long")
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), p.Cost)
	if err != nil {
		return "", fmt.Errorf("hash password at cost %d: %w", p.Cost, err)
	}
	return string(hash), nil
}

// MatchPassword reports whether password has the hash. The empty hash of an unknown account takes
// as long as a real one, so that response times do not reveal which accounts exist.
func (p Passwords) MatchPassword(field, password, hash string) (bool, error) {
	if hash == "" || len(password) > maxPasswordBytes {
		_, err := p.HashPassword(field, password)
		return false, err
	}
	return bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil, nil
}

package auth

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/validate"
)

const maxDisplayNameLength = 80

// User is a row of the users table.
type User struct {
	ID            uuid.UUID
	Email         string
	DisplayName   string
	PasswordHash  *string
	EmailVerified bool
	CreatedAt     time.Time
}

// ParseEmail returns the normalized form of email, or an error that names the field "email".
func ParseEmail(email string) (string, error) {
	email = validate.NormalizeEmail(email)
	return email, apierror.CheckFields(map[string]string{"email": validate.Email(email)})
}

// SetDisplayName changes the display name of the session's user.
func (s *Service) SetDisplayName(ctx context.Context, session Session, displayName string) (contract.User, error) {
	if message := validate.Name(displayName, maxDisplayNameLength); message != "" {
		return contract.User{}, apierror.InvalidField("displayName", message)
	}
	session.User.DisplayName = strings.TrimSpace(displayName)
	err := updateUser(s.db.WithContext(ctx), session.User.ID, map[string]any{"display_name": session.User.DisplayName})
	return session.DescribeUser(), err
}

// findUser returns the user with the normalized email, and whether there is one.
func findUser(tx *gorm.DB, email string) (User, bool, error) {
	var user User
	result := tx.Where("email = ?", email).Find(&user)
	return user, result.RowsAffected > 0, result.Error
}

// lockUser is findUser with a row lock, which orders changes to a user's password and sessions.
func lockUser(tx *gorm.DB, email string) (User, bool, error) {
	return findUser(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), email)
}

func updateUser(tx *gorm.DB, userID uuid.UUID, columns map[string]any) error {
	return tx.Model(&User{}).Where("id = ?", userID).Updates(columns).Error
}

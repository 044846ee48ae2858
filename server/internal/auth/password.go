package auth

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/database"
	"stowbook.app/server/internal/validate"
)

const (
	minPasswordLength = 8
	// bcrypt ignores the bytes after these.
	maxPasswordBytes = 72
)

var (
	errEmailTaken         = apierror.New(http.StatusConflict, contract.ErrorCodeEmailTaken, "An account with this email already exists.")
	errInvalidCredentials = apierror.New(http.StatusUnauthorized, contract.ErrorCodeInvalidCredentials, "The email or password is not right.")
)

// SignUp creates an unverified account, starts a session and emails a code.
func (s *Service) SignUp(ctx context.Context, request contract.SignUpRequest, clientAddress string) (contract.Session, error) {
	email := validate.NormalizeEmail(request.Email)
	if err := apierror.CheckFields(map[string]string{
		"email":       validate.Email(email),
		"password":    checkNewPassword(request.Password),
		"displayName": validate.Name(request.DisplayName, maxDisplayNameLength),
	}); err != nil {
		return contract.Session{}, err
	}
	if err := s.codeLimiter.Consume(ctx, email, clientAddress); err != nil {
		return contract.Session{}, err
	}
	passwordHash, err := s.hashPassword(request.Password)
	if err != nil {
		return contract.Session{}, err
	}

	var started contract.Session
	err = database.Transact(ctx, s.db, func(tx *gorm.DB) error {
		_, exists, err := findUser(tx, email)
		if err != nil {
			return err
		}
		if exists {
			return errEmailTaken
		}
		user := User{ID: uuid.New(), Email: email, DisplayName: strings.TrimSpace(request.DisplayName), PasswordHash: &passwordHash}
		if err := tx.Create(&user).Error; err != nil {
			return err
		}
		if started, err = s.startSession(tx, Session{User: user}); err != nil {
			return err
		}
		return s.issueCode(tx, email)
	})
	if err != nil {
		return contract.Session{}, err
	}
	s.outbox.TriggerDelivery(ctx)
	started.IsNewAccount = true
	return started, nil
}

// SignIn starts a session for the user with this email and password.
func (s *Service) SignIn(ctx context.Context, request contract.SignInRequest, clientAddress string) (contract.Session, error) {
	email := validate.NormalizeEmail(request.Email)
	if err := apierror.CheckFields(map[string]string{
		"email":    validate.Email(email),
		"password": checkPasswordSize(request.Password),
	}); err != nil {
		return contract.Session{}, err
	}
	user, _, err := findUser(s.db.WithContext(ctx), email)
	if err != nil {
		return contract.Session{}, err
	}
	if err := s.verifyPassword(ctx, email, user.PasswordHash, request.Password, clientAddress); err != nil {
		return contract.Session{}, err
	}

	var started contract.Session
	err = database.Transact(ctx, s.db, func(tx *gorm.DB) error {
		// The password can change while bcrypt runs, and a change ends the user's sessions.
		current, _, err := lockUser(tx, email)
		if err != nil {
			return err
		}
		if current.PasswordHash == nil || *current.PasswordHash != *user.PasswordHash {
			return errInvalidCredentials
		}
		started, err = s.startSession(tx, Session{User: current})
		return err
	})
	return started, err
}

// SetPassword replaces the password of the session's user and ends their other sessions.
func (s *Service) SetPassword(ctx context.Context, session Session, currentPassword, newPassword, clientAddress string) (contract.User, error) {
	if message := checkNewPassword(newPassword); message != "" {
		return contract.User{}, apierror.InvalidField("newPassword", message)
	}
	if session.requiresCurrentPassword() {
		err := s.verifyPassword(ctx, session.User.Email, session.User.PasswordHash, currentPassword, clientAddress)
		if apierror.HasCode(err, contract.ErrorCodeInvalidCredentials) {
			return contract.User{}, apierror.InvalidField("currentPassword", "This is not your current password.")
		}
		if err != nil {
			return contract.User{}, err
		}
	}
	passwordHash, err := s.hashPassword(newPassword)
	if err != nil {
		return contract.User{}, err
	}
	if err := database.Transact(ctx, s.db, func(tx *gorm.DB) error { return storePassword(tx, session, passwordHash) }); err != nil {
		return contract.User{}, err
	}
	s.broker.NotifySessionsEnded(session.User.ID)
	session.User.PasswordHash, session.CanResetPassword = &passwordHash, false
	return session.DescribeUser(), nil
}

func storePassword(tx *gorm.DB, session Session, passwordHash string) error {
	if err := updateUser(tx, session.User.ID, map[string]any{"password_hash": passwordHash}); err != nil {
		return err
	}
	// The update holds the user's lock, so this sees a concurrent change that ended the session.
	if _, err := getSession(tx, session.ID); err != nil {
		return err
	}
	if err := tx.Exec("DELETE FROM sessions WHERE user_id = ? AND id <> ?", session.User.ID, session.ID).Error; err != nil {
		return err
	}
	return tx.Exec("UPDATE sessions SET can_reset_password = false WHERE id = ?", session.ID).Error
}

// verifyPassword counts the attempt before it compares, so that concurrent guesses cannot pass the
// limit together. A success clears the email's count.
func (s *Service) verifyPassword(ctx context.Context, email string, passwordHash *string, password, clientAddress string) error {
	if err := s.signInLimiter.Consume(ctx, email, clientAddress); err != nil {
		return err
	}
	if passwordHash == nil || len(password) > maxPasswordBytes ||
		bcrypt.CompareHashAndPassword([]byte(*passwordHash), []byte(password)) != nil {
		return errInvalidCredentials
	}
	s.signInLimiter.ResetEmail(ctx, email)
	return nil
}

func (s *Service) hashPassword(password string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.settings.BcryptCost)
	return string(hash), err
}

func checkNewPassword(password string) string {
	if utf8.RuneCountInString(password) < minPasswordLength {
		return fmt.Sprintf("Use at least %d characters.", minPasswordLength)
	}
	return checkPasswordSize(password)
}

func checkPasswordSize(password string) string {
	if len(password) > maxPasswordBytes {
		return fmt.Sprintf("This password is too long. Use at most %d letters, or fewer with accents or emoji.", maxPasswordBytes)
	}
	return ""
}

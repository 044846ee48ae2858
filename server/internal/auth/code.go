package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/database"
	"stowbook.app/server/internal/mail"
)

const (
	codeLifetime    = 10 * time.Minute
	maxCodeAttempts = 5
	codeSubject     = "Your Stowbook code"
	codeBody        = `Your Stowbook code is %s

It works once, for the next %.0f minutes. If you did not ask for it, you can ignore this email.
`
)

var errInvalidCode = apierror.New(http.StatusUnauthorized, contract.ErrorCodeInvalidCode, "This code is not right, or has expired.")

// RequestCode emails a code that replaces any earlier one. It does not look up the account, so its
// result is the same for known and unknown emails.
func (s *Service) RequestCode(ctx context.Context, email, clientAddress string) error {
	email, err := ParseEmail(email)
	if err != nil {
		return err
	}
	if err := s.codeLimiter.Consume(ctx, email, clientAddress); err != nil {
		return err
	}
	if err := database.Transact(ctx, s.db, func(tx *gorm.DB) error { return s.issueCode(tx, email) }); err != nil {
		return err
	}
	s.outbox.TriggerDelivery(ctx)
	return nil
}

// VerifyCode consumes a code and marks its email as verified. If current is a session of that
// email's account, the session continues. Otherwise the code signs in.
func (s *Service) VerifyCode(ctx context.Context, request contract.VerifyCodeRequest, current Session) (contract.Session, error) {
	email, err := ParseEmail(request.Email)
	if err != nil {
		return contract.Session{}, err
	}

	var verified contract.Session
	var isValid bool
	err = database.Transact(ctx, s.db, func(tx *gorm.DB) (err error) {
		// A wrong code commits too, because its attempt must count.
		if isValid, err = s.consumeCode(tx, email, strings.TrimSpace(request.Code)); err != nil || !isValid {
			return err
		}
		if current.User.Email != email {
			verified, err = s.signInWithCode(tx, email)
			return err
		}
		current.User.EmailVerified = true
		if verified, err = s.issueToken(current); err != nil {
			return err
		}
		return updateUser(tx, current.User.ID, map[string]any{"email_verified": true})
	})
	if err != nil {
		return contract.Session{}, err
	}
	if !isValid {
		return contract.Session{}, errInvalidCode
	}
	if verified.PasswordCleared {
		s.broker.NotifySessionsEnded(verified.User.ID)
	}
	s.broker.NotifyInvitesChanged(verified.User.ID)
	return verified, nil
}

func (s *Service) signInWithCode(tx *gorm.DB, email string) (contract.Session, error) {
	user, exists, err := lockUser(tx, email)
	if err != nil {
		return contract.Session{}, err
	}
	wasUnverified := exists && !user.EmailVerified
	switch {
	case !exists:
		user = User{ID: uuid.New(), Email: email, EmailVerified: true}
		err = tx.Create(&user).Error
	case wasUnverified:
		user.PasswordHash, user.EmailVerified = nil, true
		err = claimUnverifiedAccount(tx, user.ID)
	}
	if err != nil {
		return contract.Session{}, err
	}
	started, err := s.startSession(tx, Session{User: user, CanResetPassword: true})
	started.IsNewAccount, started.PasswordCleared = !exists, wasUnverified
	return started, err
}

// claimUnverifiedAccount removes the password and the sessions, which can belong to someone who
// signed up with an email that is not theirs.
func claimUnverifiedAccount(tx *gorm.DB, userID uuid.UUID) error {
	if err := updateUser(tx, userID, map[string]any{"password_hash": nil, "email_verified": true}); err != nil {
		return err
	}
	return tx.Exec("DELETE FROM sessions WHERE user_id = ?", userID).Error
}

func (s *Service) issueCode(tx *gorm.DB, email string) error {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return err
	}
	code := fmt.Sprintf("%06d", number)
	if err := tx.Exec(`
		INSERT INTO email_codes (email, code_hash, expires_at) VALUES (?, ?, now() + make_interval(secs => ?))
		ON CONFLICT (email) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
		email, s.hashCode(email, code), codeLifetime.Seconds()).Error; err != nil {
		return err
	}
	message := mail.Message{Recipient: email, Subject: codeSubject, Body: fmt.Sprintf(codeBody, code, codeLifetime.Minutes())}
	return s.outbox.Add(tx, message, codeLifetime)
}

// consumeCode counts one attempt, and deletes the stored code if code matches it.
func (s *Service) consumeCode(tx *gorm.DB, email, code string) (bool, error) {
	var stored struct{ CodeHash []byte }
	err := tx.Raw(`
		UPDATE email_codes SET attempt_count = attempt_count + 1
		WHERE email = ? AND expires_at > now() AND attempt_count < ?
		RETURNING code_hash`, email, maxCodeAttempts).Scan(&stored).Error
	if err != nil || !hmac.Equal(stored.CodeHash, s.hashCode(email, code)) {
		return false, err
	}
	return true, tx.Exec("DELETE FROM email_codes WHERE email = ?", email).Error
}

// hashCode is keyed, because an unkeyed hash of six digits is reversed by enumeration.
func (s *Service) hashCode(email, code string) []byte {
	mac := hmac.New(sha256.New, s.settings.CodeKey)
	mac.Write([]byte(email + "\x00" + code))
	return mac.Sum(nil)
}

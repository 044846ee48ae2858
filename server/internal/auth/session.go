package auth

import (
	"context"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/database"
)

const (
	// A session ends after this long without a request.
	sessionIdleLifetime = 180 * 24 * time.Hour
	// last_used_at is written at most this often, so that most requests only read.
	sessionRenewalInterval = 24 * time.Hour
)

// Session is an authenticated session with its user.
type Session struct {
	ID   uuid.UUID
	User User `gorm:"embedded;embeddedPrefix:user_"`
	// CanResetPassword is true from a code sign-in until the session sets a password.
	CanResetPassword bool
	LastUsedAt       time.Time
}

// DescribeUser returns the API's representation of the session's user.
func (s Session) DescribeUser() contract.User {
	return contract.User{
		ID:                      s.User.ID,
		Email:                   s.User.Email,
		DisplayName:             s.User.DisplayName,
		EmailVerified:           s.User.EmailVerified,
		HasPassword:             s.User.PasswordHash != nil,
		RequiresCurrentPassword: s.requiresCurrentPassword(),
		CreatedAt:               s.User.CreatedAt,
	}
}

func (s Session) requiresCurrentPassword() bool {
	return s.User.PasswordHash != nil && !s.CanResetPassword
}

// Authenticate returns the session that token names, or a session_expired error.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.settings.TokenKey, nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()})); err != nil {
		return Session{}, apierror.SessionExpired()
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Session{}, apierror.SessionExpired()
	}

	db := s.db.WithContext(ctx)
	session, err := getSession(db, sessionID)
	if err == nil && time.Since(session.LastUsedAt) > sessionRenewalInterval {
		err = db.Exec("UPDATE sessions SET last_used_at = now() WHERE id = ?", sessionID).Error
	}
	return session, err
}

// SignOut ends session and closes its sockets.
func (s *Service) SignOut(ctx context.Context, session Session) error {
	if err := s.db.WithContext(ctx).Exec("DELETE FROM sessions WHERE id = ?", session.ID).Error; err != nil {
		return err
	}
	s.broker.NotifySessionsEnded(session.User.ID)
	return nil
}

func getSession(tx *gorm.DB, sessionID uuid.UUID) (Session, error) {
	query := tx.Raw(`
		SELECT s.id, s.can_reset_password, s.last_used_at, s.user_id, u.email AS user_email,
			u.display_name AS user_display_name, u.password_hash AS user_password_hash,
			u.email_verified AS user_email_verified, u.created_at AS user_created_at
		FROM sessions s JOIN users u ON u.id = s.user_id
		WHERE s.id = ? AND s.last_used_at > ?`, sessionID, time.Now().Add(-sessionIdleLifetime))
	return database.ScanOne[Session](query, apierror.SessionExpired())
}

// startSession assigns session an ID, stores it and issues its token.
func (s *Service) startSession(tx *gorm.DB, session Session) (contract.Session, error) {
	session.ID = uuid.New()
	if err := tx.Exec("INSERT INTO sessions (id, user_id, can_reset_password) VALUES (?, ?, ?)",
		session.ID, session.User.ID, session.CanResetPassword).Error; err != nil {
		return contract.Session{}, err
	}
	return s.issueToken(session)
}

// issueToken signs a token without an expiry, because the session's row decides when it ends.
func (s *Service) issueToken(session Session) (contract.Session, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:       session.ID.String(),
		Subject:  session.User.ID.String(),
		IssuedAt: jwt.NewNumericDate(time.Now()),
	}).SignedString(s.settings.TokenKey)
	return contract.Session{Token: token, User: session.DescribeUser()}, err
}

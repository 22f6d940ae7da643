package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"net/http"
	"strings"
	"time"

	"gorm.io/gorm"

	"ascent/internal/apperror"
)

const (
	codeLength        = 8
	resetCodeLifetime = 30 * time.Minute
	resetMailTimeout  = 30 * time.Second
)

var (
	errInvalidCode       = apperror.Invalid("code", "invalid_code", "is wrong, used or expired")
	errTooManyAttempts   = apperror.New(http.StatusTooManyRequests, "rate_limited", "this address has made %d attempts", maxAttempts)
	errMailNotConfigured = apperror.New(http.StatusServiceUnavailable, "mail_not_configured", "the server has no SMTP_URL")
)

// codeNormalizer drops separators, and reads the digits that no code has as the letters they resemble.
var codeNormalizer = strings.NewReplacer(" ", "", "-", "", "0", "O", "1", "I", "8", "B")

// passwordCode is a single-use code that sets an editor's password.
type passwordCode struct {
	EditorID  string
	CodeHash  []byte
	ExpiresAt time.Time
}

// RequestReset mails a code if the account exists. That happens in the background, so that neither
// the answer nor its timing reveals the account.
func (s *Service) RequestReset(ctx context.Context, email string) error {
	if s.options.Mail == nil {
		return errMailNotConfigured
	}
	email, err := s.admitAttempt(ctx, actionRequestCode, email)
	if err != nil {
		return err
	}
	s.pendingMail.Go(func() {
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), resetMailTimeout)
		defer cancel()
		if err := s.sendResetCode(ctx, email); err != nil && !errors.Is(err, errAccountNotFound) {
			s.options.Logger.Error("sending a reset code failed", "error", err)
		}
	})
	return nil
}

func (s *Service) sendResetCode(ctx context.Context, email string) error {
	db := s.db.WithContext(ctx)
	editor, err := findEditor(db.Where("email = ?", email))
	if err != nil {
		return err
	}
	code, err := s.createCode(db, editor.ID, resetCodeLifetime)
	if err != nil {
		return err
	}
	return s.options.Mail.Send(ctx, composeResetMail(email, code))
}

// ConfirmReset sets the password with a reset or invitation code and starts a session.
func (s *Service) ConfirmReset(ctx context.Context, email, code, newPassword string) (Session, error) {
	hash, err := s.hashPassword("newPassword", newPassword)
	if err != nil {
		return Session{}, err
	}
	email, err = s.admitAttempt(ctx, actionEnterCode, email)
	if err != nil {
		return Session{}, err
	}
	editor, err := s.replacePassword(ctx, hash,
		"email = ? AND id IN (SELECT editor_id FROM password_codes WHERE code_hash = ? AND expires_at > ?)",
		email, s.hashCode(code), s.options.Now())
	if errors.Is(err, errAccountNotFound) {
		return Session{}, errInvalidCode
	}
	if err != nil {
		return Session{}, err
	}
	return s.startSession(ctx, editor)
}

// admitAttempt counts an attempt and returns the normalised email, or a 429 error past the limit.
func (s *Service) admitAttempt(ctx context.Context, action, email string) (string, error) {
	email, err := normalizeEmail(email)
	if err != nil {
		return "", err
	}
	counted, err := s.countAttempt(ctx, action, email)
	if err == nil && counted.Count > maxAttempts {
		return "", errTooManyAttempts.WithRetryAfter(counted.ExpiresAt.Sub(s.options.Now()))
	}
	return email, err
}

func (s *Service) createCode(db *gorm.DB, editorID string, lifetime time.Duration) (string, error) {
	code := rand.Text()[:codeLength]
	row := passwordCode{EditorID: editorID, CodeHash: s.hashCode(code), ExpiresAt: s.options.Now().Add(lifetime)}
	return code, db.Create(&row).Error
}

// hashCode is keyed, so a copy of the database is not enough to search for a valid code.
func (s *Service) hashCode(code string) []byte {
	mac := hmac.New(sha256.New, s.options.Secret)
	mac.Write([]byte(codeNormalizer.Replace(strings.ToUpper(strings.TrimSpace(code)))))
	return mac.Sum(nil)
}

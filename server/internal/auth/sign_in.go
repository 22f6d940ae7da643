package auth

import (
	"context"
	"errors"
	"net/http"

	"ascent/internal/apperror"
)

var (
	errInvalidCredentials = apperror.New(http.StatusUnauthorized, "invalid_credentials", "the e-mail address or the password is wrong")
	errAccountLocked      = apperror.New(http.StatusLocked, "account_locked",
		"sign-in is locked for %.0f minutes after %d failed attempts", lockDuration.Minutes(), maxAttempts)
)

// SignIn starts a session. An unknown address gets the same answers as a wrong password.
func (s *Service) SignIn(ctx context.Context, email, password string) (Session, error) {
	email, err := normalizeEmail(email)
	if err != nil {
		return Session{}, err
	}
	editor, err := s.verifyPassword(ctx, email, password, errInvalidCredentials)
	if err != nil {
		return Session{}, err
	}
	return s.startSession(ctx, editor)
}

// verifyPassword counts the attempt and returns errMismatch, or the lock error from the fifth
// failure, unless password is right.
func (s *Service) verifyPassword(ctx context.Context, email, password string, errMismatch error) (Editor, error) {
	counted, err := s.countAttempt(ctx, actionSignIn, email)
	if err != nil {
		return Editor{}, err
	}
	errLocked := errAccountLocked.WithRetryAfter(counted.ExpiresAt.Sub(s.options.Now()))
	if counted.Count > maxAttempts {
		return Editor{}, errLocked
	}
	db := s.db.WithContext(ctx)
	editor, err := findEditor(db.Where("email = ?", email))
	if err != nil && !errors.Is(err, errAccountNotFound) {
		return Editor{}, err
	}
	switch {
	case s.matchesPassword(editor.PasswordHash, password):
		return editor, db.Where("email = ? AND action = ?", email, actionSignIn).Delete(&attempt{}).Error
	case counted.Count == maxAttempts:
		return Editor{}, errLocked
	default:
		return Editor{}, errMismatch
	}
}

package auth

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"strings"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"ascent/internal/apperror"
	"ascent/internal/database"
)

const (
	// DefaultPasswordCost is the bcrypt cost of a deployed server.
	DefaultPasswordCost = 12

	minPasswordCharacters = 12
	maxPasswordBytes      = 72
	saltAndDigestLength   = 53
)

var errWrongPassword = apperror.Invalid("currentPassword", "wrong_password", "is wrong")

// hashPassword checks the length of password and names field in the error.
func (s *Service) hashPassword(field, password string) (string, error) {
	if utf8.RuneCountInString(password) < minPasswordCharacters {
		return "", apperror.Invalid(field, "password_too_short", "must have at least %d characters", minPasswordCharacters)
	}
	if len(password) > maxPasswordBytes {
		return "", apperror.Invalid(field, "password_too_long", "must have at most %d bytes", maxPasswordBytes)
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.options.PasswordCost)
	return string(hash), err
}

// matchesPassword takes as long when hash is blank, as for an unknown account, as when it is real.
func (s *Service) matchesPassword(hash, password string) bool {
	// bcrypt ignores the bytes past its limit, so a longer password must not reach the real hash.
	if hash == "" || len(password) > maxPasswordBytes {
		hash = formatDummyHash(s.options.PasswordCost)
	}
	return bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil
}

// formatDummyHash returns a well-formed bcrypt hash whose salt and digest are all zero bits.
func formatDummyHash(cost int) string {
	return fmt.Sprintf("$2a$%02d$%s", cost, strings.Repeat(".", saltAndDigestLength))
}

// ChangePassword ends every session of the account and returns a new one.
func (s *Service) ChangePassword(ctx context.Context, email, currentPassword, newPassword string) (Session, error) {
	hash, err := s.hashPassword("newPassword", newPassword)
	if err != nil {
		return Session{}, err
	}
	editor, err := s.verifyPassword(ctx, email, currentPassword, errWrongPassword)
	if err != nil {
		return Session{}, err
	}
	editor, err = s.replacePassword(ctx, hash, "id = ? AND password_hash = ?", editor.ID, editor.PasswordHash)
	if errors.Is(err, errAccountNotFound) {
		return Session{}, errUnauthorized
	}
	if err != nil {
		return Session{}, err
	}
	return s.startSession(ctx, editor)
}

// SetPassword replaces the password of an account without proof of identity, for the command line.
func (s *Service) SetPassword(ctx context.Context, email, password string) error {
	email, err := normalizeEmail(email)
	if err != nil {
		return err
	}
	hash, err := s.hashPassword("password", password)
	if err != nil {
		return err
	}
	_, err = s.replacePassword(ctx, hash, "email = ?", email)
	return err
}

// replacePassword stores hash for the editor that matches the SQL condition. It ends the editor's
// sessions, voids the reset codes and clears the sign-in lock.
func (s *Service) replacePassword(ctx context.Context, hash, condition string, args ...any) (editor Editor, err error) {
	err = s.db.WithLock(ctx, database.AccountsLock, func(tx *gorm.DB) error {
		if editor, err = findEditor(tx.Where(condition, args...)); err != nil {
			return err
		}
		editor.PasswordHash, editor.Invited = hash, false
		return cmp.Or(
			tx.Model(&editor).Update("password_hash", hash).Error,
			tx.Where("editor_id = ?", editor.ID).Delete(&sessionRow{}).Error,
			tx.Where("editor_id = ?", editor.ID).Delete(&passwordCode{}).Error,
			tx.Where("email = ?", editor.Email).Delete(&attempt{}).Error,
		)
	})
	return editor, err
}

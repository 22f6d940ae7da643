// Package auth manages editor accounts, their passwords and their sessions.
package auth

import (
	"errors"
	"log/slog"
	"strings"
	"sync"
	"time"

	"gorm.io/gorm"

	"ascent/internal/apperror"
	"ascent/internal/database"
	"ascent/internal/mail"
	"ascent/internal/validation"
)

// Role decides what an editor may do.
type Role string

// An admin also manages accounts.
const (
	RoleEditor Role = "editor"
	RoleAdmin  Role = "admin"
)

// Editor is a staff account.
type Editor struct {
	ID           string    `json:"id" gorm:"default:gen_random_uuid()"`
	Email        string    `json:"email"`
	PasswordHash string    `json:"-"`
	Role         Role      `json:"role"`
	Invited      bool      `json:"invited" gorm:"->"`
	CreatedAt    time.Time `json:"createdAt"`
}

// Options configures a Service.
type Options struct {
	// Secret signs tokens and keys the hashes of reset codes.
	Secret []byte
	// PasswordCost is bcrypt's cost parameter.
	PasswordCost int
	// Mail is nil when no SMTP server is configured.
	Mail   *mail.Sender
	Now    func() time.Time
	Logger *slog.Logger
}

// Service is safe for concurrent use, also across replicas.
type Service struct {
	db          *database.Database
	options     Options
	pendingMail sync.WaitGroup
}

// NewService returns a Service on db.
func NewService(db *database.Database, options Options) *Service {
	return &Service{db: db, options: options}
}

// WaitForMail blocks until the requested reset codes have been sent.
func (s *Service) WaitForMail() { s.pendingMail.Wait() }

var errAccountNotFound = apperror.NotFound("account")

// findEditor returns the editor that matches query, or errAccountNotFound.
func findEditor(query *gorm.DB) (Editor, error) {
	var editor Editor
	err := query.Take(&editor).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return editor, errAccountNotFound
	}
	return editor, err
}

// normalizeEmail returns the form under which accounts and attempts are stored.
func normalizeEmail(email string) (string, error) {
	email = strings.ToLower(strings.TrimSpace(email))
	return email, validation.CheckValue("email", email, "required,max=254,text")
}

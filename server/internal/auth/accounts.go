package auth

import (
	"context"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ascent/internal/apperror"
	"ascent/internal/database"
	"ascent/internal/validation"
)

const invitationDays = 7

// Invitation is a new account. Code is nil when it was mailed; otherwise the admin passes it on.
type Invitation struct {
	Editor Editor  `json:"editor"`
	Code   *string `json:"code"`
}

// ListAccounts returns every account, ordered by e-mail address.
func (s *Service) ListAccounts(ctx context.Context) ([]Editor, error) {
	return gorm.G[Editor](s.db.DB).Order("email").Find(ctx)
}

// ListAdminEmails returns the addresses of the admins who can sign in.
func (s *Service) ListAdminEmails(ctx context.Context) ([]string, error) {
	return listAdminEmails(s.db.WithContext(ctx))
}

func listAdminEmails(db *gorm.DB) (emails []string, err error) {
	err = db.Model(&Editor{}).Where("role = ? AND NOT invited", RoleAdmin).Order("email").Pluck("email", &emails).Error
	return emails, err
}

// CreateAdmin adds an admin with a password, for the command line.
func (s *Service) CreateAdmin(ctx context.Context, email, password string) error {
	hash, err := s.hashPassword("password", password)
	if err != nil {
		return err
	}
	_, err = s.insertEditor(s.db.WithContext(ctx), email, RoleAdmin, hash)
	return err
}

// Invite adds an account without a password, and mails the code that sets one.
func (s *Service) Invite(ctx context.Context, email string, role Role) (Invitation, error) {
	var editor Editor
	var code string
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if editor, err = s.insertEditor(tx, email, role, ""); err != nil {
			return err
		}
		code, err = s.createCode(tx, editor.ID, invitationDays*24*time.Hour)
		return err
	})
	if err != nil {
		return Invitation{}, err
	}
	if s.options.Mail != nil {
		err := s.options.Mail.Send(ctx, composeInvitationMail(editor.Email, code))
		if err == nil {
			return Invitation{Editor: editor}, nil
		}
		s.options.Logger.Error("sending an invitation failed", "error", err)
	}
	return Invitation{Editor: editor, Code: &code}, nil
}

func (s *Service) insertEditor(db *gorm.DB, email string, role Role, passwordHash string) (Editor, error) {
	email, err := normalizeEmail(email)
	if err != nil {
		return Editor{}, err
	}
	if err := validation.CheckValue("email", email, "email"); err != nil {
		return Editor{}, err
	}
	editor := Editor{Email: email, Role: role, PasswordHash: passwordHash, CreatedAt: s.options.Now()}
	result := db.Clauses(clause.OnConflict{DoNothing: true}, clause.Returning{}).Create(&editor)
	if result.Error == nil && result.RowsAffected == 0 {
		return Editor{}, apperror.Conflict("email", "email_exists", "an account with this e-mail address already exists")
	}
	return editor, result.Error
}

// ChangeRole takes effect on the editor's next request.
func (s *Service) ChangeRole(ctx context.Context, id string, role Role) (Editor, error) {
	return s.changeAccount(ctx, id, func(tx *gorm.DB, editor *Editor) error {
		return tx.Model(editor).Update("role", role).Error
	})
}

// RemoveAccount deletes an account with its sessions. The history keeps its address.
func (s *Service) RemoveAccount(ctx context.Context, id string) error {
	_, err := s.changeAccount(ctx, id, func(tx *gorm.DB, editor *Editor) error { return tx.Delete(editor).Error })
	return err
}

// changeAccount applies change and rolls it back if that leaves no admin who can sign in.
func (s *Service) changeAccount(ctx context.Context, id string, change func(*gorm.DB, *Editor) error) (editor Editor, err error) {
	if !validation.IsUUID(id) {
		return editor, errAccountNotFound
	}
	err = s.db.WithLock(ctx, database.AccountsLock, func(tx *gorm.DB) error {
		if editor, err = findEditor(tx.Where("id = ?", id)); err != nil {
			return err
		}
		if err := change(tx, &editor); err != nil {
			return err
		}
		admins, err := listAdminEmails(tx)
		if err == nil && len(admins) == 0 {
			return apperror.Conflict("", "last_admin", "the last admin cannot be removed or demoted")
		}
		return err
	})
	return editor, err
}

package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"net/http"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"ascent/internal/apperror"
)

const sessionDuration = 12 * time.Hour

var errUnauthorized = apperror.New(http.StatusUnauthorized, "unauthorized", "the bearer token is missing, invalid, expired or revoked")

// Session is a signed-in editor. Its token is valid only while its row in sessions exists.
type Session struct {
	ID        string    `json:"-"`
	Token     string    `json:"token"`
	ExpiresAt time.Time `json:"expiresAt"`
	Editor    Editor    `json:"editor"`
}

type sessionRow struct{}

func (sessionRow) TableName() string { return "sessions" }

// insertSessionStatement inserts nothing if the password changed after it was verified.
const insertSessionStatement = `
	INSERT INTO sessions (id, expires_at, editor_id)
	SELECT ?, ?, id FROM editors WHERE id = ? AND password_hash = ? FOR SHARE`

func (s *Service) startSession(ctx context.Context, editor Editor) (Session, error) {
	expiry := jwt.NewNumericDate(s.options.Now().Add(sessionDuration).UTC())
	claims := jwt.RegisteredClaims{ID: rand.Text(), Subject: editor.ID, ExpiresAt: expiry}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.options.Secret)
	if err != nil {
		return Session{}, err
	}
	result := s.db.WithContext(ctx).Exec(insertSessionStatement, claims.ID, expiry.Time, editor.ID, editor.PasswordHash)
	if result.Error != nil {
		return Session{}, result.Error
	}
	if result.RowsAffected == 0 {
		return Session{}, errInvalidCredentials
	}
	return Session{ID: claims.ID, Token: token, ExpiresAt: expiry.Time, Editor: editor}, nil
}

// Authenticate returns the session of token, with the account as it is now.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.options.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.options.Now))
	if err != nil {
		return Session{}, errUnauthorized
	}
	editor, err := findEditor(s.db.WithContext(ctx).Where("id = (SELECT editor_id FROM sessions WHERE id = ?)", claims.ID))
	if errors.Is(err, errAccountNotFound) {
		return Session{}, errUnauthorized
	}
	return Session{ID: claims.ID, Token: token, ExpiresAt: claims.ExpiresAt.Time, Editor: editor}, err
}

// SignOut ends one session. The editor's other sessions continue.
func (s *Service) SignOut(ctx context.Context, session Session) error {
	return s.db.WithContext(ctx).Where("id = ?", session.ID).Delete(&sessionRow{}).Error
}

package auth

import (
	"cmp"
	"context"
	"database/sql"
	"time"

	"gorm.io/gorm"
)

const (
	maxAttempts  = 5
	lockDuration = 15 * time.Minute
)

// Each action has its own count for each e-mail address, whether or not the account exists.
const (
	actionSignIn      = "sign_in"
	actionRequestCode = "request_code"
	actionEnterCode   = "enter_code"
)

// attempt is a row of the attempts table. Count stops at one past maxAttempts.
type attempt struct {
	Count     int
	ExpiresAt time.Time
}

// countAttemptStatement is atomic, so concurrent attempts cannot exceed the limit. An attempt
// during a lock does not extend it.
const countAttemptStatement = `
	INSERT INTO attempts AS stored (action, email, count, expires_at) VALUES (@action, @email, 1, @expiry)
	ON CONFLICT (email, action) DO UPDATE SET
		count = CASE WHEN stored.expires_at <= @now THEN 1 ELSE least(stored.count, @max) + 1 END,
		expires_at = CASE WHEN stored.expires_at <= @now OR stored.count < @max THEN excluded.expires_at ELSE stored.expires_at END
	RETURNING count, expires_at`

// countAttempt records an attempt before its outcome is known.
func (s *Service) countAttempt(ctx context.Context, action, email string) (attempt, error) {
	now := s.options.Now()
	return gorm.G[attempt](s.db.DB).Raw(countAttemptStatement,
		sql.Named("action", action), sql.Named("email", email), sql.Named("max", maxAttempts),
		sql.Named("now", now), sql.Named("expiry", now.Add(lockDuration)),
	).Take(ctx)
}

// DeleteExpired deletes the attempts, sessions and reset codes that no longer have any effect.
func (s *Service) DeleteExpired(ctx context.Context) error {
	deleteExpired := func(model any) error {
		return s.db.WithContext(ctx).Where("expires_at <= ?", s.options.Now()).Delete(model).Error
	}
	return cmp.Or(deleteExpired(&attempt{}), deleteExpired(&sessionRow{}), deleteExpired(&passwordCode{}))
}

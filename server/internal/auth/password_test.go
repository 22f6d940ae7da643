package auth

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
)

const password = "a password for tests"

// A malformed dummy hash would fail at once, and so reveal that an account does not exist.
func TestTheDummyHashCostsAFullComparison(t *testing.T) {
	const expectedCost = bcrypt.MinCost + 1
	hash := []byte(formatDummyHash(expectedCost))

	actualCost, err := bcrypt.Cost(hash)

	require.NoError(t, err)
	assert.Equal(t, expectedCost, actualCost)
	assert.ErrorIs(t, bcrypt.CompareHashAndPassword(hash, []byte(password)), bcrypt.ErrMismatchedHashAndPassword)
}

func BenchmarkWrongPassword(b *testing.B) {
	service := NewService(nil, Options{PasswordCost: DefaultPasswordCost})
	realHash, err := service.hashPassword("password", password)
	require.NoError(b, err)
	for name, hash := range map[string]string{"known account": realHash, "unknown account": ""} {
		b.Run(name, func(b *testing.B) {
			for b.Loop() {
				require.False(b, service.matchesPassword(hash, "a wrong password"))
			}
		})
	}
}

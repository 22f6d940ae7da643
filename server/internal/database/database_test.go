package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"ascent/internal/database"
	"ascent/internal/database/databasetest"
)

func TestReplicasCanMigrateAtTheSameTime(t *testing.T) {
	databaseURL := databasetest.Create(t)
	var replicas errgroup.Group
	for range 3 {
		replicas.Go(func() error {
			db, err := database.Open(t.Context(), databaseURL)
			if err != nil {
				return err
			}
			return db.Close()
		})
	}
	assert.NoError(t, replicas.Wait())
}

func TestTheSchemaAloneRefusesOverlappingZones(t *testing.T) {
	db, err := database.Open(t.Context(), databasetest.Create(t))
	require.NoError(t, err)
	defer db.Close()

	err = db.Exec(`INSERT INTO lobby_zones (published, version, updated_at, name_en, name_zh, lift_bank, level_from, level_to)
		VALUES (false, 1, now(), 'Low', '', 'A', 10, 40), (false, 1, now(), 'Mid', '', 'B', 40, 69)`).Error

	assert.ErrorContains(t, err, "23P01")
	assert.False(t, database.IsUnavailable(err))
}

func TestAFailureToConnectNamesTheSettingWithoutThePassword(t *testing.T) {
	proxy := databasetest.StartProxy(t, "postgres://ascent:marker@127.0.0.1/ascent")
	proxy.SetDown(true)

	_, err := database.Open(t.Context(), proxy.URL)

	require.ErrorContains(t, err, "DATABASE_URL")
	assert.NotContains(t, err.Error(), "marker")
}

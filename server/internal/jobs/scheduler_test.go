package jobs

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ascent/internal/database"
	"ascent/internal/database/databasetest"
)

// sundayNight is the last minute of a week in Hong Kong.
var sundayNight = time.Date(2027, time.January, 10, 15, 59, 0, 0, time.UTC)

// newScheduler returns a Scheduler with one weekly job that counts its runs and returns jobErr.
func newScheduler(t *testing.T, jobErr error) (*Scheduler, *atomic.Int32) {
	t.Helper()
	db, err := database.Open(t.Context(), databasetest.Create(t))
	require.NoError(t, err)
	t.Cleanup(func() { db.Close() })
	var runCount atomic.Int32
	job := Job{Name: "count", FormatPeriod: FormatWeek, Run: func(context.Context) error {
		runCount.Add(1)
		return jobErr
	}}
	return &Scheduler{DB: db, Jobs: []Job{job}, Now: func() time.Time { return sundayNight }, Logger: slog.New(slog.DiscardHandler)}, &runCount
}

func TestConcurrentPollsRunAJobOnce(t *testing.T) {
	scheduler, runCount := newScheduler(t, nil)
	var polls sync.WaitGroup
	for range 8 {
		polls.Go(func() { scheduler.RunDueJobs(t.Context()) })
	}
	polls.Wait()
	assert.EqualValues(t, 1, runCount.Load())
}

func TestAWeekStartsOnMondayInHongKong(t *testing.T) {
	scheduler, runCount := newScheduler(t, nil)
	scheduler.RunDueJobs(t.Context())

	scheduler.Now = func() time.Time { return sundayNight.Add(time.Minute) }
	scheduler.RunDueJobs(t.Context())

	assert.EqualValues(t, 2, runCount.Load())
}

func TestAFailedJobIsRetriedAtTheNextPoll(t *testing.T) {
	scheduler, runCount := newScheduler(t, errors.New("the mail server is down"))
	scheduler.RunDueJobs(t.Context())
	scheduler.RunDueJobs(t.Context())
	assert.EqualValues(t, 2, runCount.Load())
}

func TestPollingContinuesAfterAJobPanics(t *testing.T) {
	scheduler, runCount := newScheduler(t, nil)
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()
	scheduler.Schedule = "@every 1s"
	scheduler.Jobs[0].Run = func(context.Context) error {
		if runCount.Add(1) == 1 {
			panic("the first run fails")
		}
		cancel()
		return nil
	}

	require.NoError(t, scheduler.Run(ctx))

	assert.EqualValues(t, 2, runCount.Load())
}

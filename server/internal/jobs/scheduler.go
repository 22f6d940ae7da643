// Package jobs runs periodic work once across all replicas.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"
	"gorm.io/gorm"

	"ascent/internal/database"
	"ascent/internal/hongkong"
)

// PollSchedule is every hour of the working day. A job whose run failed, or fell in an outage,
// is therefore retried within its period.
const PollSchedule = "0 9-18 * * *"

// claimStatement affects no row if the period is done. While another replica is running the job,
// it waits for that replica's commit or rollback.
const claimStatement = `
	INSERT INTO job_runs (name, period) VALUES (?, ?)
	ON CONFLICT (name) DO UPDATE SET period = excluded.period WHERE job_runs.period <> excluded.period`

// Job is work that succeeds once in each period.
type Job struct {
	Name string
	// FormatPeriod identifies the period that contains a Hong Kong time.
	FormatPeriod func(time.Time) string
	Run          func(context.Context) error
}

// FormatDay is the period of a daily job.
func FormatDay(now time.Time) string { return now.Format(time.DateOnly) }

// FormatWeek is the period of a weekly job. Weeks start on Monday.
func FormatWeek(now time.Time) string {
	year, week := now.ISOWeek()
	return fmt.Sprintf("%d-W%02d", year, week)
}

// Scheduler runs Jobs.
type Scheduler struct {
	DB   *database.Database
	Jobs []Job
	// Schedule is the cron expression, in Hong Kong time, of the polls.
	Schedule string
	Now      func() time.Time
	Logger   *slog.Logger
}

// Run polls for due jobs until ctx is cancelled.
func (s *Scheduler) Run(ctx context.Context) error {
	logger := cron.PrintfLogger(slog.NewLogLogger(s.Logger.Handler(), slog.LevelError))
	runner := cron.New(cron.WithLocation(hongkong.Location), cron.WithChain(cron.SkipIfStillRunning(logger), cron.Recover(logger)))
	if _, err := runner.AddFunc(s.Schedule, func() { s.RunDueJobs(ctx) }); err != nil {
		return err
	}
	runner.Start()
	<-ctx.Done()
	<-runner.Stop().Done()
	return nil
}

// RunDueJobs runs each job that no replica has completed in its current period.
func (s *Scheduler) RunDueJobs(ctx context.Context) {
	for _, job := range s.Jobs {
		if err := s.runOnce(ctx, job); err != nil {
			s.Logger.Error("job failed", "job", job.Name, "error", err)
		}
	}
}

func (s *Scheduler) runOnce(ctx context.Context, job Job) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		claim := tx.Exec(claimStatement, job.Name, job.FormatPeriod(s.Now().In(hongkong.Location)))
		if claim.Error != nil || claim.RowsAffected == 0 {
			return claim.Error
		}
		s.Logger.Info("job started", "job", job.Name)
		return job.Run(ctx)
	})
}

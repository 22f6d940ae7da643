// Package app assembles the server from its packages and runs it.
package app

import (
	"context"
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"

	"ascent/internal/api"
	"ascent/internal/attention"
	"ascent/internal/auth"
	"ascent/internal/config"
	"ascent/internal/content"
	"ascent/internal/database"
	"ascent/internal/files"
	"ascent/internal/jobs"
	"ascent/internal/mail"
	"ascent/internal/navigation"
	"ascent/internal/realtime"
)

// Options holds the configuration, and the values that only tests vary.
type Options struct {
	Config       config.Config
	Logger       *slog.Logger
	Now          func() time.Time
	PasswordCost int
	Timeouts     Timeouts
	JobSchedule  string
}

// NewOptions returns the Options of a deployed server.
func NewOptions(settings config.Config, logger *slog.Logger) Options {
	return Options{
		Config:       settings,
		Logger:       logger,
		Now:          time.Now,
		PasswordCost: auth.DefaultPasswordCost,
		Timeouts:     defaultTimeouts,
		JobSchedule:  jobs.PollSchedule,
	}
}

// App is one replica of the server.
type App struct {
	Router    *gin.Engine
	Accounts  *auth.Service
	Scheduler *jobs.Scheduler

	options    Options
	db         *database.Database
	files      *files.Store
	mail       *mail.Sender
	hub        *realtime.Hub
	publisher  *content.Publisher
	content    *content.Store
	navigation *navigation.Service
}

// load migrates the database and loads the published content and the street and transit data.
func load(ctx context.Context, options Options) (*App, error) {
	a := &App{options: options, hub: realtime.NewHub()}
	if err := a.openResources(ctx); err != nil {
		return nil, err
	}
	if err := a.assemble(ctx); err != nil {
		a.db.Close()
		return nil, err
	}
	return a, nil
}

func (a *App) openResources(ctx context.Context) (err error) {
	settings := a.options.Config
	if settings.SMTPURL != "" {
		if a.mail, err = mail.NewSender(settings.SMTPURL, settings.SMTPCAFile, settings.MailFrom); err != nil {
			return err
		}
	}
	if a.files, err = files.NewStore(settings.FilesDirectory); err != nil {
		return err
	}
	a.db, err = database.Open(ctx, settings.DatabaseURL)
	return err
}

func (a *App) assemble(ctx context.Context) (err error) {
	settings, logger, now := a.options.Config, a.options.Logger, a.options.Now
	if a.navigation, err = navigation.Load(ctx, navigation.Config{OSMFile: settings.OSMFile, GTFSFile: settings.GTFSFile}, logger); err != nil {
		return err
	}
	if a.publisher, err = content.NewPublisher(ctx, a.db, logger, a.applySnapshot); err != nil {
		return err
	}
	a.content = content.NewStore(a.db, a.files, a.publisher, now)
	a.Accounts = auth.NewService(a.db, auth.Options{
		Secret: []byte(settings.JWTSecret), PasswordCost: a.options.PasswordCost, Mail: a.mail, Now: now, Logger: logger,
	})
	a.Scheduler = &jobs.Scheduler{DB: a.db, Jobs: a.listJobs(), Schedule: a.options.JobSchedule, Now: now, Logger: logger}
	a.Router, err = api.NewRouter(api.Dependencies{
		Config:             settings,
		Accounts:           a.Accounts,
		Content:            a.content,
		Publisher:          a.publisher,
		Files:              a.files,
		Navigation:         a.navigation,
		Hub:                a.hub,
		FindAttentionItems: a.findAttentionItems,
		Now:                now,
		Logger:             logger,
		StallTimeout:       a.options.Timeouts.Stall,
	})
	return err
}

func (a *App) applySnapshot(snapshot *content.Snapshot, changedTypes []content.Type) {
	a.navigation.SetTower(findTower(snapshot.Records))
	if err := a.hub.Broadcast(map[string]any{"changedTypes": changedTypes}); err != nil {
		a.options.Logger.Error("broadcast failed", "error", err)
	}
}

// findTower returns nil while no building is published.
func findTower(records content.Collection) *navigation.Tower {
	buildings := content.List[*content.Building](records)
	if len(buildings) == 0 {
		return nil
	}
	building := buildings[0]
	return &navigation.Tower{Name: building.Name, WalkEntrance: building.WalkEntrance.Point(), DriveEntrance: building.DriveEntrance.Point()}
}

func (a *App) findAttentionItems() []attention.Item {
	var feedEndDate string
	if date, hasFeed := a.navigation.FeedEndDate(); hasFeed {
		feedEndDate = date.Format(time.DateOnly)
	}
	return attention.FindItems(a.publisher.Snapshot().Records, feedEndDate, a.options.Now())
}

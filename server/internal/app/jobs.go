package app

import (
	"context"

	"ascent/internal/attention"
	"ascent/internal/jobs"
)

const unreferencedFileRetentionDays = 30

func (a *App) listJobs() []jobs.Job {
	list := []jobs.Job{
		{Name: "delete_unreferenced_files", FormatPeriod: jobs.FormatDay, Run: a.deleteUnreferencedFiles},
		{Name: "delete_expired_credentials", FormatPeriod: jobs.FormatDay, Run: a.Accounts.DeleteExpired},
	}
	if a.mail != nil {
		list = append(list, jobs.Job{Name: "mail_attention_items", FormatPeriod: jobs.FormatWeek, Run: a.mailAttentionItems})
	}
	return list
}

func (a *App) deleteUnreferencedFiles(ctx context.Context) error {
	return a.content.DeleteUnreferencedFiles(ctx, a.options.Now().AddDate(0, 0, -unreferencedFileRetentionDays))
}

func (a *App) mailAttentionItems(ctx context.Context) error {
	items := a.findAttentionItems()
	admins, err := a.Accounts.ListAdminEmails(ctx)
	if err != nil || len(items) == 0 || len(admins) == 0 {
		return err
	}
	return a.mail.Send(ctx, attention.ComposeMail(admins, items))
}

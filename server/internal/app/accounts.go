package app

import (
	"context"
	"errors"
	"time"

	"querent/internal/account"
	"querent/internal/feature"
	"querent/internal/history"
	"querent/internal/mail"
	"querent/internal/signin"
)

const retentionInterval = 15 * time.Minute

// buildAccountServices runs after every service that stores user data, because it takes them as
// range deleters and exporters.
func (a *App) buildAccountServices(overrides Overrides) (err error) {
	mailer := overrides.Mailer
	if mailer == nil && a.Config.SMTPURL != "" {
		if mailer, err = mail.NewSender(a.Config.SMTPURL, a.Config.MailFrom); err != nil {
			return err
		}
	}
	a.SignIn = signin.NewService(a.Pool, signin.Options{
		Secret:             a.Config.JWTSecret,
		Mailer:             mailer,
		IsExtraRedirectURI: overrides.IsExtraRedirectURI,
		Now:                time.Now,
	})
	a.History = history.NewService(a.Pool, a.Threads)
	a.Accounts = account.NewService(a.Pool, a.Config.JWTSecret, map[string]account.Exporter{
		"feed":     a.Feeds,
		"history":  a.History,
		"messages": a.Threads,
	})
	return nil
}

// NewFeatureService returns the flags, combined with the components that are available now.
func (a *App) NewFeatureService() *feature.Service {
	supportByKey := map[string]feature.Support{}
	for _, component := range a.ListComponents() {
		for _, key := range component.FeatureKeys {
			support := supportByKey[key]
			support.IsMissing = support.IsMissing || !component.IsAvailable
			if component.Languages != nil {
				support.Languages = component.Languages
			}
			supportByKey[key] = support
		}
	}
	return feature.NewService(a.Pool, supportByKey)
}

func (a *App) deleteExpiredData(ctx context.Context) error {
	now := time.Now()
	return errors.Join(a.SignIn.DeleteExpired(ctx, now), a.Accounts.DeleteExpired(ctx, now), a.History.DeleteExpired(ctx, now), a.Threads.DeleteExpired(ctx, now))
}

package main

import (
	"github.com/spf13/cobra"

	"querent/internal/app"
	"querent/internal/database"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Create or update the database schema",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := loadConfig()
			if err != nil {
				return err
			}
			pool, err := database.Connect(command.Context(), settings.DatabaseURL)
			if err != nil {
				return err
			}
			defer pool.Close()
			return database.Migrate(command.Context(), pool)
		},
	}
}

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API over TLS",
		Args:  cobra.NoArgs,
		RunE: runWithApp(func(command *cobra.Command, _ []string, application *app.App) error {
			return application.Serve(command.Context())
		}),
	}
}

func newWorkerCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "worker",
		Short: "Run background jobs",
		Args:  cobra.NoArgs,
		RunE: runWithApp(func(command *cobra.Command, _ []string, application *app.App) error {
			return application.RunWorker(command.Context())
		}),
	}
}

// Command querent is the Querent server and its administration tool.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"querent/internal/app"
	"querent/internal/config"
)

func main() {
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, nil)))
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "querent:", err)
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{Use: "querent", Short: "The Querent search server", SilenceUsage: true, SilenceErrors: true}
	root.AddCommand(
		newMigrateCommand(),
		newServeCommand(),
		newWorkerCommand(),
		newCommandGroup("import", "Add content from files",
			newImportPagesCommand(),
			newImportProductsCommand(),
			newImportSongsCommand(),
		),
		newCommandGroup("remove", "Take content out",
			newRemovePagesCommand(),
			newRemoveProductsCommand(),
			newRemoveSongsCommand(),
		),
		newCrawlCommand(),
		newStatusCommand(),
		newBusinessCommand(),
		newHostCommand(),
		newSongCommand(),
		newFlagCommand(),
		newFeedCommand(),
	)
	return root
}

func loadConfig() (config.Config, error) {
	return config.Parse(env.ToMap(os.Environ()))
}

// runWithApp adapts run to cobra's RunE, opening the App before it and closing it afterwards.
func runWithApp(run func(command *cobra.Command, arguments []string, application *app.App) error) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, arguments []string) error {
		settings, err := loadConfig()
		if err != nil {
			return err
		}
		application, err := app.New(command.Context(), settings, app.Overrides{})
		if err != nil {
			return err
		}
		defer application.Close()
		return run(command, arguments, application)
	}
}

// newCommandGroup returns a command that only holds subcommands, and rejects an unknown one.
func newCommandGroup(name, description string, subcommands ...*cobra.Command) *cobra.Command {
	group := &cobra.Command{
		Use:   name,
		Short: description,
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return command.Help() },
	}
	group.AddCommand(subcommands...)
	return group
}

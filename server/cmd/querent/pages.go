package main

import (
	"errors"
	"fmt"

	"github.com/spf13/cobra"

	"querent/internal/app"
	"querent/internal/ingest"
)

func newImportPagesCommand() *cobra.Command {
	var baseURL string
	command := &cobra.Command{
		Use:   "pages PATH",
		Short: "Index a JSON Lines file, a WARC file or a directory of HTML",
		Args:  cobra.ExactArgs(1),
		RunE: runWithApp(func(command *cobra.Command, arguments []string, application *app.App) error {
			progress := newImportProgress(command, "pages")
			importError := progress.finish(application.Pages.Import(command.Context(), arguments[0], baseURL, progress))
			return errors.Join(importError, updateSpeechModel(command, application))
		}),
	}
	command.Flags().StringVar(&baseURL, "base-url", "", "URL at which the directory PATH is published")
	return command
}

func newRemovePagesCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "pages URL_PREFIX|ID",
		Short: "Remove pages from the index and the feed, and keep the crawler from adding them again",
		Args:  cobra.ExactArgs(1),
		RunE: runWithApp(func(command *cobra.Command, arguments []string, application *app.App) error {
			selector, err := ingest.ParseSelector(arguments[0])
			if err != nil {
				return err
			}
			removedCount, err := application.RemovePages(command.Context(), selector)
			if err != nil {
				return err
			}
			fmt.Fprintf(command.OutOrStdout(), "Removed pages: %d\n", removedCount)
			return updateSpeechModel(command, application)
		}),
	}
}

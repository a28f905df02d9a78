package main

import (
	"cmp"
	"fmt"
	"text/tabwriter"
	"time"

	"github.com/spf13/cobra"

	"querent/internal/app"
	"querent/internal/feed"
)

func newFeedCommand() *cobra.Command {
	return newCommandGroup("feed", "Manage the sources of the personalised feed", newFeedAddCommand(), newFeedListCommand(), newFeedRemoveCommand())
}

func newFeedAddCommand() *cobra.Command {
	var interestName string
	command := &cobra.Command{
		Use:   "add URL --interest NAME",
		Short: "Attach an RSS, Atom or JSON feed to an interest and import its items",
		Args:  cobra.ExactArgs(1),
		RunE: runWithApp(func(command *cobra.Command, arguments []string, application *app.App) error {
			return addFeeds(command, application, []feed.Source{{URL: arguments[0], InterestName: interestName}})
		}),
	}
	command.Flags().StringVar(&interestName, "interest", "", "the interest's name; a new name creates the interest")
	cobra.CheckErr(command.MarkFlagRequired("interest"))
	return command
}

// addFeeds continues after a feed that fails, and then returns an error.
func addFeeds(command *cobra.Command, application *app.App, sources []feed.Source) error {
	progress := newImportProgress(command, "cards")
	for _, source := range sources {
		cardCount, err := application.Feeds.AddSource(command.Context(), source)
		if err != nil {
			progress.ReportRejected(source.URL, err)
		}
		progress.ReportImported(cardCount)
	}
	return progress.finish(command.Context().Err())
}

func newFeedListCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "list",
		Short: "List the feeds with the result of their last refresh",
		Args:  cobra.NoArgs,
		RunE: runWithApp(func(command *cobra.Command, _ []string, application *app.App) error {
			sources, err := application.Feeds.ListSources(command.Context())
			if err != nil {
				return err
			}
			table := tabwriter.NewWriter(command.OutOrStdout(), 0, 0, 2, ' ', 0)
			fmt.Fprintln(table, "INTEREST\tURL\tCARDS\tNEXT REFRESH\tSTATUS")
			for _, source := range sources {
				fmt.Fprintf(table, "%s\t%s\t%d\t%s\t%s\n", source.InterestName, source.URL, source.CardCount, source.NextRefreshAt.Format(time.DateTime), cmp.Or(source.LastError, "ok"))
			}
			return table.Flush()
		}),
	}
}

func newFeedRemoveCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "remove URL",
		Short: "Remove a feed and the cards that only it lists",
		Args:  cobra.ExactArgs(1),
		RunE: runWithApp(func(command *cobra.Command, arguments []string, application *app.App) error {
			return application.Feeds.RemoveSource(command.Context(), arguments[0])
		}),
	}
}

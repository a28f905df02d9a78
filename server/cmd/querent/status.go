package main

import (
	"fmt"
	"io"
	"text/tabwriter"

	"github.com/spf13/cobra"

	"querent/internal/app"
)

func newStatusCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "status",
		Short: "Show index counts, crawl failures and disabled features",
		Args:  cobra.NoArgs,
		RunE: runWithApp(func(command *cobra.Command, _ []string, application *app.App) error {
			status, err := application.GetStatus(command.Context())
			if err != nil {
				return err
			}
			return writeStatus(command.OutOrStdout(), status)
		}),
	}
}

func writeStatus(output io.Writer, status app.Status) error {
	const columnPadding = 2
	table := tabwriter.NewWriter(output, 0, 0, columnPadding, ' ', 0)
	fmt.Fprintln(table, "Index")
	for _, count := range status.Counts {
		fmt.Fprintf(table, "  %s\t%d\n", count.Name, count.Value)
	}
	crawl := status.Crawl
	fmt.Fprintf(table, "\nCrawl\n  Hosts\t%d\n  Indexed URLs\t%d\n  Due URLs\t%d\n  Failed URLs\t%d\n",
		crawl.HostCount, crawl.IndexedCount, crawl.DueCount, crawl.FailedCount)
	if len(crawl.Failures) > 0 {
		fmt.Fprintln(table, "\nCrawl failures, with the latest of each host")
	}
	for _, failure := range crawl.Failures {
		fmt.Fprintf(table, "  %d\t%s\t%s\n", failure.Count, failure.URL, failure.Cause)
	}
	if len(status.MissingComponents) > 0 {
		fmt.Fprintln(table, "\nDisabled features")
	}
	for _, component := range status.MissingComponents {
		fmt.Fprintf(table, "  %s\t%s\n", component.Name, component.Requirement)
	}
	return table.Flush()
}

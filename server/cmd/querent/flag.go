package main

import (
	"fmt"
	"strings"
	"text/tabwriter"

	"github.com/spf13/cobra"

	"querent/internal/app"
	"querent/internal/feature"
)

func newFlagCommand() *cobra.Command {
	return newCommandGroup("flag", "Limit features to regions and languages", newFlagSetCommand(), newFlagListCommand())
}

func newFlagSetCommand() *cobra.Command {
	var regions, languages []string
	command := &cobra.Command{
		Use:     "set KEY",
		Short:   "Set where a feature is allowed",
		Long:    "Set where a feature is allowed. An omitted list keeps its value.\n\nKeys: " + strings.Join(feature.Keys, ", "),
		Example: "  querent flag set image_create --regions US,GB --languages en\n  querent flag set song --regions ''",
		Args:    cobra.ExactArgs(1),
		RunE: runWithApp(func(command *cobra.Command, arguments []string, application *app.App) error {
			return application.NewFeatureService().Set(command.Context(), arguments[0], regions, languages)
		}),
	}
	command.Flags().StringSliceVar(&regions, "regions", nil, "ISO 3166-1 codes, '*' for all or '' for none")
	command.Flags().StringSliceVar(&languages, "languages", nil, "BCP 47 tags, '*' for all or '' for none")
	command.MarkFlagsOneRequired("regions", "languages")
	return command
}

func newFlagListCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "list",
		Short: "List the flags",
		Args:  cobra.NoArgs,
		RunE: runWithApp(func(command *cobra.Command, _ []string, application *app.App) error {
			flags, err := application.NewFeatureService().List(command.Context())
			if err != nil {
				return err
			}
			table := tabwriter.NewWriter(command.OutOrStdout(), 0, 0, 2, ' ', 0)
			fmt.Fprintln(table, "KEY\tREGIONS\tLANGUAGES\tCONFIGURED")
			for _, flag := range flags {
				fmt.Fprintf(table, "%s\t%s\t%s\t%t\n", flag.Key, strings.Join(flag.AllowedRegions, ","), strings.Join(flag.AllowedLanguages, ","), !flag.Support.IsMissing)
			}
			return table.Flush()
		}),
	}
}

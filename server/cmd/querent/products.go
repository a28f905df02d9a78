package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"querent/internal/app"
)

func newImportProductsCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "products FILE",
		Short: "Index the products of a CSV or TSV file for Lens",
		Long: "Index the products of a CSV or TSV file for Lens.\n\n" +
			"Required columns: url, title, image (a URL, or a path relative to FILE).\n" +
			"Optional columns: price, currency, gtin, color, availability.",
		Args: cobra.ExactArgs(1),
		RunE: runWithApp(func(command *cobra.Command, arguments []string, application *app.App) error {
			progress := newImportProgress(command, "products")
			return progress.finish(application.Products.ImportFile(command.Context(), arguments[0], progress))
		}),
	}
}

func newRemoveProductsCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "products URL_PREFIX|ID",
		Short: "Remove products from Lens",
		Args:  cobra.ExactArgs(1),
		RunE: runWithApp(func(command *cobra.Command, arguments []string, application *app.App) error {
			count, err := application.Products.Remove(command.Context(), arguments[0])
			if err != nil {
				return err
			}
			fmt.Fprintf(command.OutOrStdout(), "Removed products: %d\n", count)
			return nil
		}),
	}
}

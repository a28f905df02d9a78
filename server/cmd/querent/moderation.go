package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"querent/internal/app"
	"querent/internal/search"
)

func newBusinessCommand() *cobra.Command {
	return newCommandGroup("business", "Verify business listings",
		&cobra.Command{
			Use:   "verify URL",
			Short: "Show the phone number of the listing at URL, until the number changes",
			Args:  cobra.ExactArgs(1),
			RunE: runWithApp(func(command *cobra.Command, arguments []string, application *app.App) error {
				return application.Index.VerifyBusiness(command.Context(), arguments[0])
			}),
		},
		&cobra.Command{
			Use:   "unverify URL",
			Short: "Hide the phone number of the listing at URL again",
			Args:  cobra.ExactArgs(1),
			RunE: runWithApp(func(command *cobra.Command, arguments []string, application *app.App) error {
				return application.Index.UnverifyBusiness(command.Context(), arguments[0])
			}),
		},
	)
}

func newHostCommand() *cobra.Command {
	return newCommandGroup("host", "Block hosts",
		newHostBlockingCommand("block HOST", "Hide all pages of HOST and of its subdomains", true),
		newHostBlockingCommand("unblock HOST", "Show the pages of a blocked HOST again", false),
	)
}

func newHostBlockingCommand(usage, description string, isBlocked bool) *cobra.Command {
	return &cobra.Command{
		Use:   usage,
		Short: description,
		Args:  cobra.ExactArgs(1),
		RunE: runWithApp(func(command *cobra.Command, arguments []string, application *app.App) error {
			host := search.ParseHost(arguments[0])
			if host == "" {
				return fmt.Errorf("HOST must be a host name or a URL, got %q", arguments[0])
			}
			return application.Index.SetHostBlocked(command.Context(), host, isBlocked)
		}),
	}
}

package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"querent/internal/app"
)

// updateSpeechModel ends a command that changed pages. They are searchable already, and the worker
// builds the model later if this is interrupted.
func updateSpeechModel(command *cobra.Command, application *app.App) error {
	if !application.Speech.CanBuildModel() || command.Context().Err() != nil {
		return nil //nolint:nilerr // The interrupted command reports the cancellation itself.
	}
	fmt.Fprintln(command.ErrOrStderr(), "Updating the speech model")
	return application.Speech.UpdateModel(command.Context())
}

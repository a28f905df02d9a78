package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"querent/internal/app"
)

// updateSpeechModel ends a command that changed pages. They are searchable already, and the worker
// builds the model later if this is interrupted.
func updateSpeechModel(command *cobra.Command, application *app.App) error {
	isInterrupted := command.Context().Err() != nil
	if isInterrupted || !application.Speech.CanBuildModel() {
		return nil
	}
	fmt.Fprintln(command.ErrOrStderr(), "Updating the speech model")
	return application.Speech.UpdateModel(command.Context())
}

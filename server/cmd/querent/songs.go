package main

import (
	"fmt"
	"text/tabwriter"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"querent/internal/app"
)

func newImportSongsCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "songs PATH",
		Short: "Import a directory of audio and MIDI files, or a CSV or TSV list with file, title and artist",
		Args:  cobra.ExactArgs(1),
		RunE: runWithApp(func(command *cobra.Command, arguments []string, application *app.App) error {
			progress := newImportProgress(command, "song files")
			songsWithoutMelody, err := application.Songs.Import(command.Context(), arguments[0], progress)
			err = progress.finish(err)
			if len(songsWithoutMelody) > 0 {
				fmt.Fprintf(command.OutOrStdout(), "Songs that cannot be hummed until a MIDI file gives their melody: %d\n", len(songsWithoutMelody))
			}
			for _, entry := range songsWithoutMelody {
				fmt.Fprintf(command.OutOrStdout(), "  %s\n", entry.Title)
			}
			return err
		}),
	}
}

func newRemoveSongsCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "songs ID...",
		Short: "Remove songs by the ids that \"querent song list\" prints",
		Args:  cobra.MinimumNArgs(1),
		RunE: runWithApp(func(command *cobra.Command, arguments []string, application *app.App) error {
			var ids []uuid.UUID
			for _, argument := range arguments {
				id, err := uuid.Parse(argument)
				if err != nil {
					return fmt.Errorf("%q is not a song id: %w", argument, err)
				}
				ids = append(ids, id)
			}
			if err := application.Songs.Remove(command.Context(), ids); err != nil {
				return err
			}
			fmt.Fprintf(command.OutOrStdout(), "Removed songs: %d\n", len(ids))
			return nil
		}),
	}
}

func newSongCommand() *cobra.Command {
	return newCommandGroup("song", "Inspect the song catalogue", &cobra.Command{
		Use:   "list",
		Short: "List each song with its number of recordings and melodies",
		Args:  cobra.NoArgs,
		RunE: runWithApp(func(command *cobra.Command, _ []string, application *app.App) error {
			entries, err := application.Songs.List(command.Context())
			if err != nil {
				return err
			}
			table := tabwriter.NewWriter(command.OutOrStdout(), 0, 0, 2, ' ', 0)
			fmt.Fprintln(table, "ID\tRECORDINGS\tMELODIES\tTITLE\tARTIST")
			for _, entry := range entries {
				fmt.Fprintf(table, "%s\t%d\t%d\t%s\t%s\n", entry.ID, entry.RecordingCount, entry.MelodyCount, entry.Title, entry.Artist)
			}
			return table.Flush()
		}),
	})
}

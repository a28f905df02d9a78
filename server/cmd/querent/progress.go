package main

import (
	"fmt"
	"io"
	"sync"
	"time"

	"github.com/schollz/progressbar/v3"
	"github.com/spf13/cobra"
)

const progressRefreshInterval = 200 * time.Millisecond

// importProgress shows a progress bar and the rejected items of an import. It is safe for
// concurrent use. Importers declare the two Report methods as their own interface.
type importProgress struct {
	itemName       string
	stdout, stderr io.Writer
	bar            *progressbar.ProgressBar

	mutex                        sync.Mutex
	importedCount, rejectedCount int
}

// newImportProgress starts a progress bar. itemName is plural, such as "pages".
func newImportProgress(command *cobra.Command, itemName string) *importProgress {
	bar := progressbar.NewOptions(-1,
		progressbar.OptionSetWriter(command.ErrOrStderr()),
		progressbar.OptionSetDescription("Importing "+itemName),
		progressbar.OptionThrottle(progressRefreshInterval),
		progressbar.OptionSetSpinnerChangeInterval(0),
		progressbar.OptionShowCount(),
		progressbar.OptionClearOnFinish(),
	)
	return &importProgress{itemName: itemName, stdout: command.OutOrStdout(), stderr: command.ErrOrStderr(), bar: bar}
}

// ReportImported counts items that are now searchable.
func (p *importProgress) ReportImported(count int) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.importedCount += count
	_ = p.bar.Add(count) // The bar is cosmetic.
}

// ReportRejected prints why the item at location, such as "line 3" or a file name, was not imported.
func (p *importProgress) ReportRejected(location string, cause error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.rejectedCount++
	_ = p.bar.Clear()
	fmt.Fprintf(p.stderr, "%s: %v\n", location, cause)
}

// finish prints the total, and returns importError or an error for a partial import.
func (p *importProgress) finish(importError error) error {
	_ = p.bar.Finish()
	fmt.Fprintf(p.stdout, "Imported %s: %d\n", p.itemName, p.importedCount)
	if importError == nil && p.rejectedCount > 0 {
		return fmt.Errorf("partial import: %d rejected", p.rejectedCount)
	}
	return importError
}

// Command dev is the development server: the API, the worker and the fixture sites in one process.
// Run it with `go -C server run ./dev`. docs/dev-server.md describes its settings.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
)

// The paths are relative to the server directory.
const (
	sitesDirectory = "../dev/sites"
	stateDirectory = "../.dev"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, options{
		environment:    env.ToMap(os.Environ()),
		sitesDirectory: sitesDirectory,
		stateDirectory: stateDirectory,
	})
	wasInterrupted := ctx.Err() != nil
	stop()
	if err != nil && !wasInterrupted {
		fmt.Fprintln(os.Stderr, "querent dev:", err)
		os.Exit(1)
	}
}

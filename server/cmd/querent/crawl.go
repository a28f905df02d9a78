package main

import (
	"errors"
	"fmt"
	"os"
	"strconv"
	"strings"
	"time"

	"github.com/spf13/cobra"

	"querent/internal/app"
	"querent/internal/crawl"
	"querent/internal/feed"
)

// starterMaxPages keeps the starter crawl to about an hour.
const starterMaxPages = 2000

func newCrawlCommand() *cobra.Command {
	options := crawl.Options{Delay: crawl.DefaultDelay}
	var seedsPath string
	var isStarter bool
	command := &cobra.Command{
		Use:   "crawl [URL...]",
		Short: "Index the pages in the directory of each URL, or resume an interrupted crawl",
		RunE: runWithApp(func(command *cobra.Command, seedURLs []string, application *app.App) error {
			if seedsPath != "" {
				listedURLs, err := readSeedFile(seedsPath)
				if err != nil {
					return err
				}
				seedURLs = append(seedURLs, listedURLs...)
			}
			var feedsError error
			if isStarter {
				feedsError = addFeeds(command, application, feed.ListStarterSources())
				starterURLs, err := crawl.ReadSeeds(strings.NewReader(crawl.StarterSeeds))
				if err != nil {
					return err
				}
				seedURLs = append(seedURLs, starterURLs...)
				if !command.Flags().Changed("max-pages") {
					options.MaxPages = starterMaxPages
				}
			}
			progress := newImportProgress(command, "pages")
			crawlError := progress.finish(application.Crawler.Crawl(command.Context(), seedURLs, options, progress))
			return errors.Join(feedsError, crawlError, updateSpeechModel(command, application))
		}),
	}
	flags := command.Flags()
	flags.IntVar(&options.MaxPages, "max-pages", crawl.DefaultMaxPages, "most pages to index per host")
	flags.Var((*delayFlag)(&options.Delay), "delay", "least time between two requests to a host, such as 500ms or 2s")
	flags.StringVar(&seedsPath, "seeds", "", "file with one URL per line")
	flags.BoolVar(&isStarter, "starter", false, fmt.Sprintf("add the starter feeds, and crawl the starter list of open reference and how-to sites, %d pages each", starterMaxPages))
	return command
}

func readSeedFile(path string) ([]string, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	seedURLs, err := crawl.ReadSeeds(file)
	if err != nil {
		return nil, fmt.Errorf("%s: %w", path, err)
	}
	return seedURLs, nil
}

// delayFlag is a duration that also accepts a number of seconds, as Crawl-delay does.
type delayFlag time.Duration

func (d *delayFlag) String() string { return time.Duration(*d).String() }

func (d *delayFlag) Type() string { return "duration" }

func (d *delayFlag) Set(value string) error {
	if _, err := strconv.ParseFloat(value, 64); err == nil {
		value += "s"
	}
	delay, err := time.ParseDuration(value)
	*d = delayFlag(delay)
	return err
}

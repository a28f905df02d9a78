// Package app wires the server's packages together for the production binary, the dev entry
// point, tests and benchmarks.
package app

import (
	"context"
	"net/http"
	"runtime"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"querent/internal/account"
	"querent/internal/answer"
	"querent/internal/audio"
	"querent/internal/capacity"
	"querent/internal/chat"
	"querent/internal/config"
	"querent/internal/crawl"
	"querent/internal/database"
	"querent/internal/feed"
	"querent/internal/fetch"
	"querent/internal/history"
	"querent/internal/httpapi"
	"querent/internal/imagegen"
	"querent/internal/imageindex"
	"querent/internal/imagestore"
	"querent/internal/index"
	"querent/internal/ingest"
	"querent/internal/lens"
	"querent/internal/product"
	"querent/internal/runner"
	"querent/internal/search"
	"querent/internal/signin"
	"querent/internal/song"
	"querent/internal/speech"
	"querent/internal/thread"
)

// Overrides are the dependencies that the dev entry point and tests replace. Production passes none.
type Overrides struct {
	// WrapDial routes made-up hosts to a loopback listener. See fetch.Options.
	WrapDial func(guarded fetch.DialFunc) fetch.DialFunc
	// Mailer replaces the SMTP client.
	Mailer signin.Mailer
	// IsExtraRedirectURI allows sign-in redirect URIs besides the app's own.
	IsExtraRedirectURI func(redirectURI string) bool
}

// App holds the services of one process.
type App struct {
	Config  config.Config
	Pool    *pgxpool.Pool
	Runner  *runner.Runner
	Metrics *httpapi.Metrics
	// Capacity is shared by all photo and audio requests.
	Capacity *capacity.Limiter

	Index  *index.Index
	Search *search.Service

	Accounts *account.Service
	SignIn   *signin.Service
	History  *history.Service
	Feeds    *feed.Service

	Fetcher *fetch.Fetcher
	Images  *imagestore.Store
	Pages   *ingest.Service
	Crawler *crawl.Crawler

	AudioDecoder *audio.Decoder
	Songs        *song.Service
	Speech       *speech.Service

	// Chat and ImageGenerator are nil when their server is not configured.
	Chat           *chat.Client
	ImageGenerator *imagegen.Client

	Answers *answer.Service
	Threads *thread.Store

	Lens       *lens.Service
	ImageIndex *imageindex.Index
	Products   *product.Service
}

// New connects to the database and builds the services. Every command calls it, so services load
// large data on first use.
func New(ctx context.Context, settings config.Config, overrides Overrides) (*App, error) {
	pool, err := database.Connect(ctx, settings.DatabaseURL)
	if err != nil {
		return nil, err
	}
	app := &App{Config: settings, Pool: pool, Runner: runner.New(runtime.GOMAXPROCS(0)), Metrics: httpapi.NewMetrics()}
	app.Capacity = capacity.NewLimiter(max(1, runtime.GOMAXPROCS(0)/2))
	if err := app.buildServices(ctx, overrides); err != nil {
		pool.Close()
		return nil, err
	}
	return app, nil
}

func (a *App) buildServices(ctx context.Context, overrides Overrides) error {
	if err := database.CheckMigrated(ctx, a.Pool); err != nil {
		return err
	}
	a.Index = index.New(a.Pool)
	a.Search = search.NewService(a.Index, time.Now)
	a.Fetcher = fetch.New(fetch.Options{AllowedCIDRs: a.Config.CrawlAllowedCIDRs, WrapDial: overrides.WrapDial})
	a.Images = imagestore.New(a.Pool)
	a.AudioDecoder = audio.NewDecoder(a.Runner)
	a.Songs = song.NewService(a.Pool, a.AudioDecoder, a.Images)
	a.buildSpeech()
	a.buildContentServices()
	a.Chat = chat.NewClient(chat.Config{URL: a.Config.ChatURL, Model: a.Config.ChatModel, APIKey: a.Config.ChatAPIKey, ContextTokens: a.Config.ChatContextTokens})
	a.ImageGenerator = imagegen.NewClient(a.Config.ImageGenerationURL)
	if err := a.buildLens(); err != nil {
		return err
	}
	a.buildAnswerServices()
	a.Feeds = &feed.Service{Pool: a.Pool, Fetcher: a.Fetcher, Images: a.Images, Pages: a.Pages, WebSearch: a.Search, Crawler: a.Crawler, Now: time.Now}
	return a.buildAccountServices(overrides)
}

// NewHandler returns the handler of the API.
func (a *App) NewHandler() (http.Handler, error) {
	server := &httpapi.Server{
		Pool:      a.Pool,
		WebSearch: a.Search,

		Songs:  a.Songs,
		Speech: a.Speech,

		Accounts: a.Accounts,
		SignIn:   a.SignIn,
		History:  a.History,
		Feeds:    a.Feeds,
		Features: a.NewFeatureService(),

		Answers:          a.Answers,
		Threads:          a.Threads,
		ImageGenerator:   a.ImageGenerator,
		ModelSuggestions: answer.NewSuggestionGenerator(a.Chat),

		Lens:   a.Lens,
		Images: a.Images,
	}
	return httpapi.NewHandler(server, httpapi.Options{
		RateLimitPerMinute: a.Config.RateLimitPerMinute,
		TrustedProxyCIDRs:  a.Config.TrustedProxyCIDRs,
		Metrics:            a.Metrics,
		Capacity:           a.Capacity,
	})
}

// Close releases the database connections and temporary files.
func (a *App) Close() {
	a.Speech.Close()
	a.Pool.Close()
}

// Command server runs Rollcue's sign-in API. docs/server.md describes its configuration.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"runtime"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"rollcue/server/internal/auth"
	"rollcue/server/internal/cleanup"
	"rollcue/server/internal/config"
	"rollcue/server/internal/httpapi"
	"rollcue/server/internal/mail"
	"rollcue/server/internal/postgres"
)

// maxConcurrentRequests bounds memory, SMTP connections and the wait for a database connection.
const maxConcurrentRequests = 32

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, env.ToMap(os.Environ()), logger)
	stop()
	if err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
}

// run serves the API until ctx is done.
func run(ctx context.Context, environment map[string]string, logger *slog.Logger) error {
	settings, err := config.Load(environment)
	if err != nil {
		return fmt.Errorf("load configuration: %w", err)
	}
	store, err := postgres.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return fmt.Errorf("open DATABASE_URL: %w", err)
	}
	defer store.Close()

	service, err := newService(settings, store)
	if err != nil {
		return err
	}
	router := httpapi.NewRouter(httpapi.Options{
		Service:               service,
		Database:              store,
		Logger:                logger,
		TrustedProxies:        settings.TrustedProxyCIDRs,
		CORSOrigins:           settings.CORSOrigins,
		IPRequestsPerMinute:   settings.IPRequestsPerMinute,
		MaxConcurrentRequests: maxConcurrentRequests,
	})

	listener, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	stopCleanup := cleanup.Start(store, cleanup.Interval, logger)
	defer stopCleanup()

	logger.Info("listening", "http_address", listener.Addr().String())
	return httpapi.Serve(ctx, listener, router, logger)
}

func newService(settings config.Config, store auth.Store) (*auth.Service, error) {
	secret := []byte(settings.JWTSecret)
	hasher, err := auth.NewKeyedHasher(secret)
	if err != nil {
		return nil, err
	}
	return auth.NewService(auth.Options{
		Store: store,
		Mailer: &mail.Sender{
			Host:     settings.SMTPHost,
			Port:     settings.SMTPPort,
			TLSMode:  settings.SMTPTLS,
			Username: settings.SMTPUsername,
			Password: settings.SMTPPassword,
			From:     settings.MailFrom,
		},
		Hasher:              hasher,
		TokenSecret:         secret,
		MaxConcurrentHashes: runtime.GOMAXPROCS(0),
		Now:                 time.Now,
	}), nil
}

package database_test

import (
	"context"
	"io"
	"testing"
	"time"

	"querent/internal/database"
	"querent/internal/database/databasetest"
)

func TestMain(m *testing.M) { databasetest.Main(m) }

func TestBrokenConnectionIsUnavailable(t *testing.T) {
	connection, err := databasetest.NewPool(t).Acquire(t.Context())
	if err != nil {
		t.Fatal(err)
	}
	defer connection.Release()
	connection.Conn().PgConn().Conn().Close()

	if _, err := connection.Exec(t.Context(), "SELECT 1"); !database.IsUnavailable(err) {
		t.Errorf("IsUnavailable(%v) = false", err)
	}
}

func TestTerminatedBackendIsUnavailable(t *testing.T) {
	if _, err := databasetest.NewPool(t).Exec(t.Context(), "SELECT pg_terminate_backend(pg_backend_pid())"); !database.IsUnavailable(err) {
		t.Errorf("IsUnavailable(%v) = false", err)
	}
}

func TestOtherErrorsAreNotUnavailable(t *testing.T) {
	pool := databasetest.NewPool(t)
	_, queryError := pool.Exec(t.Context(), "SELECT 1/0")
	ctx, cancel := context.WithTimeout(t.Context(), 10*time.Millisecond)
	defer cancel()
	_, timeoutError := pool.Exec(ctx, "SELECT pg_sleep(60)")

	for _, err := range []error{queryError, timeoutError, io.ErrUnexpectedEOF} {
		if err == nil || database.IsUnavailable(err) {
			t.Errorf("IsUnavailable(%v) = true", err)
		}
	}
}

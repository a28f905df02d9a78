package database

import (
	"context"
	"errors"
	"fmt"
	"net"
	"os"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

var errConnectionLost = errors.New("lost the connection to PostgreSQL")

// IsUnavailable reports whether err means that PostgreSQL is down, starting or shutting down, or
// that the connection broke during a query.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok || errors.Is(err, errConnectionLost) || errors.Is(err, pgconn.ErrConnClosed) {
		return true
	}
	const operatorInterventionClass = "57P"
	serverError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && strings.HasPrefix(serverError.Code, operatorInterventionClass)
}

// labeledConnection wraps its errors in errConnectionLost. pgx passes on a bare EOF or reset, which
// a caller could not tell from that of a model server or a file.
type labeledConnection struct{ net.Conn }

func labelConnections(dial pgconn.DialFunc) pgconn.DialFunc {
	return func(ctx context.Context, network, address string) (net.Conn, error) {
		connection, err := dial(ctx, network, address)
		if err != nil {
			return nil, err
		}
		return labeledConnection{connection}, nil
	}
}

func (c labeledConnection) Read(buffer []byte) (int, error) {
	byteCount, err := c.Conn.Read(buffer)
	return byteCount, labelError(err)
}

func (c labeledConnection) Write(buffer []byte) (int, error) {
	byteCount, err := c.Conn.Write(buffer)
	return byteCount, labelError(err)
}

// labelError leaves a timeout as it is, because pgx cancels a query by setting a deadline.
func labelError(err error) error {
	if err == nil || errors.Is(err, os.ErrDeadlineExceeded) {
		return err
	}
	return fmt.Errorf("%w: %w", errConnectionLost, err)
}

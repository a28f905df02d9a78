package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/getkin/kin-openapi/routers"
)

const (
	defaultMaxBodyBytes   = 64 << 10
	defaultTimeoutSeconds = 30
	// writeGracePeriod leaves time to send the error after the request's context has expired.
	writeGracePeriod = 5 * time.Second
)

// operation is one operation of openapi.yaml with the values of its x- extensions.
type operation struct {
	route              *routers.Route
	maxBodyBytes       int64
	timeout            time.Duration
	isComputeIntensive bool
	isRateLimitExempt  bool
	featureKey         string
}

// operationTable maps an http.Request.Pattern, such as "POST /search", to its operation.
type operationTable map[string]operation

func loadOperations() (operationTable, error) {
	document, err := GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load embedded openapi.yaml: %w", err)
	}
	operations := operationTable{}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			extensions := definition.Extensions
			operations[method+" "+path] = operation{
				route:              &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: definition},
				maxBodyBytes:       int64(getExtension[float64](extensions, "x-max-body-bytes", defaultMaxBodyBytes)),
				timeout:            time.Duration(getExtension[float64](extensions, "x-timeout-seconds", defaultTimeoutSeconds)) * time.Second,
				isComputeIntensive: getExtension(extensions, "x-compute-intensive", false),
				isRateLimitExempt:  getExtension(extensions, "x-rate-limit-exempt", false),
				featureKey:         getExtension(extensions, "x-feature", ""),
			}
		}
	}
	return operations, nil
}

func getExtension[T any](extensions map[string]any, name string, defaultValue T) T {
	if value, ok := extensions[name].(T); ok {
		return value
	}
	return defaultValue
}

// limitDuration applies the operation's timeout to the context and to writing the response.
func limitDuration(operations operationTable) MiddlewareFunc {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			deadline := time.Now().Add(operations[r.Pattern].timeout)
			ctx, cancel := context.WithDeadline(r.Context(), deadline)
			defer cancel()
			if err := http.NewResponseController(w).SetWriteDeadline(deadline.Add(writeGracePeriod)); err != nil {
				writeProblem(w, r, fmt.Errorf("set write deadline: %w", err))
				return
			}
			next.ServeHTTP(w, r.WithContext(ctx))
		})
	}
}

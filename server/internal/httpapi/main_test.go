package httpapi_test

import (
	"testing"

	"querent/internal/database/databasetest"
)

func TestMain(m *testing.M) { databasetest.Main(m) }

package cache

import (
	"context"
	"errors"
	"testing"
)

type testKey struct{ name string }

func TestLoadedValueIsCached(t *testing.T) {
	values := New[testKey](Options[int]{Capacity: 10})

	_, err := values.GetOrLoad(t.Context(), testKey{"a"}, func(context.Context, testKey) (int, error) { return 7, nil })

	if value, isCached := values.Get(testKey{"a"}); err != nil || !isCached || value != 7 {
		t.Errorf("Get = %d, %t after error %v, expected 7", value, isCached, err)
	}
}

func TestFailedLoadIsNotCached(t *testing.T) {
	values := New[testKey](Options[int]{Capacity: 10})

	_, err := values.GetOrLoad(t.Context(), testKey{"a"}, func(context.Context, testKey) (int, error) { return 7, errors.ErrUnsupported })

	if _, isCached := values.Get(testKey{"a"}); !errors.Is(err, errors.ErrUnsupported) || isCached {
		t.Errorf("error = %v and isCached = %t, expected the load's error and no entry", err, isCached)
	}
}

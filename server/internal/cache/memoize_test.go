package cache

import (
	"context"
	"testing"
)

func TestMemoizeSuccessLoadsUntilTheFirstSuccess(t *testing.T) {
	loadCount := 0
	get := MemoizeSuccess(func() (int, error) {
		if loadCount++; loadCount == 1 {
			return 0, context.DeadlineExceeded
		}
		return loadCount, nil
	})

	_, firstError := get()
	second, _ := get()
	third, _ := get()

	if firstError == nil || second != 2 || third != 2 {
		t.Errorf("results = %v, %d, %d, expected an error, 2, 2", firstError, second, third)
	}
}

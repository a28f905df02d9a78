package cache

import "sync"

// MemoizeSuccess is sync.OnceValues, except that a failed load runs again on the next call.
func MemoizeSuccess[V any](load func() (V, error)) func() (V, error) {
	var mutex sync.Mutex
	var value V
	var isLoaded bool
	return func() (_ V, err error) {
		mutex.Lock()
		defer mutex.Unlock()
		if !isLoaded {
			value, err = load()
			isLoaded = err == nil
		}
		return value, err
	}
}

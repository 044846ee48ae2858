package testsupport

import (
	"testing"
	"time"
)

const (
	// Timeout bounds a wait for something that is expected to happen. It is long, because only a
	// failing test reaches it.
	Timeout      = 60 * time.Second
	pollInterval = 10 * time.Millisecond
)

// WaitUntil polls isMet on the test's goroutine, and fails the test after Timeout.
func WaitUntil(t testing.TB, description string, isMet func() bool) {
	t.Helper()
	deadline := time.Now().Add(Timeout)
	for !isMet() {
		if time.Now().After(deadline) {
			t.Fatalf("timed out after %v waiting until %s", Timeout, description)
		}
		time.Sleep(pollInterval)
	}
}

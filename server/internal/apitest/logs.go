package apitest

import (
	"strings"
	"sync"
	"testing"
)

// LogBuffer collects the log of an instance. It is safe for concurrent use.
type LogBuffer struct {
	mutex sync.Mutex
	text  strings.Builder
}

// NewLogBuffer returns a LogBuffer that prints its warnings and errors if the test fails.
func NewLogBuffer(t testing.TB) *LogBuffer {
	logs := &LogBuffer{}
	t.Cleanup(func() {
		for line := range strings.Lines(logs.String()) {
			if t.Failed() && !strings.Contains(line, `"level":"INFO"`) {
				t.Log(line)
			}
		}
	})
	return logs
}

func (b *LogBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.Write(data)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.String()
}

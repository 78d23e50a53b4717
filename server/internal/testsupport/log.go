package testsupport

import (
	"encoding/json"
	"log/slog"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// Polling parameters for asynchronous results. Only a failing test waits for the timeout.
const (
	WaitTimeout  = time.Minute
	PollInterval = 10 * time.Millisecond
)

// Log collects JSON log records. It is safe for concurrent use.
type Log struct {
	mutex sync.Mutex
	text  strings.Builder
}

// NewLogger returns a logger that writes all levels to the log.
func (l *Log) NewLogger() *slog.Logger {
	return slog.New(slog.NewJSONHandler(l, &slog.HandlerOptions{Level: slog.LevelDebug}))
}

func (l *Log) Write(data []byte) (int, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.text.Write(data)
}

func (l *Log) String() string {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.text.String()
}

// WaitForRecord returns the first record whose field key has value.
func (l *Log) WaitForRecord(tb testing.TB, key, value string) map[string]any {
	tb.Helper()
	for deadline := time.Now().Add(WaitTimeout); time.Now().Before(deadline); time.Sleep(PollInterval) {
		for line := range strings.Lines(l.String()) {
			var record map[string]any
			require.NoError(tb, json.Unmarshal([]byte(line), &record), "line is not JSON: %s", line)
			if record[key] == value {
				return record
			}
		}
	}
	require.FailNow(tb, "record not found", "no record has %s=%s in:\n%s", key, value, l)
	return nil
}

package apitest

import (
	"fmt"
	"sync"

	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/testsupport"
)

// StartRequest sends a request in the background. The returned function waits for the response,
// and must be called on the test's goroutine.
func (c *Client) StartRequest(method, path string, body any) (waitForResponse func() *Response) {
	var response *Response
	var err error
	done := make(chan struct{})
	go func() {
		defer close(done)
		response, err = c.TrySend(method, path, body)
	}()
	return func() *Response {
		c.t.Helper()
		<-done
		require.NoError(c.t, err)
		return response
	}
}

// WaitForBlockedSessions waits until sessionCount connections to the test's database wait for a lock.
func (e *Environment) WaitForBlockedSessions(sessionCount int) {
	e.t.Helper()
	testsupport.WaitUntil(e.t, fmt.Sprintf("%d sessions wait for a lock", sessionCount), func() bool {
		return e.CountRows("pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") >= sessionCount
	})
}

// SendConcurrently calls send requestCount times at once, and counts the responses by status.
func SendConcurrently(requestCount int, send func(index int) *Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { statuses[index] = send(index).Status })
	}
	group.Wait()
	counts := map[int]int{}
	for _, status := range statuses {
		counts[status]++
	}
	return counts
}

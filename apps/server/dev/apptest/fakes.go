package apptest

import (
	"bytes"
	"context"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"sankalp.org/server/internal/mail"
)

// Clock moves only when a test moves it.
type Clock struct {
	unixMilliseconds atomic.Int64
}

// NewClock returns a Clock at 2027-01-10T06:00:00Z.
func NewClock() *Clock {
	clock := &Clock{}
	clock.Set(time.Date(2027, time.January, 10, 6, 0, 0, 0, time.UTC))
	return clock
}

// Now returns the time in UTC.
func (c *Clock) Now() time.Time {
	return time.UnixMilli(c.unixMilliseconds.Load()).UTC()
}

// Set moves the clock to instant.
func (c *Clock) Set(instant time.Time) {
	c.unixMilliseconds.Store(instant.UnixMilli())
}

// Advance moves the clock by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.unixMilliseconds.Add(duration.Milliseconds())
}

// Mailer records the messages that it is asked to send.
type Mailer struct {
	mutex    sync.Mutex
	messages []mail.Message
	err      error
}

// Send records message, unless SetError has set an error.
func (m *Mailer) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.err == nil {
		m.messages = append(m.messages, message)
	}
	return m.err
}

// SetError sets the result of every later Send.
func (m *Mailer) SetError(err error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.err = err
}

// ListMessages returns the messages sent so far.
func (m *Mailer) ListMessages() []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.Clone(m.messages)
}

// LogBuffer collects log output. It is safe for concurrent use.
type LogBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (l *LogBuffer) Write(data []byte) (int, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.buffer.Write(data)
}

func (l *LogBuffer) String() string {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.buffer.String()
}

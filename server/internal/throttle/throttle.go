// Package throttle limits the rate of attempts per key, in bounded memory.
package throttle

import (
	"time"

	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/jonboulle/clockwork"
	"golang.org/x/time/rate"
)

const maxKeyCount = 100_000

// Throttle is a token bucket per key.
type Throttle struct {
	clock    clockwork.Clock
	burst    int
	interval time.Duration
	limiters *lru.Cache[string, *rate.Limiter]
}

// New allows burst attempts per key, then one per interval.
func New(clock clockwork.Clock, burst int, interval time.Duration) *Throttle {
	limiters, _ := lru.New[string, *rate.Limiter](maxKeyCount) // fails only for a size below 1
	return &Throttle{clock: clock, burst: burst, interval: interval, limiters: limiters}
}

// Allow counts one attempt and reports whether it is within the limit.
func (t *Throttle) Allow(key string) bool {
	limiter := rate.NewLimiter(rate.Every(t.interval), t.burst)
	if existing, exists, _ := t.limiters.PeekOrAdd(key, limiter); exists {
		limiter = existing
	}
	return limiter.AllowN(t.clock.Now(), 1)
}

// IsExhausted reports whether the next attempt would be refused, without counting one.
func (t *Throttle) IsExhausted(key string) bool {
	limiter, exists := t.limiters.Get(key)
	return exists && limiter.TokensAt(t.clock.Now()) < 1
}

// Reset forgets the attempts of key.
func (t *Throttle) Reset(key string) { t.limiters.Remove(key) }

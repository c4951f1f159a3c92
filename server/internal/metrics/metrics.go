// Package metrics declares the Prometheus metrics.
package metrics

import (
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

var durationBuckets = prometheus.ExponentialBuckets(0.001, 4, 8)

var (
	// RequestDuration observes HTTP requests by operation ID and status.
	RequestDuration = promauto.NewHistogramVec(prometheus.HistogramOpts{
		Name: "klasno_http_request_duration_seconds", Help: "Duration of HTTP requests.", Buckets: durationBuckets,
	}, []string{"operation", "status"})

	// EventDuration observes client socket events by name and result code.
	EventDuration = promauto.NewHistogramVec(prometheus.HistogramOpts{
		Name: "klasno_socket_event_duration_seconds", Help: "Duration of client socket events.", Buckets: durationBuckets,
	}, []string{"event", "result"})

	// ConnectionCount is the number of open sockets.
	ConnectionCount = promauto.NewGauge(prometheus.GaugeOpts{Name: "klasno_socket_connections", Help: "Open sockets."})

	// RoomCount is the number of open rooms.
	RoomCount = promauto.NewGauge(prometheus.GaugeOpts{Name: "klasno_rooms", Help: "Open lesson and consultation rooms."})
)

// Package metrics collects the server's Prometheus metrics.
package metrics

import (
	"database/sql"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// Metrics is the registry of one server instance.
type Metrics struct {
	registry         *prometheus.Registry
	requestDurations *prometheus.HistogramVec
	jobRuns          *prometheus.CounterVec
}

// New returns a registry that also reports the Go runtime, the process and pool.
func New(pool *sql.DB) *Metrics {
	metrics := &Metrics{
		registry: prometheus.NewRegistry(),
		requestDurations: prometheus.NewHistogramVec(prometheus.HistogramOpts{
			Name: "chevet_http_request_duration_seconds",
			Help: "Duration of API requests.",
		}, []string{"operation", "status"}),
		jobRuns: prometheus.NewCounterVec(prometheus.CounterOpts{
			Name: "chevet_job_runs_total",
			Help: "Executions of tasks and periodic jobs.",
		}, []string{"name", "outcome"}),
	}
	metrics.registry.MustRegister(
		metrics.requestDurations,
		metrics.jobRuns,
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "chevet"),
	)
	return metrics
}

// ObserveRequest records one API request.
func (metrics *Metrics) ObserveRequest(operationID string, status int, duration time.Duration) {
	metrics.requestDurations.WithLabelValues(operationID, strconv.Itoa(status)).Observe(duration.Seconds())
}

// ObserveJob records one execution of a task or periodic job.
func (metrics *Metrics) ObserveJob(name string, err error) {
	outcome := "success"
	if err != nil {
		outcome = "failure"
	}
	metrics.jobRuns.WithLabelValues(name, outcome).Inc()
}

// NewHandler serves GET /metrics.
func (metrics *Metrics) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(metrics.registry, promhttp.HandlerOpts{}))
	return mux
}

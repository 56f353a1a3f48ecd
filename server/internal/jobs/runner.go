// Package jobs runs asynq tasks and periodic jobs.
//
// A task runs at least once and is lost with Redis's data, so PostgreSQL holds
// what is due and a payload holds only ids. Every instance runs every periodic
// job, so a job must be safe to run twice at once.
package jobs

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/robfig/cron/v3"
)

const (
	taskConcurrency          = 8
	taskCheckInterval        = 250 * time.Millisecond
	delayedTaskCheckInterval = time.Second
)

type periodicJob struct {
	name     string
	interval time.Duration
	run      func(context.Context) error
}

// Runner enqueues tasks and, while Run lasts, executes tasks and periodic jobs.
type Runner struct {
	redis        *redis.Client
	client       *asynq.Client
	handlers     *asynq.ServeMux
	queueName    string
	periodicJobs []periodicJob
	logger       *slog.Logger
	observeJob   func(name string, err error)
}

// NewRunner returns a Runner whose asynq queue is named namespace. It reports each execution to observeJob.
func NewRunner(redisClient *redis.Client, namespace string, logger *slog.Logger, observeJob func(name string, err error)) *Runner {
	return &Runner{
		redis:      redisClient,
		client:     asynq.NewClientFromRedisClient(redisClient),
		handlers:   asynq.NewServeMux(),
		queueName:  namespace,
		logger:     logger,
		observeJob: observeJob,
	}
}

// Enqueue adds a task whose payload is encoded as JSON.
func (runner *Runner) Enqueue(ctx context.Context, taskType string, payload any, options ...asynq.Option) error {
	encodedPayload, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode the payload of task %s: %w", taskType, err)
	}
	task := asynq.NewTask(taskType, encodedPayload, asynq.Queue(runner.queueName))
	if _, err := runner.client.EnqueueContext(ctx, task, options...); err != nil {
		return fmt.Errorf("enqueue task %s: %w", taskType, err)
	}
	return nil
}

// HandleTask registers the handler of taskType. A returned error retries the task with backoff.
func HandleTask[Payload any](runner *Runner, taskType string, handle func(context.Context, Payload) error) {
	runner.handlers.HandleFunc(taskType, func(ctx context.Context, task *asynq.Task) error {
		var payload Payload
		err := json.Unmarshal(task.Payload(), &payload)
		if err == nil {
			err = handle(ctx, payload)
		}
		runner.reportOutcome(taskType, err)
		return err
	})
}

// Schedule registers a job that runs every interval, rounded down to whole seconds.
func (runner *Runner) Schedule(name string, interval time.Duration, run func(context.Context) error) {
	runner.periodicJobs = append(runner.periodicJobs, periodicJob{name: name, interval: interval, run: run})
}

// Run executes tasks and periodic jobs until ctx ends, then waits for those in progress.
func (runner *Runner) Run(ctx context.Context) error {
	taskServer := asynq.NewServerFromRedisClient(runner.redis, asynq.Config{
		Concurrency:              taskConcurrency,
		Queues:                   map[string]int{runner.queueName: 1},
		TaskCheckInterval:        taskCheckInterval,
		DelayedTaskCheckInterval: delayedTaskCheckInterval,
		Logger:                   asynqLogger{runner.logger},
		LogLevel:                 asynq.WarnLevel,
	})
	if err := taskServer.Start(runner.handlers); err != nil {
		return fmt.Errorf("start the task server: %w", err)
	}
	scheduler := runner.startScheduler(ctx)

	<-ctx.Done()
	<-scheduler.Stop().Done()
	taskServer.Shutdown()
	return nil
}

func (runner *Runner) startScheduler(ctx context.Context) *cron.Cron {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(runner.logger.Handler(), slog.LevelError))
	// SkipIfStillRunning is outermost: a panic that crossed it would block the job for good.
	scheduler := cron.New(cron.WithLogger(cronLogger), cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)))
	for _, job := range runner.periodicJobs {
		scheduler.Schedule(cron.Every(job.interval), cron.FuncJob(func() {
			if err := job.run(ctx); ctx.Err() == nil {
				runner.reportOutcome(job.name, err)
			}
		}))
	}
	scheduler.Start()
	return scheduler
}

func (runner *Runner) reportOutcome(name string, err error) {
	runner.observeJob(name, err)
	if err != nil {
		runner.logger.Error("job failed", "job", name, "error", err)
	}
}

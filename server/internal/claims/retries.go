package claims

import (
	"context"
	"time"

	"github.com/hibiken/asynq"
)

const (
	deliveryTaskType = "claims:deliver"
	firstRetryDelay  = 2 * time.Second
	// With asynq's backoff, a task's retries end within about four minutes. The sweep then enqueues
	// another task, so tasks do not accumulate during a long outage.
	taskRetryCount   = 3
	sweepsPerEnqueue = 5
	sweepBatchSize   = 500
)

func (service *Service) enqueueDelivery(ctx context.Context, key submissionKey, delay time.Duration) error {
	return service.jobs.Enqueue(ctx, deliveryTaskType, key, asynq.MaxRetry(taskRetryCount), asynq.ProcessIn(delay))
}

func (service *Service) runDeliveryTask(ctx context.Context, key submissionKey) error {
	stored, isFound, err := findSubmission(service.database.WithContext(ctx), key)
	// After a restore, Redis can hold a task whose submission the backup lacks.
	if err != nil || !isFound {
		return err
	}
	_, err = service.deliverSubmission(ctx, key, stored)
	return err
}

// sweepSubmissions enqueues the unanswered submissions that are due, so a lost task only delays a claim.
func (service *Service) sweepSubmissions(ctx context.Context) error {
	for {
		keys, err := postponeDueSubmissions(service.database.WithContext(ctx), sweepBatchSize, sweepsPerEnqueue*service.settings.SweepInterval)
		if err != nil {
			return err
		}
		for _, key := range keys {
			if err := service.enqueueDelivery(ctx, key, 0); err != nil {
				return err
			}
		}
		if len(keys) < sweepBatchSize {
			return nil
		}
	}
}

package jobs

import (
	"fmt"
	"log/slog"
	"os"
)

// asynqLogger implements asynq.Logger over slog.
type asynqLogger struct {
	logger *slog.Logger
}

func (adapter asynqLogger) Debug(args ...any) { adapter.logger.Debug(fmt.Sprint(args...)) }
func (adapter asynqLogger) Info(args ...any)  { adapter.logger.Info(fmt.Sprint(args...)) }
func (adapter asynqLogger) Warn(args ...any)  { adapter.logger.Warn(fmt.Sprint(args...)) }
func (adapter asynqLogger) Error(args ...any) { adapter.logger.Error(fmt.Sprint(args...)) }

func (adapter asynqLogger) Fatal(args ...any) {
	adapter.Error(args...)
	os.Exit(1)
}

// Command chevet-server serves Chevet's API and runs its maintenance commands.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"chevet.fr/server/internal/app"
)

func main() {
	if err := runCommand(); err != nil {
		fmt.Fprintln(os.Stderr, "chevet-server:", err)
		os.Exit(1)
	}
}

func runCommand() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	instance, err := app.New(ctx, env.ToMap(os.Environ()), os.Stderr)
	if err != nil {
		return err
	}
	err = instance.RunCommand(ctx, os.Args[1:], os.Stdin, os.Stdout)
	return errors.Join(err, instance.Close())
}

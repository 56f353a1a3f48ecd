package app

import (
	"context"
	"fmt"
	"io"
	"maps"
	"slices"
	"strings"
)

type commandFunc = func(ctx context.Context, args []string, stdin io.Reader, stdout io.Writer) error

type command struct {
	usage string
	run   commandFunc
}

func (app *App) addCommand(name, usage string, run commandFunc) {
	app.commands[name] = command{usage: usage, run: run}
}

// RunCommand runs the subcommand that args[0] names.
func (app *App) RunCommand(ctx context.Context, args []string, stdin io.Reader, stdout io.Writer) error {
	if len(args) == 0 {
		return fmt.Errorf("missing command; expected one of:%s", app.describeCommands())
	}
	found, isKnown := app.commands[args[0]]
	if !isKnown {
		return fmt.Errorf("unknown command %q; expected one of:%s", args[0], app.describeCommands())
	}
	return found.run(ctx, args[1:], stdin, stdout)
}

func (app *App) describeCommands() string {
	var description strings.Builder
	for _, name := range slices.Sorted(maps.Keys(app.commands)) {
		fmt.Fprintf(&description, "\n  %-16s %s", name, app.commands[name].usage)
	}
	return description.String()
}

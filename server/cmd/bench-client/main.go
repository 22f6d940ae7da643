// Command bench-client generates load and inputs for `npm run bench`. Each subcommand reads its
// options as JSON from standard input and writes its result as JSON to standard output.
//
//	bench-client load      sends HTTP requests to a loopback address
//	bench-client sample    draws street points and place names from an OpenStreetMap extract
package main

import (
	"encoding/json"
	"errors"
	"fmt"
	"os"
)

func main() {
	if err := run(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, "bench-client:", err)
		os.Exit(1)
	}
}

func run(args []string) error {
	switch {
	case len(args) == 1 && args[0] == "load":
		return runSubcommand(generateLoad)
	case len(args) == 1 && args[0] == "sample":
		return runSubcommand(drawSample)
	default:
		return errors.New("usage: bench-client load|sample < options.json")
	}
}

func runSubcommand[Options, Result any](execute func(Options) (Result, error)) error {
	var options Options
	if err := json.NewDecoder(os.Stdin).Decode(&options); err != nil {
		return fmt.Errorf("decode the options on standard input: %w", err)
	}
	result, err := execute(options)
	if err != nil {
		return err
	}
	return json.NewEncoder(os.Stdout).Encode(result)
}

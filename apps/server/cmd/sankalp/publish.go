package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"strings"

	"github.com/caarlos0/env/v11"

	"sankalp.org/server/internal/publish"
)

type publishConfig struct {
	APIURL      string `env:"SANKALP_API_URL,notEmpty"`
	AccessToken string `env:"SANKALP_EDITOR_TOKEN,notEmpty"`
}

func runPublish(ctx context.Context, args []string) error {
	flags := flag.NewFlagSet("publish", flag.ContinueOnError)
	isDryRun := flags.Bool("dry-run", false, "report errors without contacting the server")
	if err := flags.Parse(args); err != nil || flags.NArg() != 1 {
		return errors.New(usage)
	}
	units, err := publish.Load(flags.Arg(0))
	if err != nil {
		return err
	}
	if *isDryRun {
		var problems []string
		for _, unit := range units {
			problems = append(problems, unit.Problems...)
		}
		fmt.Printf("checked %d units, found %d errors\n", len(units), len(problems))
		return joinProblems(problems)
	}

	settings, err := env.ParseAs[publishConfig]()
	if err != nil {
		return err
	}
	report, err := publish.NewClient(settings.APIURL, settings.AccessToken).Publish(ctx, units)
	for _, name := range report.ChangedUnitNames {
		fmt.Println("published", name)
	}
	fmt.Printf("changed %d of %d units, uploaded %d files\n", len(report.ChangedUnitNames), len(units), report.UploadedFileCount)
	return errors.Join(joinProblems(report.Problems), err)
}

func joinProblems(problems []string) error {
	if len(problems) == 0 {
		return nil
	}
	return errors.New(strings.Join(problems, "\n"))
}

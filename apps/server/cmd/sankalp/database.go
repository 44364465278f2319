package main

import (
	"context"
	"errors"
	"fmt"
	"os"

	"github.com/caarlos0/env/v11"

	"sankalp.org/server/internal/account"
	"sankalp.org/server/internal/app"
	"sankalp.org/server/internal/config"
	"sankalp.org/server/internal/postgres"
)

func runMigrate(context.Context, []string) error {
	database, err := env.ParseAs[config.Database]()
	if err != nil {
		return err
	}
	return postgres.Migrate(database.URL)
}

func runGrantEditor(ctx context.Context, args []string) error {
	if len(args) != 1 {
		return errors.New(usage)
	}
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	tokens, err := account.NewTokens(settings.Settings.TokenSecret, settings.Settings.EncryptionSecret, app.GetSystemTime)
	if err != nil {
		return err
	}
	store, err := postgres.Open(ctx, settings.Database.URL, 1)
	if err != nil {
		return err
	}
	defer store.Close()
	accessToken, err := account.GrantEditor(ctx, store, tokens, args[0])
	if err != nil {
		return err
	}
	fmt.Println(accessToken)
	return nil
}

func runDeleteAccount(ctx context.Context, args []string) error {
	if len(args) != 1 {
		return errors.New(usage)
	}
	database, err := env.ParseAs[config.Database]()
	if err != nil {
		return err
	}
	store, err := postgres.Open(ctx, database.URL, 1)
	if err != nil {
		return err
	}
	defer store.Close()
	userIDs, err := account.DeleteAccountsByEmail(ctx, store, args[0], app.GetSystemTime())
	for _, userID := range userIDs {
		fmt.Println("deleted account", userID)
	}
	return err
}

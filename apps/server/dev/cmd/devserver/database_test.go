package main

import (
	"net"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestCreateDatabase_WhenUnreachable_ReturnsOneLineWithoutPassword(t *testing.T) {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())

	err = createDatabase(t.Context(), "postgres://postgres:secret@"+listener.Addr().String()+"/sankalp_dev", false)

	require.ErrorContains(t, err, "cannot connect to PostgreSQL at "+listener.Addr().String())
	assert.NotContains(t, err.Error(), "\n")
	assert.NotContains(t, err.Error(), "secret")
}

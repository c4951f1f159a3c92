package apptest

import (
	"net"
	"testing"

	"github.com/stretchr/testify/require"

	"klasno/server/internal/app"
	"klasno/server/internal/postgres"
)

func TestSecondServerRefusesToStart(t *testing.T) {
	h := startHarness(t)
	second, err := app.New(h.Config, h.DB, h.clock)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)

	err = second.Serve(t.Context(), listener)

	require.ErrorIs(t, err, postgres.ErrAnotherInstance)
}

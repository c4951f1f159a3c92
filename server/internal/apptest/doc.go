// Package apptest tests the wired server through HTTP and sockets, on real PostgreSQL and LiveKit.
package apptest

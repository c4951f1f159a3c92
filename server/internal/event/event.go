// Package event is the boundary between features and the realtime transport.
package event

import "github.com/google/uuid"

// Channel addresses one or more connections.
type Channel string

// UserChannel addresses every connection of a user or guest.
func UserChannel(id uuid.UUID) Channel { return Channel("user:" + id.String()) }

// UserChannels returns the UserChannel of each ID.
func UserChannels(ids []uuid.UUID) []Channel {
	channels := make([]Channel, len(ids))
	for index, id := range ids {
		channels[index] = UserChannel(id)
	}
	return channels
}

// ConnectionChannel addresses one connection.
func ConnectionChannel(connectionID string) Channel { return Channel(connectionID) }

// Publisher delivers the ServerEvents of openapi.yaml.
type Publisher interface {
	// Publish encodes payload, queues it in call order for each connection, and never blocks on a
	// client. With no channels it does nothing.
	Publish(name string, payload any, channels ...Channel)
	// IsConnected reports whether the connection is still open.
	IsConnected(connectionID string) bool
	// CloseConnection closes the transport in the background. The client reconnects by itself.
	CloseConnection(connectionID string)
}

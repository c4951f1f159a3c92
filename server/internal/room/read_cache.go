package room

// ReadCached returns what load returned for key, unless a command has run in the room since. A class
// that joins or changes space together then shares each query of its snapshots. Call it only while
// building a snapshot, and do not modify the result.
func ReadCached[Value any](room *Room, key string, load func() (Value, error)) (Value, error) {
	if cached, exists := room.readCache[key]; exists {
		return cached.(Value), nil
	}
	value, err := load()
	if err == nil {
		room.readCache[key] = value
	}
	return value, err
}

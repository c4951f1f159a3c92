package capture

import (
	"slices"
	"time"

	"github.com/pion/rtp"
)

const (
	// retransmissionTimeout is how long a missing packet may delay the packets after it.
	retransmissionTimeout = 700 * time.Millisecond
	maxBufferedPackets    = 2000
)

type receivedPacket struct {
	*rtp.Packet
	arrival time.Duration
}

// reorderBuffer releases packets in sequence order. Its timeout is measured in arrival time, not
// in packets, because a track's packet rate varies from 2 to 200 a second.
type reorderBuffer struct {
	release            func(packet receivedPacket, followsLoss bool)
	packets            []receivedPacket
	nextSequenceNumber uint16
	hasStarted         bool
}

func (b *reorderBuffer) pushPacket(packet receivedPacket) {
	if !b.hasStarted {
		b.hasStarted, b.nextSequenceNumber = true, packet.SequenceNumber
	}
	distance := b.getDistance(packet)
	index, isDuplicate := slices.BinarySearchFunc(b.packets, distance, func(buffered receivedPacket, target int) int {
		return b.getDistance(buffered) - target
	})
	if distance >= 0 && !isDuplicate {
		b.packets = slices.Insert(b.packets, index, packet)
	}
	b.releasePackets(packet.arrival)
}

// releasePackets releases the packets that are in order or whose timeout has expired at now.
func (b *reorderBuffer) releasePackets(now time.Duration) {
	for len(b.packets) > 0 {
		packet := b.packets[0]
		followsLoss := b.getDistance(packet) > 0
		if followsLoss && now-packet.arrival < retransmissionTimeout && len(b.packets) < maxBufferedPackets {
			return
		}
		b.packets = slices.Delete(b.packets, 0, 1)
		b.nextSequenceNumber = packet.SequenceNumber + 1
		b.release(packet, followsLoss)
	}
}

// getDistance returns how far packet is ahead of the next expected one, across a wraparound.
func (b *reorderBuffer) getDistance(packet receivedPacket) int {
	return int(int16(packet.SequenceNumber - b.nextSequenceNumber))
}

package httpapi

import (
	"context"
	"net/netip"

	"github.com/gin-gonic/gin"
)

const ipv6SubscriberPrefixBits = 64

// getClientAddress returns the key of the caller's rate limits, inside a generated operation's
// handler: an IPv4 address, or an IPv6 prefix, because one subscriber has all of its addresses.
func getClientAddress(ctx context.Context) string {
	clientIP := ctx.Value(gin.ContextKey).(*gin.Context).ClientIP()
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6SubscriberPrefixBits).Masked().String()
}

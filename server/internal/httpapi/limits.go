package httpapi

import (
	"fmt"
	"net"
	"net/netip"
	"time"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"
	"golang.org/x/sync/semaphore"

	"rollcue/server/internal/auth"
)

// ipv6ClientBits is the prefix length of the network that one IPv6 client typically controls.
const ipv6ClientBits = 64

// newIPExtractor reads X-Forwarded-For only from trustedProxies. By default Echo would also
// trust loopback, link-local and private addresses.
func newIPExtractor(trustedProxies []netip.Prefix) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, prefix := range trustedProxies {
		options = append(options, echo.TrustIPRange(&net.IPNet{
			IP:   prefix.Masked().Addr().AsSlice(),
			Mask: net.CIDRMask(prefix.Bits(), prefix.Addr().BitLen()),
		}))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}

// newIPLimiter gives each client a token bucket that refills in one minute. The buckets are in
// memory, so a rejected request costs no database work.
func newIPLimiter(requestsPerMinute int) echo.MiddlewareFunc {
	buckets := middleware.NewRateLimiterMemoryStoreWithConfig(middleware.RateLimiterMemoryStoreConfig{
		Rate:      float64(requestsPerMinute) / time.Minute.Seconds(),
		Burst:     requestsPerMinute,
		ExpiresIn: time.Minute,
	})
	refillInterval := time.Minute / time.Duration(requestsPerMinute)
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			allowed, err := buckets.Allow(getClientKey(c.RealIP()))
			if err != nil {
				return fmt.Errorf("check IP limit: %w", err)
			}
			if !allowed {
				return &auth.RateLimitError{RetryAfter: refillInterval}
			}
			return next(c)
		}
	}
}

// getClientKey returns the IPv4 address or the IPv6 network of clientIP.
func getClientKey(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil {
		return clientIP
	}
	if address = address.Unmap(); address.Is4() {
		return address.String()
	}
	return netip.PrefixFrom(address, ipv6ClientBits).Masked().String()
}

// newConcurrencyLimiter rejects requests beyond maxRequests instead of queueing them. Each operation
// that hashes has its own count, so a stalled mail server does not block verification. The limiter
// runs after the body is read, so a slow upload does not count.
func newConcurrencyLimiter(maxRequests int) StrictMiddlewareFunc {
	semaphores := map[string]*semaphore.Weighted{
		"RequestCode": semaphore.NewWeighted(int64(maxRequests)),
		"VerifyCode":  semaphore.NewWeighted(int64(maxRequests)),
	}
	return func(next StrictHandlerFunc, operationID string) StrictHandlerFunc {
		inFlight, isLimited := semaphores[operationID]
		if !isLimited {
			return next
		}
		return func(c *echo.Context, request any) (any, error) {
			if !inFlight.TryAcquire(1) {
				return nil, fmt.Errorf("%w: %d requests in flight", auth.ErrUnavailable, maxRequests)
			}
			defer inFlight.Release(1)
			return next(c, request)
		}
	}
}

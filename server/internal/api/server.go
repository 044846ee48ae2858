// Package api serves openapi.yaml over HTTP. Handlers bind and respond; role checks and
// transactions are in the packages that they call.
package api

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"net/netip"

	"github.com/klauspost/compress/gzhttp"
	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"
	"gorm.io/gorm"

	"stowbook.app/server/internal/account"
	"stowbook.app/server/internal/auth"
	"stowbook.app/server/internal/backup"
	"stowbook.app/server/internal/collection"
	"stowbook.app/server/internal/contract"
	"stowbook.app/server/internal/editlog"
	"stowbook.app/server/internal/explore"
	"stowbook.app/server/internal/media"
	"stowbook.app/server/internal/ratelimit"
	"stowbook.app/server/internal/realtime"
	"stowbook.app/server/internal/sharing"
	"stowbook.app/server/internal/telemetry"
)

const preflightMaxAgeSeconds = 3600

// Server implements the operations of the contract.
type Server struct {
	Auth           *auth.Service
	Collections    *collection.Store
	AccountDeleter *account.Deleter
	Sharing        *sharing.Service
	Explore        *explore.Service
	Photos         *media.Service
	Backups        *backup.Service
	Hub            *realtime.Hub
	EditLog        *editlog.Service

	// DB is passed to the packages that only read.
	DB             *gorm.DB
	CheckHealth    func(ctx context.Context) (contract.HealthStatus, error)
	RequestLimiter *ratelimit.Limiter
	Metrics        *telemetry.Metrics
	Logger         *slog.Logger
}

// NewHandler returns the HTTP handler of server. Browsers may call it from allowedOrigins, and
// X-Forwarded-For is read only from trustedProxies.
func NewHandler(server *Server, allowedOrigins []string, trustedProxies []netip.Prefix) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	router := echo.NewWithConfig(echo.Config{
		Logger:           server.Logger,
		HTTPErrorHandler: server.writeError,
		JSONSerializer:   jsonSerializer{},
		IPExtractor:      newIPExtractor(trustedProxies),
	})
	router.Use(server.observeRequest, middleware.Recover())
	if len(allowedOrigins) > 0 {
		cors, err := middleware.CORSConfig{
			AllowOrigins:  allowedOrigins,
			ExposeHeaders: []string{echo.HeaderRetryAfter, echo.HeaderContentDisposition, echo.HeaderXRequestID},
			MaxAge:        preflightMaxAgeSeconds,
		}.ToMiddleware()
		if err != nil {
			return nil, err
		}
		router.Use(cors)
	}

	bodyBudget := newBodyBudget()
	middlewares := map[string][]echo.MiddlewareFunc{}
	for _, operation := range operations {
		middlewares[operation.id] = []echo.MiddlewareFunc{
			operation.applyTimeout,
			server.newAuthentication(operation),
			server.newRateLimit(operation),
			operation.newBodyLimit(bodyBudget),
			operation.validateRequest,
		}
	}
	contract.RegisterHandlersWithOptions(router, contract.NewStrictHandler(server, nil),
		contract.RegisterHandlersOptions{OperationMiddlewares: middlewares})

	compress, err := gzhttp.NewWrapper(gzhttp.ContentTypes([]string{echo.MIMEApplicationJSON}), gzhttp.CompressionLevel(1))
	if err != nil {
		return nil, err
	}
	return compress(router), nil
}

func newIPExtractor(trustedProxies []netip.Prefix) echo.IPExtractor {
	// By default, Echo trusts every loopback, link-local and private address.
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, prefix := range trustedProxies {
		options = append(options, echo.TrustIPRange(&net.IPNet{
			IP:   prefix.Masked().Addr().AsSlice(),
			Mask: net.CIDRMask(prefix.Bits(), prefix.Addr().BitLen()),
		}))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}

// GetHealth reports readiness.
func (s *Server) GetHealth(ctx context.Context, _ contract.GetHealthRequestObject) (contract.GetHealthResponseObject, error) {
	status, err := s.CheckHealth(ctx)
	return contract.GetHealth200JSONResponse{Status: status}, err
}

// valueOrZero dereferences an optional property of a request.
func valueOrZero[Value any](pointer *Value) Value {
	if pointer == nil {
		var zero Value
		return zero
	}
	return *pointer
}

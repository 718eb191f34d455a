package httpapi

import (
	"context"
	"crypto/subtle"
	"strings"

	"github.com/gin-gonic/gin"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/auth"
	"fulmara/internal/locale"
	"fulmara/internal/model"
)

const identityKey = "identity"

// authenticateRequest enforces the operation's security scheme before its body is read.
// An operation with any other scheme, such as a sensor's key, checks it in its service.
func authenticateRequest(sessions auth.Sessions, ingestAPIKey string) gin.HandlerFunc {
	return func(c *gin.Context) {
		var err error
		switch getSecurityScheme(getRoute(c)) {
		case "bearerAuth":
			err = authenticateUser(c, sessions)
		case "ingestKey":
			if ingestAPIKey == "" || subtle.ConstantTimeCompare([]byte(getBearerToken(c)), []byte(ingestAPIKey)) != 1 {
				err = apperror.Unauthenticated("invalid_key")
			}
		}
		if err != nil {
			respondWithError(c, err)
		}
	}
}

func authenticateUser(c *gin.Context, sessions auth.Sessions) error {
	identity, err := sessions.AuthenticateToken(c.Request.Context(), getBearerToken(c))
	if err != nil {
		return err
	}
	c.Set(identityKey, identity)
	if strings.HasPrefix(c.FullPath(), "/admin/") {
		return access.RequirePlatformAdmin(identity.User)
	}
	return nil
}

func getBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

func findIdentity(c *gin.Context) (auth.Identity, bool) {
	identity, ok := c.Value(identityKey).(auth.Identity)
	return identity, ok
}

// getGinContext returns what the generated code passes to a handler as its context.
func getGinContext(ctx context.Context) *gin.Context {
	return ctx.(*gin.Context)
}

// getRequestContext returns the context to give a service. Gin's own is reused after the request.
func getRequestContext(ctx context.Context) context.Context {
	return getGinContext(ctx).Request.Context()
}

// getIdentity returns the session of an operation that requires one.
func getIdentity(ctx context.Context) auth.Identity {
	return getGinContext(ctx).MustGet(identityKey).(auth.Identity)
}

// getCaller returns the context to give a service, and the signed-in user.
func getCaller(ctx context.Context) (context.Context, model.User) {
	return getRequestContext(ctx), getIdentity(ctx).User
}

// getLanguage returns the signed-in user's language, or else the one that the request accepts.
func getLanguage(c *gin.Context) api.Language {
	if identity, ok := findIdentity(c); ok {
		return identity.User.Language
	}
	return locale.MatchLanguage(c.GetHeader("Accept-Language"))
}

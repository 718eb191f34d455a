package realtime

import (
	"time"

	"github.com/zishang520/socket.io/servers/socket/v3"
)

// DelayRegistration pauses the library between confirming a connection and registering its socket.
func (h *Hub) DelayRegistration(delay time.Duration) {
	h.server.Use(func(client *socket.Socket, next func(*socket.ExtendedError)) {
		_ = client.Conn().Once("drain", func(...any) { time.Sleep(delay) })
		next(nil)
	})
}

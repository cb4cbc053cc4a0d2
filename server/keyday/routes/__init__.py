"""HTTP and WebSocket endpoints. Each one calls a service."""

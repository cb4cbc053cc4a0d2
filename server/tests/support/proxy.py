"""A loopback proxy that simulates an outage without stopping the real service."""

import select
import socket
import socketserver
import threading
from contextlib import contextmanager, suppress


class ForwardingHandler(socketserver.BaseRequestHandler):
    def handle(self):
        self.server.connections.append(self.request)
        if not self.server.is_available:
            return
        with suppress(ConnectionError), self.server.connect_upstream() as upstream:
            peers = {self.request: upstream, upstream: self.request}
            while True:
                for source in select.select(peers, [], [])[0]:
                    chunk = source.recv(65536)
                    if not chunk:
                        return
                    peers[source].sendall(chunk)


class Proxy(socketserver.ThreadingTCPServer):
    daemon_threads = True

    def __init__(self, upstream_address):
        """`upstream_address` is a (host, port) pair or the path of a Unix socket."""
        super().__init__(("127.0.0.1", 0), ForwardingHandler)
        self.upstream_address = upstream_address
        self.port = self.server_address[1]
        self.is_available = True
        self.connections = []

    def connect_upstream(self):
        if isinstance(self.upstream_address, tuple):
            return socket.create_connection(self.upstream_address)
        upstream = socket.socket(socket.AF_UNIX)
        upstream.connect(self.upstream_address)
        return upstream

    def start_outage(self):
        self.is_available = False
        for connection in self.connections:
            # A connection that has already ended cannot be shut down.
            with suppress(OSError):
                connection.shutdown(socket.SHUT_RDWR)

    def end_outage(self):
        self.is_available = True


@contextmanager
def run_proxy(upstream_address):
    with Proxy(upstream_address) as proxy:
        threading.Thread(target=proxy.serve_forever, args=[0.01], daemon=True).start()
        try:
            yield proxy
        finally:
            proxy.shutdown()

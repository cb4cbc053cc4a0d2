/** Replaces WebSocket in each test of a file. Returns the list of the sockets that were created. */
export function setUpFakeSockets() {
  const sockets = [];
  const RealWebSocket = globalThis.WebSocket;

  class FakeWebSocket {
    static OPEN = RealWebSocket.OPEN;

    constructor(url) {
      this.url = url;
      this.readyState = RealWebSocket.CONNECTING;
      this.sentMessages = [];
      sockets.push(this);
    }

    send(text) {
      this.sentMessages.push(JSON.parse(text));
    }

    close(code) {
      this.readyState = RealWebSocket.CLOSED;
      this.onclose?.({ code });
    }

    get isClosed() {
      return this.readyState === RealWebSocket.CLOSED;
    }

    async acceptConnection() {
      this.readyState = RealWebSocket.OPEN;
      await this.onopen();
    }

    async receiveEvent(event) {
      await this.onmessage({ data: JSON.stringify(event) });
    }
  }

  beforeEach(() => {
    sockets.length = 0;
    globalThis.WebSocket = FakeWebSocket;
  });
  afterEach(() => {
    globalThis.WebSocket = RealWebSocket;
  });
  return sockets;
}

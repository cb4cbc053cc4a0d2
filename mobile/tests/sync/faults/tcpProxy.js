import { once } from "node:events";
import net from "node:net";
import { pipeline } from "node:stream";
import { setTimeout as sleep } from "node:timers/promises";

const THROTTLE_SLICE_BYTES = 1000;

function createThrottle(bytesPerSecond) {
  return async function* throttleChunks(source) {
    for await (const chunk of source) {
      for (let offset = 0; offset < chunk.length; offset += THROTTLE_SLICE_BYTES) {
        const slice = chunk.subarray(offset, offset + THROTTLE_SLICE_BYTES);
        await sleep((slice.length / bytesPerSecond) * 1000);
        yield slice;
      }
    }
  };
}

/**
 * Forwards a loopback port to `target`, which holds options of `net.connect`. With it a test takes
 * a service away from one server, or slows it down, without touching the service itself.
 */
export async function startTcpProxy(target, { bytesPerSecond } = {}) {
  const throttles = bytesPerSecond ? [createThrottle(bytesPerSecond)] : [];
  const sockets = new Set();
  let isAvailable = true;

  const server = net.createServer((client) => {
    if (!isAvailable) {
      client.destroy();
      return;
    }
    const upstream = net.connect(target);
    const closeBoth = () => [client, upstream].forEach((socket) => socket.destroy());
    sockets.add(client).add(upstream);
    pipeline(client, ...throttles, upstream, closeBoth);
    pipeline(upstream, ...throttles, client, closeBoth);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  function setAvailable(nextIsAvailable) {
    isAvailable = nextIsAvailable;
    if (!isAvailable) sockets.forEach((socket) => socket.destroy());
  }

  async function stop() {
    setAvailable(false);
    await once(server.close(), "close");
  }

  return { port: server.address().port, setAvailable, stop };
}

import { once } from "node:events";

import { spawnPython } from "./spawnPython.js";

try {
  const server = spawnPython("dev_server", { stdout: "inherit" });
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, () => server.kill(signal));
  }
  const [exitCode] = await once(server, "exit");
  process.exitCode = exitCode ?? 1;
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}

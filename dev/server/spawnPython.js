const { spawn, spawnSync } = require("node:child_process");
const path = require("node:path");

const SERVER_DIRECTORY = path.resolve(__dirname, "../../server");

function findServerInterpreter() {
  const script = "import keyday, aiosmtpd, sys; print(sys.executable)";
  const result = spawnSync("poetry", ["-C", SERVER_DIRECTORY, "run", "python", "-c", script], {
    encoding: "utf8",
  });
  if (result.status !== 0) {
    throw new Error("The server's packages are not installed. Run `poetry -C server install`.");
  }
  return result.stdout.trim();
}

/**
 * Runs a module of `keyday_dev` in the server's virtual environment. The module stops its own
 * children and exits when its standard input closes, so none of them outlives this process.
 */
function spawnPython(moduleName, { args = [], stdout }) {
  return spawn(findServerInterpreter(), ["-m", `keyday_dev.${moduleName}`, ...args], {
    env: { ...process.env, PYTHONPATH: __dirname, PYTHONUNBUFFERED: "1" },
    stdio: ["pipe", stdout, "inherit"],
  });
}

module.exports = { spawnPython };

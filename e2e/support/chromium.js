const which = require("which");

/** Launch options for the installed Chromium, which may reach nothing but loopback. */
function getChromiumOptions() {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
    args: [
      "--disable-gpu",
      "--disable-quic",
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
    ],
  };
}

module.exports = { getChromiumOptions };

const { setTimeout: sleep } = require("node:timers/promises");

const { HttpError } = require("./errors");

/**
 * The stand-in's switches. A fault applies to the requests that match its `method` and `path`
 * pattern, after `skipCount` of them and for `count` of them. It has one of these effects:
 * - `responseDelayMs`, or the promise `waitFor`, delays the request;
 * - `status`, optionally with `errorCode` and `errors`, refuses it;
 * - `dropConnection` closes the socket before the request is applied, `dropResponse` after.
 */
function createFaults() {
  let faults = [];

  function takeFault({ method, path }) {
    const fault = faults.find(
      (candidate) =>
        candidate.count > 0 && (candidate.method ?? method) === method && candidate.path.test(path),
    );
    if (!fault) return {};
    if (fault.skipCount > 0) {
      fault.skipCount -= 1;
      return {};
    }
    fault.count -= 1;
    return fault;
  }

  async function applyFault(request, response, next) {
    const fault = takeFault(request);
    await fault.waitFor;
    if (fault.responseDelayMs) await sleep(fault.responseDelayMs, null, { ref: false });
    if (fault.status) throw new HttpError(fault.status, fault.errorCode, fault.errors);
    if (fault.dropResponse) response.end = () => request.socket.destroy();
    if (fault.dropConnection) request.socket.destroy();
    else next();
  }

  function addFault(fault) {
    faults.push({ path: /^/, skipCount: 0, count: Infinity, ...fault });
  }

  /** Holds the requests that match `filter` until the returned function is called. */
  function pauseRequests(filter) {
    let resumeRequests;
    addFault({ ...filter, waitFor: new Promise((resolve) => (resumeRequests = resolve)) });
    return resumeRequests;
  }

  function clearFaults() {
    faults = [];
  }

  return { applyFault, addFault, pauseRequests, clearFaults };
}

module.exports = { createFaults };

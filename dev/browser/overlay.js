import { createRef, useImperativeHandle, useState } from "react";

const hostRef = createRef();

/** Shows above the app what the phone's system would: an alert, the share sheet, a viewer. */
export function OverlayHost() {
  const [overlay, setOverlay] = useState(null);
  useImperativeHandle(hostRef, () => ({ setOverlay }));
  return overlay;
}

/** `renderOverlay(close)` returns the element. Resolves with the value given to `close`. */
export function showOverlay(renderOverlay) {
  return new Promise((resolve) => {
    function close(result) {
      hostRef.current.setOverlay(null);
      resolve(result);
    }
    hostRef.current.setOverlay(renderOverlay(close));
  });
}

import { useRef } from "react";

import { getFileName } from "./fileStore";
import HtmlPreview from "./HtmlPreview";
import SystemDialog from "./SystemDialog";

const PREVIEW_STYLE = { flexBasis: "60vh" };

/** Offers a file for download or, when its `html` is known, in the browser's print dialog. */
export default function FileDialog({ title, uri, html, onClose }) {
  const frameRef = useRef(null);
  const fileName = getFileName(uri);

  function handleDownload() {
    Object.assign(document.createElement("a"), { href: uri, download: fileName }).click();
    onClose();
  }

  function handlePrint() {
    frameRef.current.contentWindow.print();
  }

  const mainButton = html
    ? { label: "Print or save as PDF", variant: "primary", onClick: handlePrint }
    : { label: "Download", variant: "primary", onClick: handleDownload };

  return (
    <SystemDialog
      title={title}
      isWide={Boolean(html)}
      buttons={[{ label: "Close", onClick: onClose }, mainButton]}
      onCancel={onClose}
    >
      <p>{fileName}</p>
      {html && (
        <HtmlPreview ref={frameRef} html={html} accessibilityLabel={title} style={PREVIEW_STYLE} />
      )}
    </SystemDialog>
  );
}

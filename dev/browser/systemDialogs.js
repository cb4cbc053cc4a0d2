import FileDialog from "./FileDialog";
import { showOverlay } from "./overlay";
import { readEmbeddedHtml } from "./printer";
import SystemDialog from "./SystemDialog";

export function confirm({ title, message, confirmLabel, cancelLabel, isDestructive }) {
  const variant = isDestructive ? "destructive" : "primary";
  return showOverlay((close) => (
    <SystemDialog
      role="alertdialog"
      title={title}
      buttons={[
        { label: cancelLabel, onClick: () => close(false) },
        { label: confirmLabel, variant, onClick: () => close(true) },
      ]}
      onCancel={() => close(false)}
    >
      {message && <p>{message}</p>}
    </SystemDialog>
  ));
}

export async function shareText(text) {
  await showOverlay((close) => (
    <SystemDialog
      title="Share sheet"
      buttons={[
        { label: "Close", onClick: close },
        {
          label: "Copy",
          variant: "primary",
          onClick: () => navigator.clipboard.writeText(text).then(close),
        },
      ]}
      onCancel={close}
    >
      <p>{text}</p>
    </SystemDialog>
  ));
}

export async function openSettings() {
  await showOverlay((close) => (
    <SystemDialog
      title="System settings"
      buttons={[{ label: "Close", onClick: close }]}
      onCancel={close}
    >
      <p>A phone opens its settings here. In a browser, allow the camera in the address bar.</p>
    </SystemDialog>
  ));
}

export function shareFile(uri) {
  return showFile("Share sheet", uri);
}

export function openPdf(uri) {
  return showFile("PDF viewer", uri);
}

async function showFile(title, uri) {
  const html = await readEmbeddedHtml(uri);
  await showOverlay((close) => <FileDialog title={title} uri={uri} html={html} onClose={close} />);
}

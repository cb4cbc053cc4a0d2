import { lightFormat, parseISO } from "date-fns";
import { useState } from "react";

import SystemDialog from "./SystemDialog";

export default function DatePicker({
  value,
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) {
  const [text, setText] = useState(lightFormat(value, "yyyy-MM-dd"));
  const handleConfirm = () => onConfirm(text ? parseISO(text) : value);

  return (
    <SystemDialog
      title={title}
      buttons={[
        { label: cancelLabel, onClick: onCancel },
        { label: confirmLabel, variant: "primary", onClick: handleConfirm },
      ]}
      onCancel={onCancel}
    >
      <input
        type="date"
        aria-label={title}
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
    </SystemDialog>
  );
}

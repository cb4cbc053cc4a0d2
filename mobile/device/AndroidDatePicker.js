import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";

/**
 * Opens the system dialog once per mount. The library's component opens it again whenever a
 * callback prop changes, which resets the user's selection.
 */
export default function AndroidDatePicker({
  value,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: "date",
      value,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onCancel,
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss("date");
    };
  }, []);

  return null;
}

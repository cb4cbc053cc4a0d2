import { useState } from "react";

import { useDeviceServices } from "../../hooks/useDeviceServices";

/**
 * The TextInput of a TextField inside a Sheet. Props cross the sheet's portal one render late, which
 * would reset the native text and move the caret, so typed text is shown until `value` catches up.
 */
export default function SheetInput({ value, onChangeText, ...inputProps }) {
  const { SheetTextInput } = useDeviceServices();
  const [pendingTexts, setPendingTexts] = useState([]);
  const [previousValue, setPreviousValue] = useState(value);

  if (value !== previousValue) {
    const index = pendingTexts.lastIndexOf(value);
    setPreviousValue(value);
    setPendingTexts(index === -1 ? [] : pendingTexts.slice(index + 1));
  }

  function handleChangeText(text) {
    setPendingTexts((texts) => [...texts, text]);
    onChangeText(text);
  }

  return (
    <SheetTextInput
      value={pendingTexts.at(-1) ?? value}
      onChangeText={handleChangeText}
      {...inputProps}
    />
  );
}

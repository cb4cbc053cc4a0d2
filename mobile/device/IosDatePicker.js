import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";

import { colors } from "../styles/tokens";
import ModalDialog from "./ModalDialog";

export default function IosDatePicker({ value, locale, onConfirm, ...dialogProps }) {
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <ModalDialog {...dialogProps} onConfirm={() => onConfirm(selectedDate)}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={selectedDate}
        locale={locale}
        accentColor={colors.primary}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
    </ModalDialog>
  );
}

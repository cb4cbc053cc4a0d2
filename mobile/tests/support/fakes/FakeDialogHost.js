import { useImperativeHandle, useState } from "react";
import { Pressable, Text, View } from "react-native";

/** Renders what the system's alert would show. `ref.current.confirm` opens it. */
export default function FakeDialogHost({ ref }) {
  const [dialog, setDialog] = useState(null);

  useImperativeHandle(ref, () => ({
    confirm: (options) => new Promise((resolve) => setDialog({ ...options, resolve })),
  }));

  function handleAnswer(isConfirmed) {
    setDialog(null);
    dialog.resolve(isConfirmed);
  }

  if (!dialog) return null;
  return (
    <View accessible role="alertdialog" aria-label={dialog.title}>
      <Text>{dialog.title}</Text>
      <Text>{dialog.message}</Text>
      <Pressable role="button" onPress={() => handleAnswer(false)}>
        <Text>{dialog.cancelLabel}</Text>
      </Pressable>
      <Pressable role="button" onPress={() => handleAnswer(true)}>
        <Text>{dialog.confirmLabel}</Text>
      </Pressable>
    </View>
  );
}

import { Alert } from "react-native";

/** Resolves with true for the confirm button; with false for cancel and Android's back button. */
export function confirm({ title, message, confirmLabel, cancelLabel, isDestructive = false }) {
  return new Promise((resolve) => {
    const cancel = () => resolve(false);
    const buttons = [
      { text: cancelLabel, style: "cancel", onPress: cancel },
      {
        text: confirmLabel,
        style: isDestructive ? "destructive" : "default",
        onPress: () => resolve(true),
      },
    ];
    Alert.alert(title, message, buttons, { cancelable: true, onDismiss: cancel });
  });
}

import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ToastProvider } from "react-native-toast-notifications";

import { sizes } from "../../styles/tokens";
import Toast from "./Toast";

function renderToast({ message, type }) {
  return <Toast message={message} type={type} />;
}

/** Shows toasts below the header, where they cover no footer button, sheet or keyboard. */
export default function AppToastProvider({ children }) {
  const insets = useSafeAreaInsets();
  return (
    <ToastProvider placement="top" offsetTop={insets.top + sizes.header} renderToast={renderToast}>
      {children}
    </ToastProvider>
  );
}

import { QueryClientProvider } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Provider as StoreProvider } from "react-redux";

import { DatabaseContext } from "../../context/DatabaseContext";
import { AppError } from "../../domain/errors";
import { useAppStartup } from "../../hooks/useAppStartup";
import { useDeviceServices } from "../../hooks/useDeviceServices";
import ErrorState from "../ui/ErrorState";
import LoadingState from "../ui/LoadingState";

/** Provides the database, the store and the query client once start-up has succeeded. */
export default function RuntimeProvider({ children }) {
  const { t } = useTranslation();
  const { runtime, error, retryStartup } = useAppStartup(useDeviceServices());

  if (error) {
    return (
      <ErrorState
        title={t("startupError.title")}
        message={error instanceof AppError ? t(`errors:${error.code}`) : t("startupError.message")}
        onRetry={retryStartup}
      />
    );
  }
  if (!runtime) return <LoadingState />;
  return (
    <DatabaseContext value={runtime.database}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
      </StoreProvider>
    </DatabaseContext>
  );
}

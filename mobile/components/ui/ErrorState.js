import { useTranslation } from "react-i18next";

import EmptyState from "./EmptyState";

export default function ErrorState({ title, message, onRetry, children }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title ?? t("loadError.title")}
      message={message ?? t("loadError.message")}
      actionLabel={t("actions.retry")}
      onAction={onRetry}
    >
      {children}
    </EmptyState>
  );
}

import { useTranslation } from "react-i18next";

import EmptyState from "../ui/EmptyState";

export default function CrashFallback({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t("crash.title")}
      message={t("crash.message")}
      actionLabel={t("crash.action")}
      onAction={resetErrorBoundary}
    />
  );
}

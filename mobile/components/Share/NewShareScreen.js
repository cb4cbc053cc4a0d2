import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCreateShare } from "../../hooks/useCreateShare";
import { useDocumentOptions } from "../../hooks/useShareContent";
import ConflictBanner from "../Sync/ConflictBanner";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import QueryState from "../ui/QueryState";
import Screen from "../ui/Screen";
import DocumentChecklist from "./DocumentChecklist";
import ShareContentsCard from "./ShareContentsCard";
import ShareSteps from "./ShareSteps";

/** Chooses the documents and creates a share. `onCancel` is given if a live share lies behind. */
export default function NewShareScreen({ project, isOnline, onCreated, onCancel }) {
  const { t } = useTranslation("share");
  const { startSharing, isSharing, errorCode, ...progress } = useCreateShare(project.id, onCreated);
  const optionsQuery = useDocumentOptions(project.id, { enabled: !isSharing });
  const [choicesByKey, setChoicesByKey] = useState({});
  const options = optionsQuery.data ?? [];
  const selectedOptions = options.filter(({ key, isDefault }) => choicesByKey[key] ?? isDefault);
  const needsSync = project.needsSync || errorCode !== null;

  const headerProps = {
    title: t("title"),
    subtitle: project.title,
    closable: Boolean(onCancel),
    onBack: onCancel,
  };
  const contentsCard = (
    <ShareContentsCard counts={project} documentCount={selectedOptions.length} />
  );

  if (!optionsQuery.data) {
    return (
      <Screen {...headerProps} scroll={false}>
        <QueryState query={optionsQuery} />
      </Screen>
    );
  }

  if (isSharing) {
    return (
      <Screen {...headerProps} footer={<Button busy label={t("create.running")} />}>
        {contentsCard}
        <ShareSteps {...progress} />
      </Screen>
    );
  }

  function renderNotice() {
    if (!isOnline) {
      return <Banner tone="neutral" icon="cloud-offline-outline" message={t("offline.title")} />;
    }
    if (errorCode) {
      const message = t(errorCode, { ns: "errors" });
      return (
        <Banner
          role="alert"
          tone="danger"
          title={t(`failedSteps.${progress.step}`)}
          message={message}
        />
      );
    }
    return needsSync && <Banner icon="cloud-upload-outline" message={t("create.needsSync")} />;
  }

  const footer = (
    <Button
      icon={needsSync ? "sync-outline" : "qr-code-outline"}
      label={t(needsSync ? "create.syncAction" : "create.action")}
      disabled={!isOnline}
      onPress={() => startSharing(selectedOptions)}
    />
  );

  return (
    <Screen {...headerProps} footer={footer}>
      {renderNotice()}
      <ConflictBanner projectId={project.id} />
      {contentsCard}
      <DocumentChecklist
        options={options}
        selectedOptions={selectedOptions}
        onChange={(key, isChecked) => setChoicesByKey({ ...choicesByKey, [key]: isChecked })}
      />
      <AppText variant="caption" muted align="center">
        {t("create.note")}
      </AppText>
    </Screen>
  );
}

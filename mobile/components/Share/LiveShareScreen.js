import { useState } from "react";
import { useTranslation } from "react-i18next";

import { formatShareCode } from "../../domain/shareCodes";
import { countSharedDocuments, hasChangedSinceShare } from "../../domain/shareDocuments";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useConfirm } from "../../hooks/useConfirm";
import { useDeviceServices } from "../../hooks/useDeviceServices";
import { useToast } from "../../hooks/useToast";
import { formatDateTime } from "../../utils/dates";
import AppText from "../ui/AppText";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";
import IconButton from "../ui/IconButton";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import Screen from "../ui/Screen";
import Section from "../ui/Section";
import ShareCodeCard from "./ShareCodeCard";
import ShareContentsCard from "./ShareContentsCard";
import { formatShareTime } from "./shareTexts";

/** Shows the newest of the live `shares`, and lists the others below it. */
export default function LiveShareScreen({ project, shares, isOnline, onCreate, onRevoke }) {
  const translation = useTranslation("share");
  const { t, i18n } = translation;
  const { shareSheet } = useDeviceServices();
  const { showToast } = useToast();
  const confirm = useConfirm();
  const [selectedShareId, setSelectedShareId] = useState(null);
  const share = shares.find(({ id }) => id === selectedShareId) ?? shares[0];
  const otherShares = shares.filter(({ id }) => id !== share.id);

  const [handleSendLink] = useAsyncAction(() => {
    const text = t("live.linkText", {
      title: project.title,
      expiry: formatDateTime(share.expiresAt, i18n.language),
    });
    return shareSheet.shareText(`${text}\n${share.shareUrl}`, { title: project.title });
  });

  const [revokeShare, isRevoking] = useAsyncAction(async () => {
    await onRevoke(share.id);
    showToast(t("revoke.done", { code: formatShareCode(share.id) }), "success");
  });

  async function handleRevoke() {
    const isConfirmed = await confirm({
      title: t("revoke.title"),
      message: t("revoke.message"),
      confirmLabel: t("revoke.action"),
      isDestructive: true,
    });
    if (isConfirmed) await revokeShare();
  }

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="link-outline"
        label={t("live.sendLink")}
        onPress={handleSendLink}
      />
      <Button
        variant="danger"
        label={t("revoke.action")}
        busy={isRevoking}
        disabled={!isOnline}
        onPress={handleRevoke}
      />
    </ButtonRow>
  );

  return (
    <Screen
      key={share.id}
      title={t("title")}
      subtitle={project.title}
      actions={isOnline && <IconButton icon="add" label={t("live.newCode")} onPress={onCreate} />}
      footer={footer}
    >
      {!isOnline && (
        <Banner tone="neutral" icon="cloud-offline-outline" message={t("live.offline")} />
      )}
      {hasChangedSinceShare(project, share) && (
        <Banner
          tone="warning"
          title={t("live.changedTitle")}
          message={t("live.changedMessage")}
          onPress={isOnline ? onCreate : undefined}
        />
      )}
      <ShareCodeCard share={share} />
      {share.openedAt && (
        <Banner
          aria-live="polite"
          tone="success"
          message={formatShareTime("opened", share.openedAt, translation)}
        />
      )}
      <ShareContentsCard counts={share} documentCount={countSharedDocuments(project, share)} />
      {otherShares.length > 0 && (
        <Section title={t("live.otherCodes")}>
          <ListCard>
            {otherShares.map(({ id, expiresAt }) => (
              <ListRow
                key={id}
                icon="qr-code-outline"
                title={formatShareCode(id)}
                subtitle={formatShareTime("validUntil", expiresAt, translation)}
                onPress={() => setSelectedShareId(id)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      <AppText variant="caption" muted align="center">
        {t("revoke.note")}
      </AppText>
    </Screen>
  );
}

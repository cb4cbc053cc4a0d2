import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "../../hooks/useAccount";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useLiveShares } from "../../hooks/useLiveShares";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import ErrorState from "../ui/ErrorState";
import LoadingState from "../ui/LoadingState";
import Screen from "../ui/Screen";
import LiveShareScreen from "./LiveShareScreen";
import NewShareScreen from "./NewShareScreen";

/** Shows the project's live code, the form for a new one, or what prevents sharing. */
export default function ProjectSharing({ project }) {
  const { t } = useTranslation("share");
  const navigation = useNavigation();
  const { isSignedIn } = useAccount();
  const isOnline = useIsOnline();
  const { query, addShare, revokeShare } = useLiveShares(project.id);
  const [isAddingShare, setIsAddingShare] = useState(false);
  const shares = isSignedIn ? query.data : undefined;
  const hasLiveShare = shares?.length > 0;

  async function handleCreated(share) {
    await addShare(share);
    setIsAddingShare(false);
  }

  if (shares && (isAddingShare || !hasLiveShare)) {
    return (
      <NewShareScreen
        project={project}
        isOnline={isOnline}
        onCreated={handleCreated}
        onCancel={hasLiveShare ? () => setIsAddingShare(false) : undefined}
      />
    );
  }

  // A code that is already on screen stays when the signal drops: it still works for others.
  if (hasLiveShare) {
    return (
      <LiveShareScreen
        project={project}
        shares={shares}
        isOnline={isOnline}
        onCreate={() => setIsAddingShare(true)}
        onRevoke={revokeShare}
      />
    );
  }

  const documentsButton = (
    <Button
      variant="secondary"
      label={t("sendPdf")}
      onPress={() => navigation.navigate("Documents", { projectId: project.id })}
    />
  );

  function renderState() {
    if (!isOnline || (query.error?.kind === "offline" && !query.isFetching)) {
      return (
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title={t("offline.title")}
          message={t("offline.message")}
          actionLabel={t("common:actions.retry")}
          onAction={isOnline ? query.refetch : undefined}
        >
          {documentsButton}
        </EmptyState>
      );
    }
    if (!isSignedIn) {
      return (
        <EmptyState
          icon="qr-code-outline"
          title={t("signedOut.title")}
          message={t("signedOut.message")}
          actionLabel={t("account:signIn.action")}
          onAction={() => navigation.navigate("SignIn")}
        >
          {documentsButton}
        </EmptyState>
      );
    }
    if (!query.isError) return <LoadingState />;
    return (
      <ErrorState
        title={t("loadFailed")}
        message={t([query.error.code, "unexpected"], { ns: "errors" })}
        onRetry={query.refetch}
      >
        {documentsButton}
      </ErrorState>
    );
  }

  return (
    <Screen title={t("title")} subtitle={project.title} scroll={false}>
      {renderState()}
    </Screen>
  );
}

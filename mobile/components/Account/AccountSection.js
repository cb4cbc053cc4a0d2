import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "../../hooks/useAccount";
import { useAccountActions } from "../../hooks/useAccountActions";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import Section from "../ui/Section";
import DeleteDataSheet from "./DeleteDataSheet";

export default function AccountSection() {
  const { t } = useTranslation("account");
  const { user } = useAccount();
  const { confirmSignOut } = useAccountActions();
  const [handleSignOut] = useAsyncAction(confirmSignOut);
  // Holds an id rather than a flag, so that the sheet is never open for the next account.
  const [deletingUserId, setDeletingUserId] = useState(null);

  if (user === null) return null;
  return (
    <Section title={t("title")}>
      <ListCard>
        <ListRow icon="log-out-outline" title={t("signOut.action")} onPress={handleSignOut} />
        <ListRow
          destructive
          icon="trash-outline"
          title={t("deletion.title")}
          onPress={() => setDeletingUserId(user.id)}
        />
      </ListCard>
      {user.id === deletingUserId && (
        <DeleteDataSheet user={user} onClose={() => setDeletingUserId(null)} />
      )}
    </Section>
  );
}

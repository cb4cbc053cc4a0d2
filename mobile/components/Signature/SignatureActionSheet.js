import { useTranslation } from "react-i18next";

import { joinDetails } from "../../documents/formatting";
import { useConfirm } from "../../hooks/useConfirm";
import { useRemoveSignature } from "../../hooks/useSignature";
import { formatDateTime } from "../../utils/dates";
import ActionSheet from "../ui/ActionSheet";

export default function SignatureActionSheet({ signature, onSignAgain, onClose }) {
  const { t, i18n } = useTranslation("documents");
  const confirm = useConfirm();
  const removeSignature = useRemoveSignature();
  const { party, signerName, signedAt, refused, witnessName } = signature;

  async function handleRemove() {
    const isConfirmed = await confirm({
      title: t("signature.removeTitle"),
      message: t("signature.removeMessage"),
      confirmLabel: t("signature.remove"),
      isDestructive: true,
    });
    if (isConfirmed) await removeSignature(signature);
  }

  return (
    <ActionSheet
      visible
      title={t(`party.${party}`)}
      subtitle={joinDetails([
        signerName,
        formatDateTime(signedAt, i18n.language),
        refused && t("signature.witnessedBy", { name: witnessName }),
      ])}
      actions={[
        {
          icon: "create-outline",
          label: t(refused ? "signature.sign" : "signature.signAgain"),
          onPress: onSignAgain,
        },
        {
          icon: "trash-outline",
          label: t("signature.remove"),
          destructive: true,
          onPress: handleRemove,
        },
      ]}
      onClose={onClose}
    />
  );
}

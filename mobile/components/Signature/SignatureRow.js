import { useTranslation } from "react-i18next";

import { getInkViewBox } from "../../domain/signatureGeometry";
import { colors, iconSizes } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import ListRow from "../ui/ListRow";
import SignatureInk from "./SignatureInk";

const INK_PROPS = { width: "30%", height: 36, strokeWidth: 7, preserveAspectRatio: "xMaxYMid" };

/** One party's state. `signature` matches the document, and `outdatedSignature` no longer does. */
export default function SignatureRow({ party, signature, outdatedSignature, onPress }) {
  const { t } = useTranslation("documents");
  const title = t(`party.${party}`);
  const rowProps = { title, chevron: false, onPress };

  if (signature?.refused) {
    return (
      <ListRow
        {...rowProps}
        subtitle={t("signature.refused")}
        trailing={<Icon name="close-circle" size={iconSizes.lg} color={colors.dangerIcon} />}
      />
    );
  }

  if (signature) {
    const { strokes } = signature;
    return (
      <ListRow
        {...rowProps}
        aria-label={`${title}, ${t("signature.signed")}`}
        trailing={
          <>
            <SignatureInk strokes={strokes} viewBox={getInkViewBox(strokes)} {...INK_PROPS} />
            <Icon name="checkmark-circle" size={iconSizes.lg} color={colors.successIcon} />
          </>
        }
      />
    );
  }

  const outdatedNote =
    outdatedSignature &&
    t(outdatedSignature.refused ? "signature.outdatedRefusal" : "signature.outdated");
  return (
    <ListRow
      {...rowProps}
      aria-label={`${title}, ${t("signature.sign")}`}
      accessibilityHint={outdatedNote}
      subtitle={outdatedNote}
      trailing={
        <AppText variant="bodyStrong" color={colors.primary}>
          {t("signature.sign")}
        </AppText>
      }
    />
  );
}

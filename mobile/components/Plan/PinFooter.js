import { useTranslation } from "react-i18next";

import AppText from "../ui/AppText";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";

/** The footer shown while a pin is placed. Its height is constant, so that the plan never shifts. */
export default function PinFooter({ hasPin, onRemove, onDone }) {
  const { t } = useTranslation("plan");
  return (
    <>
      <AppText variant="secondary" muted align="center">
        {t("pin.hint")}
      </AppText>
      <ButtonRow>
        <Button variant="danger" label={t("pin.remove")} disabled={!hasPin} onPress={onRemove} />
        <Button label={t("common:actions.done")} onPress={onDone} />
      </ButtonRow>
    </>
  );
}

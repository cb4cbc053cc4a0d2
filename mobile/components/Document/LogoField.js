import { Image } from "expo-image";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getLogoUri } from "../../documents/companyLogo";
import { useLogoPicker } from "../../hooks/useCompanyProfile";
import { spacing } from "../../styles/tokens";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";
import Card from "../ui/Card";
import Field from "../ui/Field";

const LOGO_HEIGHT = 88;

export default function LogoField({ control }) {
  const { t } = useTranslation("documents");
  const {
    field: { value: logo, onChange },
    fieldState: { error },
  } = useController({ control, name: "logo" });
  const [pickLogo, isPicking] = useLogoPicker(onChange);
  const pickerProps = { icon: "image-outline", busy: isPicking, onPress: pickLogo };

  return (
    <Field label={t("company.logo")} error={error && t("company.logoTooLarge")}>
      {logo ? (
        <Card style={styles.card}>
          <Image
            accessible
            accessibilityLabel={t("company.logo")}
            source={{ uri: getLogoUri(logo) }}
            contentFit="contain"
            style={styles.logo}
          />
          <ButtonRow>
            <Button compact variant="secondary" label={t("company.replaceLogo")} {...pickerProps} />
            <Button
              compact
              variant="danger"
              label={t("company.removeLogo")}
              onPress={() => onChange(null)}
            />
          </ButtonRow>
        </Card>
      ) : (
        <Button
          variant="dashed"
          label={t("company.addLogo")}
          style={styles.logo}
          {...pickerProps}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  logo: { height: LOGO_HEIGHT },
});

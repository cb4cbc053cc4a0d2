import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { MAX_LENGTHS } from "../../domain/limits";
import { useCompanyProfileForm } from "../../hooks/useCompanyProfile";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import FormTextField from "../ui/FormTextField";
import Screen from "../ui/Screen";
import LogoField from "./LogoField";

export default function CompanyProfileForm({ profile }) {
  const { t } = useTranslation("documents");
  const navigation = useNavigation();
  const { control, hasChanges, submitForm, isSaving } = useCompanyProfileForm({
    profile,
    onSaved: handleSaved,
  });
  const releaseGuard = useDiscardGuard(hasChanges);

  function handleSaved() {
    releaseGuard();
    navigation.goBack();
  }

  return (
    <Screen
      title={t("company.title")}
      footer={<Button label={t("common:actions.save")} busy={isSaving} onPress={submitForm} />}
    >
      <Banner message={t("company.intro")} />
      <LogoField control={control} />
      <FormTextField
        control={control}
        name="name"
        label={t("company.name")}
        maxLength={MAX_LENGTHS.name}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="contacts"
        label={t("company.contacts")}
        placeholder={t("company.contactsPlaceholder")}
        maxLength={MAX_LENGTHS.companyContacts}
        multiline
      />
      <FormTextField
        control={control}
        name="qualification"
        label={t("company.qualification")}
        placeholder={t("company.qualificationPlaceholder")}
        maxLength={MAX_LENGTHS.companyQualification}
        multiline
      />
    </Screen>
  );
}

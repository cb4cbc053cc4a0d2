import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { hashContent } from "../../documents/contentHash";
import { getExpectedSignerName } from "../../documents/documentContent";
import { MAX_LENGTHS } from "../../domain/limits";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useSettings } from "../../hooks/useSettings";
import { useSignatureForm } from "../../hooks/useSignature";
import Button from "../ui/Button";
import FormTextField from "../ui/FormTextField";
import Screen from "../ui/Screen";
import OutcomeBanner from "./OutcomeBanner";
import SignaturePad from "./SignaturePad";

/** A whole screen that takes a party's signature, or refusal, for the content of `source`. */
export default function SignatureForm({ source, party, refused, language }) {
  const { t } = useTranslation("documents");
  const navigation = useNavigation();
  const { signerName } = useSettings();
  const { projectId, type, visitId, content } = source;
  const contentHash = useMemo(() => hashContent(content), [content]);
  const { control, hasChanges, submitForm, isSaving } = useSignatureForm({
    target: { projectId, documentType: type, visitId, party, refused, contentHash },
    defaultName: getExpectedSignerName(content, party, signerName),
    onSaved: handleSaved,
  });
  const releaseGuard = useDiscardGuard(hasChanges);
  const nameProps = {
    control,
    maxLength: MAX_LENGTHS.name,
    autoCapitalize: "words",
    autoCorrect: false,
  };

  function handleSaved() {
    releaseGuard();
    navigation.goBack();
  }

  return (
    <Screen
      closable
      title={refused ? t("signature.refused") : t(`type.${type}`)}
      subtitle={t(`party.${party}`)}
      footer={
        <Button
          label={t(refused ? "signing.saveRefusal" : "signing.save")}
          busy={isSaving}
          onPress={submitForm}
        />
      }
    >
      <OutcomeBanner hideMessage source={source} language={language} />
      <FormTextField
        name="signerName"
        label={t(refused ? "signing.refusingName" : "signing.name")}
        {...nameProps}
      />
      {refused ? (
        <FormTextField
          name="witnessName"
          label={t("signing.witnessName")}
          hint={t("signing.witnessHint")}
          {...nameProps}
        />
      ) : (
        <SignaturePad control={control} />
      )}
    </Screen>
  );
}

import { useNavigation } from "@react-navigation/native";
import { uniq } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PARTIES } from "../../domain/enums";
import Banner from "../ui/Banner";
import Field from "../ui/Field";
import ListCard from "../ui/ListCard";
import Section from "../ui/Section";
import SignatureActionSheet from "./SignatureActionSheet";
import SignatureRow from "./SignatureRow";

export default function SignaturesSection({ source, language }) {
  const { t } = useTranslation("documents");
  const navigation = useNavigation();
  const [selectedSignature, setSelectedSignature] = useState(null);
  const { projectId, type, visitId, signatures, outdatedSignatures } = source;
  const changedSections = uniq(outdatedSignatures.flatMap((signature) => signature.changedSections))
    .map((sectionName) => t(`signature.section.${sectionName}`))
    .join("; ");

  function handleSign(party) {
    navigation.navigate("Signature", { projectId, type, visitId, language, party });
  }

  function renderRow(party) {
    const findPartySignature = (candidates) =>
      candidates.find((candidate) => candidate.party === party);
    const signature = findPartySignature(signatures);
    return (
      <SignatureRow
        key={party}
        party={party}
        signature={signature}
        outdatedSignature={findPartySignature(outdatedSignatures)}
        onPress={() => (signature ? setSelectedSignature(signature) : handleSign(party))}
      />
    );
  }

  return (
    <Section title={t("signature.title")}>
      {outdatedSignatures.length > 0 && (
        <Banner
          tone="warning"
          title={t("signature.outdatedTitle")}
          message={t("signature.outdatedMessage", { sections: changedSections })}
        />
      )}
      <Field hideLabel hint={signatures.length < PARTIES.length && t("signature.blankHint")}>
        <ListCard>{PARTIES.map(renderRow)}</ListCard>
      </Field>
      {selectedSignature && (
        <SignatureActionSheet
          signature={selectedSignature}
          onSignAgain={() => handleSign(selectedSignature.party)}
          onClose={() => setSelectedSignature(null)}
        />
      )}
    </Section>
  );
}

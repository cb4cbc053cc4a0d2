import { useState } from "react";
import { useTranslation } from "react-i18next";

import ReviewList from "../components/Signature/ReviewList";
import SignatureForm from "../components/Signature/SignatureForm";
import Button from "../components/ui/Button";
import ButtonRow from "../components/ui/ButtonRow";
import QueryState from "../components/ui/QueryState";
import Screen from "../components/ui/Screen";
import { useDocumentSource } from "../hooks/useDocumentSource";

export default function SignaturePage({ navigation, route }) {
  const { party, ...options } = route.params;
  const { t } = useTranslation("documents");
  const query = useDocumentSource(options);
  // Holds the source that the signer read, so that a sync cannot put other content under the ink.
  const [decision, setDecision] = useState(null);

  if (decision) return <SignatureForm {...decision} party={party} language={options.language} />;

  // Cached content can be older than an edit that was saved just before this page opened.
  const isCurrent = query.isFetchedAfterMount || !query.isFetching;
  const handleDecide = (refused) => setDecision({ refused, source: query.data });

  return (
    <Screen
      closable
      scroll={false}
      title={t("signing.reviewTitle")}
      subtitle={t(`party.${party}`)}
      footer={
        isCurrent &&
        query.data && (
          <ButtonRow>
            <Button
              variant="secondary"
              label={t("signing.refuse")}
              onPress={() => handleDecide(true)}
            />
            <Button label={t("signing.continue")} onPress={() => handleDecide(false)} />
          </ButtonRow>
        )
      }
    >
      <QueryState query={query}>
        {(source) => (
          <ReviewList
            source={source}
            language={options.language}
            onReadAll={() =>
              navigation.navigate("DocumentPreview", { ...options, isSigning: true })
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}

import { useState } from "react";
import { useTranslation } from "react-i18next";

import AccountCard from "../components/Account/AccountCard";
import AccountSection from "../components/Account/AccountSection";
import LanguageRow from "../components/Settings/LanguageRow";
import SignerNameSheet from "../components/Settings/SignerNameSheet";
import ConflictBanner from "../components/Sync/ConflictBanner";
import LastSyncRow from "../components/Sync/LastSyncRow";
import AppText from "../components/ui/AppText";
import ListCard from "../components/ui/ListCard";
import ListRow from "../components/ui/ListRow";
import Screen from "../components/ui/Screen";
import Section from "../components/ui/Section";
import { useSavedDefects } from "../hooks/useSavedDefects";
import { useSettings } from "../hooks/useSettings";
import { version } from "../package.json";

export default function SettingsPage({ navigation }) {
  const { t } = useTranslation("settings");
  const { signerName } = useSettings();
  const savedDefectCount = useSavedDefects().data?.length;
  const [isSignerSheetOpen, setIsSignerSheetOpen] = useState(false);

  return (
    <Screen tab title={t("common:tabs.settings")}>
      <AccountCard />
      <ConflictBanner />
      <Section title={t("sections.documents")}>
        <ListCard>
          <ListRow
            icon="pencil-outline"
            title={t("signer.title")}
            value={signerName || t("common:notSet")}
            onPress={() => setIsSignerSheetOpen(true)}
          />
          <ListRow
            icon="business-outline"
            title={t("company")}
            onPress={() => navigation.navigate("CompanyProfile")}
          />
        </ListCard>
      </Section>
      <Section title={t("sections.phone")}>
        <ListCard>
          <LastSyncRow />
          <LanguageRow />
          <ListRow
            icon="bookmark-outline"
            title={t("myDefects")}
            value={savedDefectCount?.toString()}
            onPress={() => navigation.navigate("MyDefects")}
          />
          <ListRow
            icon="book-outline"
            title={t("guide.title")}
            onPress={() => navigation.navigate("Guide")}
          />
        </ListCard>
      </Section>
      <AccountSection />
      <AppText variant="caption" muted align="center">
        {t("version", { version })}
      </AppText>
      {isSignerSheetOpen && <SignerNameSheet onClose={() => setIsSignerSheetOpen(false)} />}
    </Screen>
  );
}

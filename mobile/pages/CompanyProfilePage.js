import { useTranslation } from "react-i18next";

import CompanyProfileForm from "../components/Document/CompanyProfileForm";
import QueryState from "../components/ui/QueryState";
import Screen from "../components/ui/Screen";
import { useCompanyProfile } from "../hooks/useCompanyProfile";

export default function CompanyProfilePage() {
  const { t } = useTranslation("documents");
  const query = useCompanyProfile();

  if (query.data) return <CompanyProfileForm profile={query.data.profile} />;
  return (
    <Screen title={t("company.title")}>
      <QueryState query={query} />
    </Screen>
  );
}

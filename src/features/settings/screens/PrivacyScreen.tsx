import { useTranslation } from "react-i18next";

import { LarkMark } from "../../../components/LarkMark";
import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";
import { useServices } from "../../../hooks/useServices";
import { ScrollPage } from "../components/ScrollPage";
import { SummaryHeader } from "../components/SummaryHeader";

const STATEMENT_TOPICS = [
  { name: "tracking", icon: "incognito" },
  { name: "storage", icon: "cellphone-lock" },
  { name: "crashReports", icon: "bug-outline" },
  { name: "purchases", icon: "credit-card-outline" },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const { appVersion } = useServices().dependencies;

  return (
    <ScrollPage title={t("settings.about.title")}>
      <SummaryHeader
        illustration={<LarkMark size={80} />}
        title={t("settings.about.version", { appVersion })}
        message={t("settings.about.summary")}
      />
      <ListGroup>
        {STATEMENT_TOPICS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`settings.about.statement.${name}.title`)}
            description={t(`settings.about.statement.${name}.description`)}
          />
        ))}
      </ListGroup>
    </ScrollPage>
  );
}

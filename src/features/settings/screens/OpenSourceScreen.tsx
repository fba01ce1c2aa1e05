import { useTranslation } from "react-i18next";

import licenseGroups from "../../../../assets/licenses/licenseGroups.json";
import { LicenseGroup } from "../components/LicenseGroup";
import { ScrollPage } from "../components/ScrollPage";

/** `npm run generate:licenses` writes the list. */
export function OpenSourceScreen() {
  const { t } = useTranslation();

  return (
    <ScrollPage title={t("settings.licenses.shortTitle")}>
      {licenseGroups.map((group) => (
        <LicenseGroup key={group.title} {...group} />
      ))}
    </ScrollPage>
  );
}

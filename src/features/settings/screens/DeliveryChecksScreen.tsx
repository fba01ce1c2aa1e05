import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup } from "../../../components/ListGroup";
import { useServices } from "../../../hooks/useServices";
import { AppLockWarning } from "../components/AppLockWarning";
import { DeliveryCheckRow } from "../components/DeliveryCheckRow";
import { ScrollPage } from "../components/ScrollPage";
import { StatusTile } from "../components/StatusTile";
import { SummaryHeader } from "../components/SummaryHeader";
import { TestAlarmButton } from "../components/TestAlarmButton";
import { problemCountAtom, sortedChecksAtom } from "../deliveryAtoms";

export function DeliveryChecksScreen() {
  const { t } = useTranslation();
  const { commands } = useServices();
  const checks = useAtomValue(sortedChecksAtom);
  const problemCount = useAtomValue(problemCountAtom);

  // The volume and Do Not Disturb can change while the app stays in the foreground.
  useEffect(() => {
    void commands.syncState();
  }, [commands]);

  return (
    <ScrollPage title={t("settings.checks.title")} footer={<TestAlarmButton />}>
      <SummaryHeader
        illustration={
          <StatusTile
            status={problemCount === 0 ? "ok" : "problem"}
            size={48}
          />
        }
        title={t("settings.checks.problemCount", { count: problemCount })}
        message={t("settings.checks.intro")}
      />
      <ListGroup>
        {checks.map((check) => (
          <DeliveryCheckRow key={check.condition} check={check} />
        ))}
      </ListGroup>
      <AppLockWarning />
    </ScrollPage>
  );
}

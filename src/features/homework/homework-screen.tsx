import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SolutionPanel } from "@/components/solution/solution-panel";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";

/** Homework without a photo. */
export function HomeworkScreen(): ReactElement {
  const { t } = useTranslation("homework");
  return (
    <Screen edges={["top", "bottom"]}>
      <ScreenHeader title={t("title")} />
      <SolutionPanel />
    </Screen>
  );
}

import { useTranslation } from "react-i18next";

import EmptyState from "../../../components/EmptyState";
import ProgressBar from "../../../components/ProgressBar";
import ScreenLayout from "../../../components/ScreenLayout";

/** Replaces the splash screen while a large stored state loads. */
export default function LoadProgressScreen({ progress }) {
  const { t } = useTranslation();
  const title = t("recovery.loading");

  return (
    <ScreenLayout isScrollable={false}>
      <EmptyState icon="counter" title={title}>
        <ProgressBar ratio={progress} trackColor="border" label={title} />
      </EmptyState>
    </ScreenLayout>
  );
}

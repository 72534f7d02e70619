import { useTranslation } from "react-i18next";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import CardHeader from "../../../components/CardHeader";
import IconCircle from "../../../components/IconCircle";

/** `translationKey` names an object with a `title` and a `message`. */
export default function LegalSection({ icon, translationKey }) {
  const { t } = useTranslation();

  return (
    <Card>
      <CardHeader
        leading={<IconCircle icon={icon} size={40} />}
        title={t(`${translationKey}.title`)}
      />
      <AppText variant="label" color="secondaryText">
        {t(`${translationKey}.message`)}
      </AppText>
    </Card>
  );
}

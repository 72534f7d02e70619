import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "../../../../components/AppText";
import Card from "../../../../components/Card";
import Disclosure from "../../../../components/Disclosure";
import Divider from "../../../../components/Divider";
import Row from "../../../../components/Row";
import { spacing } from "../../../theme/metrics";

function FormulaLine({ heading, label, formula, result }) {
  const { t } = useTranslation();
  const labelText = (
    <AppText variant="caption" color="secondaryText">
      {label}
    </AppText>
  );

  return (
    <>
      <Divider />
      {heading && (
        <AppText variant="overline" color="primary">
          {heading}
        </AppText>
      )}
      <View accessible style={styles.line}>
        {formula && labelText}
        <Row style={styles.equation}>
          {formula ? <AppText variant="label">{formula}</AppText> : labelText}
          <AppText variant="labelStrong" isTabular style={styles.result}>
            {formula ? t("forecast.explanation.result", { result }) : result}
          </AppText>
        </Row>
      </View>
    </>
  );
}

/**
 * The expandable "How this is calculated". A step is `{ title, note?, lines }`,
 * and a line is `{ heading?, label, formula?, result }`, all as display text.
 */
export default function ExplanationSteps({ steps }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Disclosure
      icon="calculator-variant-outline"
      title={t("forecast.explanation.title")}
      isExpanded={isExpanded}
      onChange={setIsExpanded}
    >
      {steps.map(({ title, note, lines }, stepIndex) => (
        <Card key={title} style={styles.step}>
          <AppText role="heading" variant="bodyStrong">
            {t("forecast.explanation.step", { number: stepIndex + 1, title })}
          </AppText>
          {note && (
            <AppText variant="caption" color="secondaryText">
              {note}
            </AppText>
          )}
          {lines.map((line, lineIndex) => (
            <FormulaLine key={lineIndex} {...line} />
          ))}
        </Card>
      ))}
      <AppText variant="caption" color="secondaryText" isCentered>
        {t("forecast.explanation.rounding")}
      </AppText>
    </Disclosure>
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.sm },
  line: { gap: 2 },
  equation: { rowGap: 0 },
  result: { flexGrow: 1, textAlign: "right" },
});

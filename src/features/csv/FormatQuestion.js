import { useTranslation } from "react-i18next";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import Icon from "../../../components/Icon";
import ListGroup from "../../../components/ListGroup";
import RadioRow from "../../../components/RadioRow";
import { parseDateCell } from "../../domain/csv/cells/dateCell";
import {
  findAmbiguousMark,
  getOtherMark,
  parseNumberCell,
} from "../../domain/csv/cells/numberCell";
import { useFormatters } from "../../hooks/useFormatters";

function listDateOptions({ text, orders }, t, { formatDate }) {
  return orders.map((format) => {
    const date = parseDateCell(text, format);
    return {
      format,
      title: t(`csv.questions.${format}`),
      example: date && formatDate(date),
    };
  });
}

function listMarkOptions(text, t) {
  const mark = findAmbiguousMark(text);
  const [wholePart] = text.split(mark);
  return [
    {
      format: mark,
      title: t("csv.questions.decimals"),
      example: t("csv.questions.decimalsExample", { wholePart }),
    },
    {
      format: getOtherMark(mark),
      title: t("csv.questions.thousands"),
      example: t(
        "csv.questions.thousandsExample",
        parseNumberCell(text, getOtherMark(mark)),
      ),
    },
  ];
}

export default function FormatQuestion({ question, answer, onAnswer }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { kind, column, line, text } = question;
  const options =
    kind === "dateOrder"
      ? listDateOptions(question, t, formatters)
      : listMarkOptions(text, t);
  const title = t("csv.questions.title", { text });

  return (
    <Card tone={answer ? undefined : "warning"}>
      <AppText role="heading" variant="subheading">
        {title}
      </AppText>
      <ListGroup role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <RadioRow
            key={option.format}
            isSelected={option.format === answer}
            leading={
              option.format === answer ? (
                <Icon name="radiobox-marked" color="primary" />
              ) : (
                <Icon name="radiobox-blank" />
              )
            }
            title={option.title}
            subtitle={option.example}
            trailing={null}
            onPress={() => onAnswer(column, option.format)}
          />
        ))}
      </ListGroup>
      <AppText variant="caption" color="secondaryText">
        {t("csv.questions.hint", { line })}
      </AppText>
    </Card>
  );
}

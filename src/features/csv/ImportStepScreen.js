import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import Notice from "../../../components/Notice";
import Screen from "../../../components/Screen";
import { useAndroidBack } from "../../hooks/useAndroidBack";
import { useCsvErrorText } from "./useCsvErrorText";

/** A step around a list. `blockingHint` disables the action and says why. */
export default function ImportStepScreen({
  title,
  task,
  actionLabel,
  blockingHint,
  onAction,
  onBack,
  children,
}) {
  const formatError = useCsvErrorText();
  useAndroidBack(onBack);

  const footer = (
    <>
      {task.error && <Notice tone="error" message={formatError(task.error)} />}
      {blockingHint && (
        <AppText variant="caption" color="secondaryText" isCentered>
          {blockingHint}
        </AppText>
      )}
      <Button
        label={actionLabel}
        isDisabled={Boolean(blockingHint)}
        onPress={onAction}
      />
    </>
  );

  return (
    <Screen title={title} isScrollable={false} footer={footer} onBack={onBack}>
      {children}
    </Screen>
  );
}

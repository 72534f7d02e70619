import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import CardHeader from "../../../components/CardHeader";
import IconCircle from "../../../components/IconCircle";

/** Explains one step. `children` are its buttons. */
export default function PromptCard({ icon, tone, title, message, children }) {
  return (
    <Card>
      <CardHeader
        leading={<IconCircle icon={icon} tone={tone} />}
        title={title}
      />
      <AppText color="secondaryText">{message}</AppText>
      {children}
    </Card>
  );
}

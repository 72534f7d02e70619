import AppText from "../../../components/AppText";

export default function PhraseIntro({ title, message }) {
  return (
    <>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText color="secondaryText">{message}</AppText>
    </>
  );
}

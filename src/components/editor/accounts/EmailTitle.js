import AppText from '../../AppText';

/** An address has no spaces, so at a larger scale it breaks inside a word. */
const MAX_FONT_SCALE = 1.4;

/** An e-mail address as the title of a row. */
export default function EmailTitle({ email }) {
  return (
    <AppText variant="subtitle" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {email}
    </AppText>
  );
}

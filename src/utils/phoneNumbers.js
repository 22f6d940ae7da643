// Brackets continue a number only when they hold digits alone: "(212)", but not "(24 hours)".
const PHONE_NUMBER_PATTERN = /\+?\d(?:[\d\s).-]|\(\d+\))*/;

/** Returns a tel: URL for the first number in `text`, which staff may have typed with labels or several numbers. */
export function createPhoneUrl(text) {
  const [firstNumber = ''] = text.normalize('NFKC').match(PHONE_NUMBER_PATTERN) ?? [];
  return `tel:${firstNumber.replace(/[^\d+]/g, '')}`;
}

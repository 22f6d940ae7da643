const DECIMAL_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;

/**
 * Returns the form value of typed text: a number, null if blank, or the text itself if it is no number.
 * A Chinese keyboard types full-width digits, and the decimal key is a comma in some regions.
 */
export function parseNumberInput(text, isDecimal) {
  const trimmedText = text.normalize('NFKC').trim();
  const normalizedText = isDecimal ? trimmedText.replace(',', '.') : trimmedText;
  if (normalizedText === '') {
    return null;
  }
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : text;
}

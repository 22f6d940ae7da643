/** Returns a tel: URL for the first number in `text`, which staff may have typed with labels or several numbers. */
export function createPhoneUrl(text) {
  const [firstNumber = ''] = text.normalize('NFKC').match(/\+?\d[\d\s().-]*/) ?? [];
  return `tel:${firstNumber.replace(/[^\d+]/g, '')}`;
}

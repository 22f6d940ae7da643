/** Parses "lat,lng lat,lng ..." into [{ lat, lng }, ...]. */
export function parsePoints(text) {
  return text
    .trim()
    .split(/\s+/)
    .map((pair) => {
      const [lat, lng] = pair.split(',').map(Number);
      return { lat, lng };
    });
}

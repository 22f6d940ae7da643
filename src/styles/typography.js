export const FONT_FAMILY = 'Inter';

function createTextStyle(fontSize, lineHeight, fontWeight, letterSpacing = 0) {
  return { fontFamily: FONT_FAMILY, fontSize, lineHeight, fontWeight, letterSpacing };
}

export const typography = {
  display: createTextStyle(34, 40, '800', -1),
  title: createTextStyle(26, 32, '700', -0.7),
  headline: createTextStyle(20, 26, '700', -0.4),
  subtitle: createTextStyle(16, 22, '600', -0.1),
  body: createTextStyle(14, 20, '500'),
  strong: createTextStyle(14, 20, '600'),
  caption: createTextStyle(13, 18, '400'),
  badge: createTextStyle(12, 16, '700'),
  label: { ...createTextStyle(12, 16, '700', 1.5), textTransform: 'uppercase' },
};

/** Colours that are the same in both themes. */
const brandColors = {
  gold: '#C9A84C',
  goldLight: '#E8C76B',
  onGold: '#0A0A0F',
  scrim: 'rgba(10, 10, 15, 0.6)',
};

export const nightPalette = {
  ...brandColors,
  background: '#0A0A0F',
  surface: '#13131A',
  surfaceRaised: '#1C1C26',
  surfaceVariant: '#242432',
  onSurface: '#F0EFE8',
  onSurfaceVariant: '#B8B6C0',
  onSurfaceSubtle: '#9C9AA6',
  primary: '#C9A84C',
  primaryContainer: '#332D20',
  primaryOutline: '#78652F',
  success: '#34C97E',
  successContainer: '#18322A',
  info: '#6AAAEA',
  infoContainer: '#1D2B40',
  error: '#F28080',
  errorContainer: '#39232B',
  outline: '#72707E',
  outlineVariant: '#2C2C35',
  shadow: 'rgba(0, 0, 0, 0.3)',
};

export const dayPalette = {
  ...brandColors,
  background: '#F7F3EA',
  surface: '#FCFAF4',
  surfaceRaised: '#FFFFFF',
  surfaceVariant: '#EDE7D9',
  onSurface: '#1C1A17',
  onSurfaceVariant: '#4D4840',
  onSurfaceSubtle: '#665F54',
  primary: '#7A5A0C',
  primaryContainer: '#F3E7C4',
  primaryOutline: '#DFC783',
  success: '#17693F',
  successContainer: '#DFF0E3',
  info: '#1D5C9E',
  infoContainer: '#E0EBF7',
  error: '#AE2A2A',
  errorContainer: '#FAE3DF',
  outline: '#877F70',
  outlineVariant: '#E2DBCB',
  shadow: 'rgba(77, 60, 20, 0.07)',
};

/** The foreground and background palette keys of each tone that badges, banners and icon tiles take. */
export const tones = {
  neutral: { foreground: 'onSurfaceVariant', background: 'surfaceVariant' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
};

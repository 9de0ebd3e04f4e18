/** The foreground and background theme tokens behind each component's `tone` prop. */
export const TONES = {
  brand: { color: '$brand', backgroundColor: '$brandMuted' },
  accent: { color: '$accent', backgroundColor: '$accentMuted' },
  warning: { color: '$warning', backgroundColor: '$warningMuted' },
  info: { color: '$info', backgroundColor: '$infoMuted' },
  danger: { color: '$danger', backgroundColor: '$accentMuted' },
  neutral: { color: '$textMuted', backgroundColor: '$surfaceMuted' },
};

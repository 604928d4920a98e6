const sharedColors = {
  white: '#FFFFFF',
  black: '#000000',
  action: '#2563EB',
  dangerAction: '#B91C1C',
  brand: '#0F766E',
  onHeroMuted: '#CCFBF1',
  inverse: '#374151',
  rangeInside: '#34D399',
  highlight: '#F59E0B',
};

/** A tone (primary, success, warning, danger, clinician, neutral) is a text color and its tint. */
export const palettes = {
  light: {
    ...sharedColors,
    background: '#F3F4F6',
    brandTint: '#F0FDFA',
    card: '#FFFFFF',
    border: '#E5E7EB',
    outline: '#8B93A1',
    text: '#111827',
    muted: '#5B6472',
    rangeOutside: '#FCDC8C',
    primary: '#2563EB',
    primaryTint: '#EFF6FF',
    success: '#047857',
    successTint: '#D1FAE5',
    warning: '#B45309',
    warningTint: '#FEF3C7',
    danger: '#B91C1C',
    dangerTint: '#FEE2E2',
    clinician: '#6D28D9',
    clinicianTint: '#EDE9FE',
    neutral: '#5B6472',
    neutralTint: '#F3F4F6',
  },
  dark: {
    ...sharedColors,
    background: '#111827',
    brandTint: '#0B1F22',
    card: '#1F2937',
    border: '#374151',
    outline: '#6B7280',
    text: '#F9FAFB',
    muted: '#9CA3AF',
    rangeOutside: '#8F7430',
    primary: '#60A5FA',
    primaryTint: '#1E3A5F',
    success: '#6EE7B7',
    successTint: '#064E3B',
    warning: '#FCD34D',
    warningTint: '#573510',
    danger: '#FCA5A5',
    dangerTint: '#5F1D1D',
    clinician: '#C4B5FD',
    clinicianTint: '#3B2A6B',
    neutral: '#D1D5DB',
    neutralTint: '#374151',
  },
};

export const gradients = {
  hero: ['#064E48', '#0F766E'],
  advisor: ['#2563EB', '#7C3AED'],
  indigo: ['#4338CA', '#6355E6'],
  green: ['#046C4E', '#05805A'],
  orange: ['#B23A0A', '#C2490C'],
  pink: ['#A3154F', '#CE2367'],
};

// One family per weight: Android ignores fontWeight for fonts loaded from assets.
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const textVariants = {
  hero: {
    fontFamily: fonts.bold,
    fontSize: 44,
    lineHeight: 50,
    letterSpacing: -1.5,
  },
  display: {
    fontFamily: fonts.bold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.9,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.5,
  },
  subtitle: {
    fontFamily: fonts.bold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.4,
  },
  heading: {
    fontFamily: fonts.bold,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  button: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
};

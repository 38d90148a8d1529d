const light = {
  /** Fills, under white text. */
  brand: '#C2410C',
  /** Brand-coloured text and icons. */
  accent: '#C2410C',
  onBrand: '#FFFFFF',
  header: '#C2410C',
  tint: '#FEEEE4',
  page: '#F5F5F5',
  card: '#FFFFFF',
  fill: '#EFEEEE',
  border: '#D9D8D9',
  outline: '#8A8886',
  text: '#212121',
  muted: '#666666',
  error: '#B3201C',
  danger: '#B3201C',
  inverse: '#212121',
  onInverse: '#FFFFFF',
  position: '#1668C7',
  fullPin: '#666666',
  scrim: 'rgba(0, 0, 0, 0.45)',
  tones: {
    due: { text: '#8F3F00', fill: '#FBDCC2' },
    confirmed: { text: '#12569B', fill: '#D9E7F4' },
    free: { text: '#2F6410', fill: '#D1F9D1' },
    done: { text: '#17643A', fill: '#CDECDA' },
    cancelled: { text: '#B3201C', fill: '#FBDFDE' },
    expired: { text: '#4A555C', fill: '#D9D9D9' },
  },
}

export type Palette = typeof light
export type Tone = keyof Palette['tones']
export type Ink = Exclude<keyof Palette, 'tones'>

const dark: Palette = {
  brand: '#C2410C',
  accent: '#FF9F6B',
  onBrand: '#FFFFFF',
  header: '#2B1A12',
  tint: '#3B2114',
  page: '#141312',
  card: '#201E1D',
  fill: '#2E2B2A',
  border: '#3D3A38',
  outline: '#857F7B',
  text: '#F3F1EF',
  muted: '#B0AAA6',
  error: '#FF9C96',
  danger: '#B3201C',
  inverse: '#F3F1EF',
  onInverse: '#212121',
  position: '#5AA9FF',
  fullPin: '#5C5856',
  scrim: 'rgba(0, 0, 0, 0.65)',
  tones: {
    due: { text: '#FFC999', fill: '#4A2A0C' },
    confirmed: { text: '#A9D1FA', fill: '#16324D' },
    free: { text: '#B4E89B', fill: '#213D14' },
    done: { text: '#9FE0BA', fill: '#163B27' },
    cancelled: { text: '#FFB3AE', fill: '#4D1A18' },
    expired: { text: '#C9CED2', fill: '#36393B' },
  },
}

export const PALETTES = { light, dark }

export const FONTS = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' }

export const TYPE = {
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  section: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  name: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  price: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28 },
  display: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 38 },
}

export const SIZES = { column: 480, header: 52, control: 55, target: 44, gap: 10, inset: 14, gutter: 16 }

export const RADII = { card: 8, control: 10, pill: 18, sheet: 20 }

export const FLOATING = { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.2)' }

/** The box around an input shows the focus with this ring, in place of the input's own outline. */
export const ringOf = (color: string): { boxShadow: string } => ({ boxShadow: `0 0 0 1px ${color}` })
export const NO_OUTLINE = { outlineStyle: 'solid', outlineWidth: 0 } as const

/** The centred column that a screen's content stands in. */
export const COLUMN = { width: '100%', maxWidth: SIZES.column, alignSelf: 'center', padding: SIZES.gutter } as const

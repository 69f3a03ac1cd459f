export const WHITE = '#FFFFFF';
export const INK = '#14151A';
export const BLACK = '#000000';
/** A target that is met. No status can take it. */
export const GREEN = '#16A34A';

export const SURFACES = {
  light: {
    page: '#F3F3F9',
    card: WHITE,
    well: '#EEEEF5',
    line: '#DCDDE8',
    text: INK,
    muted: '#62657A',
    danger: '#C5221F',
  },
  dark: {
    page: '#0C0D12',
    card: '#1B1C23',
    well: '#272833',
    line: '#363845',
    text: '#F4F4F8',
    muted: '#A2A5B8',
    danger: '#FF8A80',
  },
} as const;

/** Settings store the light value. */
export const ACCENTS = [
  { name: 'Indigo', light: '#4F46E5', dark: '#A5A1FF' },
  { name: 'Ocean', light: '#0B66D0', dark: '#6CB4FF' },
  { name: 'Pine', light: '#0B7561', dark: '#4FD6B8' },
  { name: 'Ember', light: '#B04308', dark: '#FFA366' },
  { name: 'Rose', light: '#C2255C', dark: '#FF8FB3' },
  { name: 'Graphite', light: '#475063', dark: '#B8C0D0' },
] as const;

export const SWATCHES = {
  Teal: '#2DD4BF',
  Blue: '#2563EB',
  Amber: '#F5A524',
  Plum: '#9D2A72',
  Sky: '#5AC8FA',
  Forest: '#0F766E',
  Lime: '#B5D934',
  Coral: '#FF7A66',
  Red: '#D42A3C',
  Violet: '#7C3AED',
} as const;

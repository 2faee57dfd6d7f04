/** Bright hues, for fills and glows only. Text on them is `on-hue`. */
export const hues = {
  lime: '#bcdc64',
  violet: '#7676ee',
  success: '#37c976',
  warning: '#ff9134',
  danger: '#fd504f',
  sky: '#5bc8ff',
  mauve: '#b28bc9',
  sun: '#fed376',
} as const;
export type Hue = keyof typeof hues;

const constant = {
  ...hues,
  'on-hue': '#16181b',
  'code-ink': '#000000',
  'code-paper': '#ffffff',
  scrim: '#0b0c0e99',
  skin: '#b9774b',
};

// Every `ink` role reaches 4.5:1 on the page, on a card and on its own tint.
const light = {
  ...constant,
  page: '#f4f4f5',
  card: '#ffffff80',
  rim: '#ffffff',
  raised: '#ffffff',
  sheet: '#f8f8f9',
  hairline: '#e4e4e8',
  outline: '#7f8185',
  action: '#1b1d21',
  'on-action': '#ffffff',
  quiet: '#e4e4e8',
  ink: '#16181b',
  'ink-soft': '#55575c',
  'ink-hint': '#63636f',
  'lime-ink': '#566a24',
  'lime-tint': '#eaf4cf',
  'violet-ink': '#5454a9',
  'violet-tint': '#d5d5fa',
  'success-ink': '#1e6f41',
  'success-tint': '#d7f4e4',
  'warning-ink': '#8c501d',
  'warning-tint': '#ffe9d6',
  'danger-ink': '#b43938',
  'danger-tint': '#ffe3e3',
  'sky-ink': '#2c6480',
  'sky-tint': '#dcf3ff',
  'mauve-ink': '#624e6f',
  'mauve-tint': '#ece2f2',
};

export type ColourRole = keyof typeof light;
export type Palette = Record<ColourRole, string>;

const dark: Palette = {
  ...constant,
  page: '#16181b',
  card: '#2a2d3373',
  rim: '#2a2d33',
  raised: '#2a2d33',
  sheet: '#24262c',
  hairline: '#34373e',
  outline: '#7f8185',
  action: '#f4f4f5',
  'on-action': '#16181b',
  quiet: '#2e3138',
  ink: '#ffffff',
  'ink-soft': '#aaabad',
  'ink-hint': '#96989c',
  'lime-ink': '#8ac14f',
  'lime-tint': '#303a1c',
  'violet-ink': '#a3a3f4',
  'violet-tint': '#332864',
  'success-ink': '#5fd491',
  'success-tint': '#163826',
  'warning-ink': '#ff7a1a',
  'warning-tint': '#3b2614',
  'danger-ink': '#fd7372',
  'danger-tint': '#421f20',
  'sky-ink': '#5bc8ff',
  'sky-tint': '#1a3442',
  'mauve-ink': '#b28bc9',
  'mauve-tint': '#30273a',
};

export type Scheme = 'light' | 'dark';
export const palettes: Record<Scheme, Palette> = {light, dark};

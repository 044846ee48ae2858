export interface Palette {
  background: string;
  sheetBackground: string;
  surface: string;
  /** Dialogs and snackbars, which sit above surfaces. */
  raisedSurface: string;
  text: string;
  secondaryText: string;
  separator: string;
  accent: string;
  onAccent: string;
  destructive: string;
  warning: string;
  success: string;
  /** Translucent, so it works on both `background` and `surface`. */
  fill: string;
  strongFill: string;
  accentFill: string;
  destructiveFill: string;
  warningFill: string;
  /** Behind text that matches a search. */
  highlight: string;
  scrim: string;
}

export const lightPalette: Palette = {
  background: '#F2F2F6',
  sheetBackground: '#F2F2F6',
  surface: '#FFFFFF',
  raisedSurface: '#FFFFFF',
  text: '#000000',
  secondaryText: '#636368',
  separator: '#C7C7C9',
  accent: '#1A5FD0',
  onAccent: '#FFFFFF',
  destructive: '#BE2A24',
  warning: '#8F4E00',
  success: '#1E7034',
  fill: 'rgba(0, 0, 0, 0.05)',
  strongFill: 'rgba(0, 0, 0, 0.07)',
  accentFill: 'rgba(26, 95, 208, 0.1)',
  destructiveFill: 'rgba(190, 42, 36, 0.09)',
  warningFill: 'rgba(190, 104, 0, 0.11)',
  highlight: '#FFEC9E',
  scrim: 'rgba(0, 0, 0, 0.4)',
};

export const darkPalette: Palette = {
  background: '#000000',
  sheetBackground: '#111113',
  surface: '#1C1C1E',
  raisedSurface: '#1C1C1E',
  text: '#FFFFFF',
  secondaryText: '#98989F',
  separator: '#3E3E40',
  accent: '#5C9BFF',
  onAccent: '#000000',
  destructive: '#FF6B5E',
  warning: '#F1A33B',
  success: '#4CD06B',
  fill: 'rgba(255, 255, 255, 0.09)',
  strongFill: 'rgba(255, 255, 255, 0.09)',
  accentFill: 'rgba(92, 155, 255, 0.13)',
  destructiveFill: 'rgba(255, 107, 94, 0.13)',
  warningFill: 'rgba(241, 163, 59, 0.13)',
  highlight: '#5C4A00',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

const DEFAULT_TINT = { light: '#1A5FD0', dark: '#5C9BFF' };

const TINTS = new Map([
  ['blue', DEFAULT_TINT],
  ['teal', { light: '#2B8FAB', dark: '#5AC8E0' }],
  ['green', { light: '#35963F', dark: '#4CD06B' }],
  ['yellow', { light: '#B08500', dark: '#FFD43B' }],
  ['orange', { light: '#CF7408', dark: '#F1A33B' }],
  ['red', { light: '#D5382F', dark: '#FF6B5E' }],
  ['pink', { light: '#D6377A', dark: '#FF7AAE' }],
  ['purple', { light: '#9643C9', dark: '#CB85F5' }],
  ['indigo', { light: '#5451CE', dark: '#8F8DFF' }],
  ['brown', { light: '#977A55', dark: '#C2A27A' }],
  ['gray', { light: '#85858B', dark: '#98989F' }],
]);

/** Returns the glyph colour for a collection colour name. An unknown `name` gives blue. */
export function getTint(name: string, isDark: boolean): string {
  return (TINTS.get(name) ?? DEFAULT_TINT)[isDark ? 'dark' : 'light'];
}

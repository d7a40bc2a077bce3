export type ColorScheme = 'light' | 'dark';

export interface ThemeColors {
  background: string;
  surface: string;
  surfaceMuted: string;
  border: string;
  text: string;
  textMuted: string;
  primary: string;
  /** Background of a selected tab or option. */
  primaryTint: string;
  onPrimary: string;
  statusOpen: string;
  statusClosed: string;
  statusUnknown: string;
}

export interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
  /** A `boxShadow` value for controls that float over content. Cards use borders. */
  floatingShadow: string;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: {
      background: '#F6EFE4',
      surface: '#FDF9F2',
      surfaceMuted: '#EDE3D3',
      border: '#E0D3BF',
      text: '#2F2822',
      textMuted: '#66594B',
      primary: '#94501F',
      primaryTint: '#F0E4D8',
      onPrimary: '#FDF9F2',
      statusOpen: '#2E6343',
      statusClosed: '#A1352D',
      statusUnknown: '#755A0E',
    },
    floatingShadow: '0 4px 16px rgba(47, 40, 34, 0.14)',
  },
  dark: {
    scheme: 'dark',
    colors: {
      background: '#141210',
      surface: '#1F1C19',
      surfaceMuted: '#2B2723',
      border: '#38322C',
      text: '#E9DFD0',
      textMuted: '#ADA496',
      primary: '#DDA269',
      primaryTint: '#372C22',
      onPrimary: '#1B140D',
      statusOpen: '#86C49A',
      statusClosed: '#EE9187',
      statusUnknown: '#D9BB62',
    },
    floatingShadow: '0 4px 16px rgba(0, 0, 0, 0.5)',
  },
};

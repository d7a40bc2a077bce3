export * from './palettes';
export * from './themeContext';
export * from './tokens';
export * from './typography';

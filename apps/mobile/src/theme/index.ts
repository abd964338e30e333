export * from './colors';
export * from './icons';
export * from './metrics';
export * from './ThemeContext';
export * from './typography';

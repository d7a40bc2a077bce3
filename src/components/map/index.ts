export * from './MapCanvas';
export type * from './types';

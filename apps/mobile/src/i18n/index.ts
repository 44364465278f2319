export type { Language } from '../domain/types';
export * from './formatters';
export * from './hooks';
export * from './instance';
export * from './localizedText';

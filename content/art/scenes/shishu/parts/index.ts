export * from './belongings';
export * from './characters';
export * from './poses';
export * from './symbols';
export * from './settings';
export * from './WetPuppy';

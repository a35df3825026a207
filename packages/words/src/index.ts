export * from './formats';
export * from './languages';
export * from './reader';

export * from './formats';
export * from './languages';
export * from './manoeuvres';
export * from './measures';
export * from './reader';
export * from './time-zones';

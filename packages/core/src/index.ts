export * from './geometry';
export * from './fix';
export * from './levels';
export * from './polyline';
export * from './route';
export * from './time';
export * from './units';

export * from './api';
export * from './driver';
export * from './errors';
export * from './ports';
export * from './session';
export * from './stored-value';
export * from './server-address';
export * from './upload';

export * from './account';
export * from './api';
export * from './clubs';
export * from './common';
export * from './events';
export * from './geo';
export * from './postal';

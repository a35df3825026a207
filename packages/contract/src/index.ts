export * from './account';
export * from './api';
export * from './common';
export * from './geo';
export * from './postal';

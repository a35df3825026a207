export * from './paging';
export * from './queries';
export * from './session';
export * from './urls';
export * from './documents';
export * from './toggles';

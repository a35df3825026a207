export { editItem, itemsOf, startingFromList } from './cached-items';
export { forget, forgetOthers } from './forgetting';
export { useFresh, useFreshPages } from './in-view';
export * from './paging';
export * from './queries';
export * from './session';
export * from './urls';
export * from './documents';
export * from './toggles';

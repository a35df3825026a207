// Browsers have no keychain; the origin's own storage is the most private place there is.
export { storage as secureStorage } from './storage';

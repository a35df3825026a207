export * from './simulated-phone';
export * from './adjustable-clock';
export * from './simulated-car';
export * from './recordings';
export * from './test-island';
export * from './gps-noise';
export * from './drive-route';

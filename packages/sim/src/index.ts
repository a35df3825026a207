export * from './simulated-phone';
export * from './adjustable-clock';
export * from './simulated-car';

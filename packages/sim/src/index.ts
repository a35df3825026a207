export * from './simulated-phone';

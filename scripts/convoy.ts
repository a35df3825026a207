await import('../apps/server/src/cli/main');
export {};

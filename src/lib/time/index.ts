export * from './format';
export * from './server-clock';

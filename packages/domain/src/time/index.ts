export * from './format';
export * from './zonedTime';

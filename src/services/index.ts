export * from './services';
export * from './ServicesContext';

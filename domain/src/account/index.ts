export * from './products.ts';
export * from './signIn.ts';

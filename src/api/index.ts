export * from './ApiError';
export * from './client';
export * from './useAccountRefresh';
export * from './useCachedContent';

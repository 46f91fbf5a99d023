export * from './ContentPlaceholder';
export * from './EmptyContent';
export * from './LoadFailure';
export * from './MissingRecordScreen';
export * from './StaleNotice';
export * from './useLastUpdatedText';
export * from './useRefreshControl';

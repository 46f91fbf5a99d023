export * from './components/CorruptRecordsNotice';
export * from './components/SignOutSheet';
export * from './components/SyncStatusButton';
export * from './components/SyncTasks';
export * from './hooks/useScreenshotSource';

export * from './formatDuration';
export * from './FormatContext';

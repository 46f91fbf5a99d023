export * from './components/AccountSection';
export * from './components/SignInPrompt';
export * from './hooks/useExpiredSessionNotice';
export * from './hooks/useTokenRevocation';

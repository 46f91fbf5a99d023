export * from './components/SubscriptionSection';
export * from './hooks/usePurchaseUpdates';

export { WidgetsRow } from './components/WidgetsRow';
export { useWidgetUpdates } from './hooks/useWidgetUpdates';

export { useCsvExport } from './hooks/useCsvExport';

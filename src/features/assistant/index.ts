export { clearHistory } from './utils/conversation';

export { clearAssistantHistory } from './utils/conversation';

import { useApi } from '../../../api';
import { useLanguage } from '../../../i18n';

/** Returns a function that has a sign-in code emailed in the app's language. */
export function useSendCode(): (email: string) => Promise<unknown> {
  const api = useApi();
  const language = useLanguage();
  return email => api.POST('/auth/request', { body: { email, language } });
}

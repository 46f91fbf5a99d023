import { useApi } from '../../../api';
import { useLanguage } from '../../../i18n';
import { useServices } from '../../../services';
import { getCodeRequestStore } from '../utils/codeRequest';

/** Returns a function that has a sign-in code emailed in the app's language, and records that. */
export function useSendCode(): (email: string) => Promise<void> {
  const services = useServices();
  const api = useApi();
  const language = useLanguage();
  return async email => {
    await api.POST('/auth/request', { body: { email, language } });
    getCodeRequestStore(services).setState({ email, sentAtMs: services.clock.getNowMs() });
  };
}

import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ui';
import { useServices } from '../services';

export function isWebLink(url: string): boolean {
  return /^https?:\/\/\S+$/i.test(url);
}

/** Returns a function that opens an http(s) link in the browser and refuses other schemes. */
export function useOpenLink(): (url: string) => Promise<void> {
  const { browser } = useServices();
  const { t } = useTranslation();
  const showFailure = () => showToast({ message: t('linkFailed'), tone: 'danger' });
  return async url => (isWebLink(url) ? browser.openUrl(url).catch(showFailure) : showFailure());
}

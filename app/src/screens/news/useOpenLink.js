import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';

/** Returns `openLink(url)`. If the device cannot open it, a toast gives the address. */
export function useOpenLink() {
  const { t } = useTranslation();
  const { links } = useServices();
  const showToast = useToast();
  return (url) => links.openUrl(url).catch(() => showToast(t('news.linkUnavailable', { url })));
}

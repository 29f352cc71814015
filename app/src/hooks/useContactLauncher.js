import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import { useFormatters } from './useFormatters';

const URL_SCHEMES = { call: 'tel', sms: 'sms', email: 'mailto' };

/**
 * Returns `launchContact(type, address)`, which opens the device's app for a "call", "sms" or
 * "email" and resolves to whether it could. If not, as on many tablets, a toast gives the address.
 */
export function useContactLauncher() {
  const { t } = useTranslation();
  const { links } = useServices();
  const { formatPhone } = useFormatters();
  const showToast = useToast();

  return async (type, address) => {
    try {
      await links.openUrl(`${URL_SCHEMES[type]}:${address}`);
      return true;
    } catch {
      const displayedAddress = type === 'email' ? address : formatPhone(address);
      showToast(t(`contactUnavailable.${type}`, { address: displayedAddress }));
      return false;
    }
  };
}

import { useTranslation } from 'react-i18next';
import { getCustomerName } from '../utils/getCustomerName';
import { useProspect } from './useProspect';

/** Returns "for Priya Raman", or undefined when there is no prospect. */
export function useProspectSubtitle(prospectId) {
  const { t } = useTranslation();
  const { data: prospect } = useProspect(prospectId);
  return prospect && t('configurator.forProspect', { name: getCustomerName(prospect.name) });
}

import { i18n } from '../../locales/i18n';
import { getUserName } from '../../utils/getUserName';

/** The name of a report's row, marked when that person has left. */
export const getRowName = ({ name, active }) =>
  name && active === false ? i18n.t('reports.leaverName', { name }) : getUserName(name);

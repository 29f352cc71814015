import { i18n } from '../../locales/i18n';

/** Says what a matching record shares, such as "Same phone and e-mail". */
export function describeMatch({ has_same_phone: hasSamePhone, has_same_email: hasSameEmail }) {
  if (hasSamePhone && hasSameEmail) return i18n.t('duplicates.matches.both');
  return i18n.t(hasSamePhone ? 'duplicates.matches.phone' : 'duplicates.matches.email');
}

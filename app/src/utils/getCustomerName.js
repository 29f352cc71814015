import { i18n } from '../locales/i18n';

/** Erasure leaves a customer's name blank. */
export const getCustomerName = (name) => name || i18n.t('common.deletedCustomer');

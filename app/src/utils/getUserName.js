import { i18n } from '../locales/i18n';

/** A user's name is blank after erasure, and null when they have moved out of the reader's scope. */
export const getUserName = (name) => name || i18n.t('common.formerColleague');

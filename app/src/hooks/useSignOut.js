import uniq from 'lodash/uniq';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../contexts/AuthContext';
import { useConfirm } from '../contexts/ConfirmContext';
import { getEntryCustomerName } from '../services/sync/outboxEntries';
import { useWaitingEntries } from './useOutbox';

/** Returns `{ requestSignOut, isSigningOut }`. `requestSignOut` confirms first. */
export function useSignOut() {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  const askConfirmation = useConfirm();
  const waitingEntries = useWaitingEntries();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function requestSignOut() {
    const unsentMessage = t('auth.signOutUnsent', {
      count: waitingEntries.length,
      names: uniq(waitingEntries.map(getEntryCustomerName)).join(', '),
    });
    const isConfirmed = await askConfirmation({
      title: t('auth.signOutTitle'),
      message: waitingEntries.length > 0 ? unsentMessage : t('auth.signOutMessage'),
      confirmLabel: t('auth.signOut'),
    });
    if (!isConfirmed) return;
    setIsSigningOut(true);
    await signOut();
  }

  return { requestSignOut, isSigningOut };
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../contexts/AuthContext';
import { useConfirm } from '../contexts/ConfirmContext';

/** Returns `{ requestSignOut, isSigningOut }`. `requestSignOut` confirms first. */
export function useSignOut() {
  const { t } = useTranslation();
  const { session, signOut } = useAuth();
  const askConfirmation = useConfirm();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function requestSignOut() {
    const isConfirmed = await askConfirmation({
      title: t('auth.signOutTitle'),
      message: t('auth.signOutMessage'),
      confirmLabel: t('auth.signOut'),
    });
    if (!isConfirmed) return;
    setIsSigningOut(true);
    await signOut(session);
  }

  return { requestSignOut, isSigningOut };
}

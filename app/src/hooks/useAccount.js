import { useMutation } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useApi, useAuth } from '../contexts/AuthContext';
import {
  changePassword,
  fetchAppVersion,
  requestPasswordReset,
  updateProfile,
} from '../services/api/accountApi';
import { useIsOnline } from './useIsOnline';

export function useUpdateProfile() {
  const api = useApi();
  return useMutation({ mutationFn: (changes) => updateProfile(api, changes) });
}

export function useChangePassword() {
  const api = useApi();
  return useMutation({ mutationFn: (passwords) => changePassword(api, passwords) });
}

/** Returns `requestPasswordReset(email)`, which needs no session. */
export function usePasswordResetRequest() {
  const { publicApi } = useAuth();
  return (email) => requestPasswordReset(publicApi, email);
}

/** Returns this platform's download URL for the app once the server has stated one. */
export function useAppDownloadUrl() {
  const { publicApi } = useAuth();
  const isOnline = useIsOnline();
  const [downloadUrl, setDownloadUrl] = useState(null);

  useEffect(() => {
    if (!isOnline) return;
    // On failure the caller goes without a URL, as it does when the server has none.
    fetchAppVersion(publicApi).then(
      (version) => setDownloadUrl(version.download_urls[Platform.OS]),
      noop,
    );
  }, [isOnline, publicApi]);

  return downloadUrl;
}

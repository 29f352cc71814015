import { useQuery } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';
import { useEffect } from 'react';
import { useApi, useAuth } from '../contexts/AuthContext';
import { fetchProfile } from '../services/api/authApi';

/** Keeps the stored profile current, so that a new role or brand shows without signing in again. */
export function useProfileRefresh() {
  const api = useApi();
  const { user, updateUser } = useAuth();
  const { data: profile } = useQuery({ queryKey: ['profile'], queryFn: () => fetchProfile(api) });

  useEffect(() => {
    if (profile && !isEqual(profile, user)) updateUser(profile);
  }, [profile, user, updateUser]);
}

import { hasPermission } from '@showlane/domain/accounts/permissions';
import { createContext, useContext } from 'react';

/** Provided by AuthProvider. */
export const AuthContext = createContext(null);

export const useAuth = () => useContext(AuthContext);

/** The profile from GET /me. */
export const useCurrentUser = () => useAuth().user;

/** The result of openSession. */
export const useSession = () => useAuth().session;

export const useApi = () => useSession().api;

export const usePermission = (permission) => hasPermission(useCurrentUser(), permission);

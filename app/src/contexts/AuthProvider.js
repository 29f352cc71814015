import { useEffect, useMemo, useState } from 'react';
import { createAuthService } from '../services/createAuthService';
import { AuthContext } from './AuthContext';
import { useServices } from './ServicesContext';

const INITIAL_STATE = {
  isRestoring: true,
  isUpdateRequired: false,
  hasSessionEnded: false,
  user: null,
  session: null,
};

export const AuthProvider = ({ config, children }) => {
  const services = useServices();
  const [state, setState] = useState(INITIAL_STATE);
  const [authService] = useState(() =>
    createAuthService({
      config,
      services,
      onChange: (changes) => setState((previousState) => ({ ...previousState, ...changes })),
    }),
  );

  useEffect(() => {
    authService.restoreSession();
    // Android may destroy and recreate the activity, and so this tree, in one JavaScript runtime.
    return authService.suspendSession;
  }, [authService]);

  const auth = useMemo(() => ({ config, ...state, ...authService }), [config, state, authService]);
  return <AuthContext value={auth}>{children}</AuthContext>;
};

import { createContext, useContext } from 'react';

/** The device services that the entry point passed to App. See services/device. */
export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);

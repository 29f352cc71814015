import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { parseRecordLink } from './deepLinks';

/** Holds the route of the last showlane:// link until it is opened, which may be after sign-in. */
export function useLinkedRoute() {
  const { links } = useServices();
  const [linkedRoute, setLinkedRoute] = useState(null);

  useEffect(() => {
    const handleUrl = (url) => setLinkedRoute(parseRecordLink(url));
    links.getInitialUrl().then(handleUrl);
    return links.subscribeToUrls(handleUrl);
  }, [links]);

  return { linkedRoute, clearLinkedRoute: useCallback(() => setLinkedRoute(null), []) };
}

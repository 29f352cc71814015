import { useWindowDimensions } from 'react-native';
import { CardListSkeleton } from '../feedback/CardListSkeleton';
import { QueryFallback } from '../feedback/QueryFallback';
import { SkeletonBlock } from '../feedback/SkeletonBlock';
import { ScrollScreen } from '../layout/ScrollScreen';

const HERO_HEIGHT_PER_WINDOW_HEIGHT = 0.2;

/** Shows `query`'s loading, error and offline states in place of a screen that has a VehicleHero. */
export const VehicleFallbackScreen = ({ query, ...screenProps }) => {
  const heroHeight = useWindowDimensions().height * HERO_HEIGHT_PER_WINDOW_HEIGHT;

  return (
    <ScrollScreen
      hero={query.isLoading && <SkeletonBlock height={heroHeight} radius="card" />}
      offlineBehaviour="blocked"
      {...screenProps}
    >
      <QueryFallback query={query} skeleton={<CardListSkeleton cardCount={3} />} />
    </ScrollScreen>
  );
};

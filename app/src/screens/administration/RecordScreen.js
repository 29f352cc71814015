import { useContext } from 'react';
import { AppText } from '../../components/common/AppText';
import { DashboardSkeleton } from '../../components/feedback/DashboardSkeleton';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Column } from '../../components/layout/Column';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { PaneContext } from '../../contexts/PaneContext';
import { useLayout } from '../../hooks/useLayout';

/**
 * The detail screen of a user, organisation or import. Beside its list or in a short window, the
 * record's name is the header's title. Otherwise it leads the hero, under the back button.
 */
export const RecordScreen = ({ query, name, summary, hero, children, ...screenProps }) => {
  const { isBesideList } = useContext(PaneContext);
  const isNameInHeader = useLayout().isShort || isBesideList;

  const namedHero = (
    <>
      <Column gap="xs">
        <AppText role="heading" variant="title">
          {name}
        </AppText>
        <AppText colour="secondary">{summary}</AppText>
      </Column>
      {hero}
    </>
  );

  return (
    <ScrollScreen
      title={isNameInHeader && name}
      subtitle={isNameInHeader && summary}
      hero={name && (isNameInHeader ? hero : namedHero)}
      onRefresh={query.refetch}
      offlineBehaviour="blocked"
      {...screenProps}
    >
      <QueryContent query={query} skeleton={<DashboardSkeleton />}>
        {children}
      </QueryContent>
    </ScrollScreen>
  );
};

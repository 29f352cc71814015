import times from 'lodash/times';
import { Skeleton } from '../../components/feedback/Skeleton';
import { SkeletonBlock } from '../../components/feedback/SkeletonBlock';
import { Column } from '../../components/layout/Column';

const PARAGRAPH_COUNT = 3;

export const ArticleSkeleton = () => (
  <Skeleton>
    <Column gap="xxxl">
      {times(PARAGRAPH_COUNT, (index) => (
        <Column key={index}>
          <SkeletonBlock width="50%" height={18} />
          <SkeletonBlock />
          <SkeletonBlock />
          <SkeletonBlock width="70%" />
        </Column>
      ))}
    </Column>
  </Skeleton>
);

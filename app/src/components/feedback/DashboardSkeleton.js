import times from 'lodash/times';
import { Card } from '../common/Card';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { TwoColumns } from '../layout/TwoColumns';
import { Skeleton } from './Skeleton';
import { SkeletonBlock } from './SkeletonBlock';

const SectionSkeleton = ({ rowCount }) => (
  <Column>
    <SkeletonBlock width="35%" height={20} />
    <Card>
      <Column gap="xxl">
        {times(rowCount, (index) => (
          <Row key={index}>
            <SkeletonBlock width={40} height={40} radius="card" />
            <Column gap="sm" flex={1}>
              <SkeletonBlock width="45%" height={16} />
              <SkeletonBlock width="70%" />
            </Column>
          </Row>
        ))}
      </Column>
    </Card>
  </Column>
);

/** Titled sections of rows, in two columns where the pane is wide. */
export const DashboardSkeleton = () => (
  <Skeleton>
    <TwoColumns
      start={
        <>
          <SectionSkeleton rowCount={1} />
          <SectionSkeleton rowCount={3} />
        </>
      }
      end={<SectionSkeleton rowCount={2} />}
    />
  </Skeleton>
);

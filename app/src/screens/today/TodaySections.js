import { TwoColumns } from '../../components/layout/TwoColumns';
import { FleetTodaySection } from '../fleet/FleetTodaySection';
import { TasksTodaySection } from '../management/TasksTodaySection';
import { TeamTodaySection } from '../management/TeamTodaySection';
import { NewsTodaySection } from '../news/NewsTodaySection';
import { StockTodaySection } from '../stock/StockTodaySection';
import { AppointmentsSection } from './AppointmentsSection';
import { NextDaySection } from './NextDaySection';
import { NoNextStepSection } from './NoNextStepSection';
import { OverdueSection } from './OverdueSection';
import { UncontactedLeads } from './UncontactedLeads';

export const SalespersonSections = ({ today, ...dayProps }) => (
  <TwoColumns
    start={
      <>
        <UncontactedLeads {...dayProps} />
        <StockTodaySection today={today} />
        <AppointmentsSection {...dayProps} />
        <OverdueSection {...dayProps} />
      </>
    }
    end={
      <>
        <FleetTodaySection today={today} />
        <TasksTodaySection today={today} />
        <NoNextStepSection {...dayProps} />
        <NextDaySection {...dayProps} />
        <NewsTodaySection today={today} />
      </>
    }
  />
);

/** The team comes first. A manager with no prospects of their own gets no empty sections for them. */
export const ManagerSections = ({ today, ...dayProps }) => {
  const isSelling = dayProps.day.openCount > 0 || dayProps.day.appointments.length > 0;
  return (
    <TwoColumns
      start={
        <>
          <TeamTodaySection today={today} />
          <UncontactedLeads {...dayProps} />
          {isSelling && <AppointmentsSection {...dayProps} />}
          <OverdueSection {...dayProps} />
        </>
      }
      end={
        <>
          <TasksTodaySection today={today} />
          <FleetTodaySection today={today} />
          <StockTodaySection today={today} />
          {isSelling && <NoNextStepSection {...dayProps} />}
          <NextDaySection {...dayProps} />
          <NewsTodaySection today={today} />
        </>
      }
    />
  );
};

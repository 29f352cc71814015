import { isOpenStatus } from '@showlane/domain/prospects/prospectStatus';
import { useState } from 'react';
import { usePermission } from '../../contexts/AuthContext';
import { ClosedProspectActions } from './ClosedProspectActions';
import { MarkLostSheet } from './MarkLostSheet';
import { OpenProspectActions } from './OpenProspectActions';

/** The tiles in a prospect's hero. */
export const ProspectActions = ({ prospect }) => {
  const canWrite = usePermission('writeProspects');
  // The sheet is held here because it has to outlive the open status that saving it ends.
  const [isMarkingLost, setIsMarkingLost] = useState(false);
  if (!canWrite || prospect.erased_at || prospect.duplicate_of_id) return null;

  return (
    <>
      {isOpenStatus(prospect.status) ? (
        <OpenProspectActions prospect={prospect} onMarkLost={() => setIsMarkingLost(true)} />
      ) : (
        <ClosedProspectActions prospect={prospect} />
      )}
      {isMarkingLost && (
        <MarkLostSheet prospect={prospect} onClose={() => setIsMarkingLost(false)} />
      )}
    </>
  );
};

import { DEFAULT_DURATION_MINUTES } from '@showlane/domain/activities/quickTimes';
import { useActivityWrites } from './useActivities';
import { useRecordId } from './useRecordId';

/** Returns the function that saves CompleteActivitySheet's values. */
export function useActivityOutcome({ prospect, activity, type }) {
  const { createActivity, editActivity } = useActivityWrites();
  const loggedActivityId = useRecordId();
  const nextActivityId = useRecordId();

  const addActivity = (values, toastKey) =>
    createActivity(
      prospect,
      { duration_minutes: DEFAULT_DURATION_MINUTES[values.type], ...values },
      toastKey,
    );

  const saveCurrentActivity = (values, toastKey) =>
    activity
      ? editActivity(activity, values, toastKey)
      : addActivity({ id: loggedActivityId, type, due_at: values.done_at, ...values }, toastKey);

  return async ({ is_answered: isAnswered, note, next_type: nextType, ...schedule }) => {
    // An unanswered call stays open, so it does not count as contact.
    if (!isAnswered) {
      const noAnswerCount = (activity?.no_answer_count ?? 0) + 1;
      await saveCurrentActivity(
        { ...schedule, note, no_answer_count: noAnswerCount },
        'activities.callRescheduled',
      );
      return;
    }

    await saveCurrentActivity({ note, done_at: new Date().toISOString() }, 'activities.markedDone');
    if (nextType) {
      await addActivity(
        { ...schedule, id: nextActivityId, type: nextType },
        'activities.nextStepPlanned',
      );
    }
  };
}

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OptionRow } from '../../../components/common/OptionRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { Notice } from '../../../components/feedback/Notice';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { describeFieldError } from '../../../utils/describeError';
import { UserAvatar } from './UserAvatar';

/** Picks the colleague who takes over the prospects of `user`. Its error shows above the list. */
export const SuccessorField = ({ control, user, label }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'successor_id' });
  const { ref, value, onChange } = field;

  return (
    <FieldFrame label={label} focusRef={ref}>
      <ErrorNotice message={fieldState.error && describeFieldError(fieldState.error.message)} />
      {user.possible_successors.length === 0 ? (
        <Notice message={t('users.noSuccessors', { dealer: user.org_name })} />
      ) : (
        <RowGroup>
          {user.possible_successors.map((colleague) => (
            <OptionRow
              key={colleague.id}
              title={colleague.name}
              subtitle={t(`roles.${colleague.role}`)}
              leading={<UserAvatar user={colleague} />}
              isSelected={colleague.id === value}
              onPress={() => onChange(colleague.id)}
            />
          ))}
        </RowGroup>
      )}
    </FieldFrame>
  );
};

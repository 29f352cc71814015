import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OptionRow } from '../../../components/common/OptionRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Notice } from '../../../components/feedback/Notice';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { UserAvatar } from './UserAvatar';

/** Picks the colleague who takes over the prospects of `user`. */
export const SuccessorField = ({ control, user, label }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'successor_id' });
  const { ref, value, onChange } = field;

  return (
    <FieldFrame label={label} error={fieldState.error} focusRef={ref}>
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

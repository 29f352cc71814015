import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/common/Avatar';
import { OptionRow } from '../../components/common/OptionRow';
import { RowGroup } from '../../components/common/RowGroup';

/** A radio list of `members`, each `{ id, name, role }`. */
export const TeamMemberChoices = ({ members, selectedId, onSelect }) => {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {members.map((member) => (
        <OptionRow
          key={member.id}
          title={member.name}
          subtitle={t(`roles.${member.role}`)}
          leading={<Avatar name={member.name} tone="info" />}
          isSelected={member.id === selectedId}
          onPress={() => onSelect(member.id)}
        />
      ))}
    </RowGroup>
  );
};

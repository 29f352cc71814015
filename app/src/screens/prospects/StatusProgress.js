import { OPEN_STATUSES } from '@showlane/domain/prospects/prospectStatus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { RADIUS } from '../../constants/theme';
import { useColours } from '../../contexts/ThemeContext';

export const StatusProgress = ({ prospect }) => {
  const { t } = useTranslation();
  const colours = useColours();
  const { status } = prospect;
  const isLost = status === 'lost';
  const stages = [...OPEN_STATUSES, isLost ? 'lost' : 'won'];
  const reachedIndex = stages.indexOf(isLost ? prospect.last_open_status : status);
  const reachedColour = isLost ? colours.secondary : colours.accent;

  return (
    <Row
      accessible
      role="img"
      aria-label={`${t('fields.status')}: ${t(`prospectStatuses.${status}`)}`}
      gap="xs"
    >
      {stages.map((stage, index) => {
        const isCurrent = stage === status;
        const backgroundColor =
          isCurrent || index <= reachedIndex ? reachedColour : colours.divider;
        return (
          <Column key={stage} gap="xs" style={styles.stage}>
            <View style={[styles.bar, { backgroundColor }]} />
            <AppText
              variant={isCurrent ? 'captionStrong' : 'caption'}
              colour={isCurrent ? 'text' : 'secondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t(`prospectStatuses.${stage}`)}
            </AppText>
          </Column>
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  stage: { flexGrow: 1, flexShrink: 1, minWidth: 44 },
  bar: { height: 4, borderRadius: RADIUS.full },
});

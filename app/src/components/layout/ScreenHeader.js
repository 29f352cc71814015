import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../constants/layout';
import { PaneContext } from '../../contexts/PaneContext';
import { AppText } from '../common/AppText';
import { RoundButton } from '../common/RoundButton';
import { Row } from './Row';

const DISMISS_ICONS = { back: ArrowLeft, close: X };

/**
 * `dismiss` is "back", "close" or "none". With no dismiss button the title is large and on the
 * left. A detail beside its list needs no back button.
 */
export const ScreenHeader = ({ title, overline, subtitle, dismiss = 'back', actions }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isBesideList } = useContext(PaneContext);
  const isLarge = dismiss === 'none' || (dismiss === 'back' && isBesideList);
  const textProps = { align: isLarge ? 'left' : 'center', numberOfLines: 1 };

  return (
    <Row gap="sm" style={styles.header}>
      {!isLarge && (
        <RoundButton
          icon={DISMISS_ICONS[dismiss]}
          label={t(`common.${dismiss}`)}
          onPress={navigation.goBack}
        />
      )}
      <View style={styles.titles}>
        {Boolean(overline) && (
          <AppText colour="secondary" {...textProps}>
            {overline}
          </AppText>
        )}
        {Boolean(title) && (
          <AppText role="heading" variant={isLarge ? 'title' : 'row'} {...textProps}>
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText variant="caption" colour="secondary" {...textProps}>
            {subtitle}
          </AppText>
        )}
      </View>
      <Row gap="sm" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET_SIZE },
  titles: { flex: 1 },
  actions: { minWidth: TOUCH_TARGET_SIZE },
});

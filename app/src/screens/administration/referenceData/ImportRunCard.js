import upperFirst from 'lodash/upperFirst';
import Moon from 'lucide-react-native/icons/moon';
import Terminal from 'lucide-react-native/icons/terminal';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { IconLabel } from '../../../components/common/IconLabel';
import { IconTile } from '../../../components/common/IconTile';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { useFormatters } from '../../../hooks/useFormatters';
import { IMPORT_STATE_APPEARANCE } from '../appearance';
import { describeImportOutcome, describeImportSource } from './describeImport';

const SOURCE_ICONS = { nightly: Moon, manual: User, command: Terminal };

export const ImportRunCard = ({ run, onPress }) => {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const { icon, tone } = IMPORT_STATE_APPEARANCE[run.state];

  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        <IconTile icon={icon} tone={tone} />
        <Column gap="xs" flex={1}>
          <Row gap="sm" align="flex-start">
            <AppText variant="row" style={styles.title}>
              {upperFirst(formatDayAndTime(run.created_at))}
            </AppText>
            <Badge label={t(`imports.states.${run.state}`)} tone={tone} />
          </Row>
          <AppText colour={run.state === 'failed' ? 'danger' : 'secondary'}>
            {describeImportOutcome(run)}
          </AppText>
          <IconLabel icon={SOURCE_ICONS[run.source]} label={describeImportSource(run)} />
        </Column>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({ title: { flex: 1 } });

import { insertName, SAMPLE_NAME } from '@showlane/domain/campaigns/personalisation';
import { buildSampleSmsText } from '@showlane/domain/campaigns/smsText';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandLogo } from '../../components/branding/BrandLogo';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { RADIUS, SPACING } from '../../constants/theme';
import { useCurrentUser } from '../../contexts/AuthContext';
import { useColours } from '../../contexts/ThemeContext';

const SmsPreview = ({ campaign }) => {
  const { t } = useTranslation();
  const { control } = useColours();
  const body = campaign.body.trim() || t('campaigns.emptyBody');
  return (
    <Card>
      <View style={[styles.bubble, { backgroundColor: control }]}>
        <AppText>{buildSampleSmsText(body, campaign.sample_opt_out_url)}</AppText>
      </View>
    </Card>
  );
};

const EmailPreview = ({ campaign }) => {
  const { t } = useTranslation();
  const { accent } = useColours();
  const { branding } = useCurrentUser();
  const { subject, body, postal_sender: postalSender } = campaign;
  return (
    <Card isPadded={false}>
      <View style={[styles.brandBand, { backgroundColor: accent }]} />
      <Column style={styles.email}>
        <Row>
          {branding.logo_id && <BrandLogo branding={branding} />}
          <AppText variant="label" style={styles.brandName}>
            {branding.name}
          </AppText>
        </Row>
        <AppText variant="section" colour={subject ? 'text' : 'secondary'}>
          {insertName(subject, SAMPLE_NAME) || t('campaigns.emptySubject')}
        </AppText>
        <AppText colour={body ? 'text' : 'secondary'}>
          {insertName(body, SAMPLE_NAME) || t('campaigns.emptyBody')}
        </AppText>
        <Divider />
        <AppText variant="caption" colour="secondary" align="center">
          {postalSender && `${postalSender.name}\n${postalSender.postal_address}\n`}
          {t('campaigns.unsubscribe')}
        </AppText>
      </Column>
    </Card>
  );
};

/** An e-mail or SMS as a recipient with the sample name would receive it. */
export const MessagePreview = ({ campaign }) => {
  const { t } = useTranslation();
  const ChannelPreview = campaign.channel === 'sms' ? SmsPreview : EmailPreview;
  return (
    <Column gap="sm">
      <ChannelPreview campaign={campaign} />
      <AppText variant="caption" colour="secondary">
        {t('campaigns.sampleNameHint')}
      </AppText>
    </Column>
  );
};

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.sheet,
    borderBottomLeftRadius: SPACING.xs,
  },
  brandBand: {
    height: SPACING.md,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  brandName: { flex: 1 },
  email: { padding: SPACING.lg },
});

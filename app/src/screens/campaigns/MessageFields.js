import {
  MAX_CAMPAIGN_BODY_LENGTH,
  MAX_SUBJECT_LENGTH,
} from '@showlane/domain/campaigns/campaignSchemas';
import { NAME_PLACEHOLDER } from '@showlane/domain/campaigns/personalisation';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { LinkButton } from '../../components/common/LinkButton';
import { TextField } from '../../components/forms/TextField';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useSelectionEditor } from '../../hooks/useSelectionEditor';
import { ChannelErrorNotice } from './ChannelErrorNotice';
import { MessagePreview } from './MessagePreview';
import { SmsLengthMeter } from './SmsLengthMeter';

const BODY_MIN_HEIGHT = 132;
// A longer text scrolls in its field, so that the SMS length stays above the keyboard.
const BODY_MAX_HEIGHT = 180;

export const MessageFields = ({ form, channel, options }) => {
  const { t } = useTranslation();
  const { control } = form;
  const [subject, body] = useWatch({ control, name: ['subject', 'body'] });
  const { handleSelectionChange, replaceSelection } = useSelectionEditor(form, 'body');

  return (
    <>
      <ChannelErrorNotice channel={channel} options={options} />
      {channel === 'email' && (
        <TextField
          control={control}
          name="subject"
          label={t('campaigns.fields.subject')}
          maxLength={MAX_SUBJECT_LENGTH}
        />
      )}
      <View>
        <TextField
          control={control}
          name="body"
          label={t('campaigns.fields.body')}
          placeholder={t('campaigns.fields.bodyPlaceholder')}
          maxLength={MAX_CAMPAIGN_BODY_LENGTH}
          multiline
          inputStyle={styles.body}
          onSelectionChange={handleSelectionChange}
        />
        <Row>
          <AppText variant="caption" colour="secondary" style={styles.hint}>
            {t('campaigns.fields.nameHint')}
          </AppText>
          <LinkButton
            label={t('campaigns.fields.insertName')}
            onPress={() => replaceSelection(() => NAME_PLACEHOLDER)}
          />
        </Row>
        {channel === 'sms' && (
          <SmsLengthMeter
            body={body}
            optOutUrl={options.sample_opt_out_url}
            onBodyChange={(text) =>
              form.setValue('body', text, { shouldDirty: true, shouldValidate: true })
            }
          />
        )}
      </View>
      <Section title={t('campaigns.preview')}>
        <MessagePreview campaign={{ ...options, channel, subject, body }} />
      </Section>
    </>
  );
};

const styles = StyleSheet.create({
  body: { minHeight: BODY_MIN_HEIGHT, maxHeight: BODY_MAX_HEIGHT },
  hint: { flex: 1 },
});

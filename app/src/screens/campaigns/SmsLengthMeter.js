import {
  buildSampleSmsText,
  MAX_SMS_CHARACTER_COUNT,
  MAX_SMS_SEGMENT_COUNT,
  measureSms,
  simplifyPunctuation,
} from '@showlane/domain/campaigns/smsText';
import times from 'lodash/times';
import upperFirst from 'lodash/upperFirst';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Notice } from '../../components/feedback/Notice';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { ProportionBar } from './ProportionBar';

const MAX_NAMED_CHARACTER_COUNT = 3;

// These look like their plain equivalents, or like nothing at all.
const NAME_KEY_BY_CHARACTER = {
  '’': 'curlyApostrophe',
  '‘': 'curlyQuote',
  '“': 'curlyQuote',
  '”': 'curlyQuote',
  '–': 'longDash',
  '—': 'longDash',
  '…': 'ellipsis',
  '\u00A0': 'nonBreakingSpace',
};

/** The live length of an SMS with its name and opt-out link. Replace calls `onBodyChange`. */
export const SmsLengthMeter = ({ body, optOutUrl, onBodyChange }) => {
  const { t } = useTranslation();
  // Measuring takes milliseconds, so it yields to typing.
  const measuredBody = useDeferredValue(body);
  const { characterCount, segmentCount, nonGsmCharacters, isWithinLimit } = useMemo(
    () => measureSms(buildSampleSmsText(measuredBody.trim(), optOutUrl)),
    [measuredBody, optOutUrl],
  );

  const characterNames = nonGsmCharacters
    .slice(0, MAX_NAMED_CHARACTER_COUNT)
    .map((character) =>
      t(`campaigns.sms.characters.${NAME_KEY_BY_CHARACTER[character] ?? 'other'}`, { character }),
    );
  const replaceAction = nonGsmCharacters.some(
    (character) => simplifyPunctuation(character) !== character,
  ) && {
    label: t('campaigns.sms.replace'),
    onPress: () => onBodyChange(simplifyPunctuation(body)),
  };

  return (
    <Column gap="sm">
      <Row gap="xs">
        {times(MAX_SMS_SEGMENT_COUNT, (index) => (
          <Column key={index} flex={1}>
            <ProportionBar
              totalCount={1}
              parts={[
                {
                  count: Number(index < segmentCount),
                  colour: isWithinLimit ? 'accent' : 'danger',
                },
              ]}
            />
          </Column>
        ))}
      </Row>
      <Row gap="xs" justify="space-between" style={styles.counts}>
        <AppText
          variant="captionStrong"
          colour={segmentCount > MAX_SMS_SEGMENT_COUNT ? 'danger' : 'text'}
        >
          {t('campaigns.sms.segments', { segmentCount, limit: MAX_SMS_SEGMENT_COUNT })}
        </AppText>
        <AppText
          variant="caption"
          colour={characterCount > MAX_SMS_CHARACTER_COUNT ? 'danger' : 'text'}
        >
          {t('campaigns.sms.length', { characterCount, limit: MAX_SMS_CHARACTER_COUNT })}
        </AppText>
      </Row>
      {characterNames.length > 0 && (
        <Notice
          message={t('campaigns.sms.unicodeWarning', {
            count: characterNames.length,
            characters: upperFirst(characterNames.join(', ')),
          })}
          action={replaceAction}
        />
      )}
    </Column>
  );
};

const styles = StyleSheet.create({ counts: { flexWrap: 'wrap' } });

import {
  CAMPAIGN_CHANNELS,
  LAST_CONTACT_FILTERS,
} from '@showlane/domain/campaigns/campaignSchemas';
import { PROSPECT_STATUSES } from '@showlane/domain/prospects/prospectStatus';
import { MAX_NAME_LENGTH } from '@showlane/domain/validation/fields';
import unionBy from 'lodash/unionBy';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { TextField } from '../../components/forms/TextField';
import { Column } from '../../components/layout/Column';
import { useCatalogue } from '../../hooks/useCatalogue';
import { translateOptions } from '../../utils/translateOptions';
import { CHANNEL_APPEARANCE } from './campaignAppearance';
import { ChannelErrorNotice } from './ChannelErrorNotice';

const toOption = ({ id, name }) => ({ value: id, label: name });

/** `draftModels` are those that a saved draft filters by, which may have left the catalogue. */
export const AudienceFields = ({ control, channel, options, draftModels = [] }) => {
  const { t } = useTranslation();
  const models = unionBy(useCatalogue().data?.models, draftModels, 'id');
  const channelOptions = translateOptions(CAMPAIGN_CHANNELS, 'channels');

  const renderFilter = (name, filterOptions) =>
    filterOptions.length > 0 && (
      <ChoiceField
        control={control}
        name={`segment.${name}`}
        label={t(`campaigns.filters.${name}`)}
        options={filterOptions}
        isMultiple
      />
    );

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('campaigns.fields.name')}
        placeholder={t('campaigns.fields.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
      />
      <ChoiceField
        control={control}
        name="channel"
        label={t('campaigns.fields.channel')}
        options={channelOptions.map((option) => ({
          ...option,
          icon: CHANNEL_APPEARANCE[option.value].icon,
        }))}
      />
      <ChannelErrorNotice channel={channel} options={options} />
      <Column gap="xs">
        <AppText role="heading" variant="section">
          {t('campaigns.narrowTitle')}
        </AppText>
        <AppText colour="secondary">{t('campaigns.narrowHint')}</AppText>
      </Column>
      {renderFilter('statuses', translateOptions(PROSPECT_STATUSES, 'prospectStatuses'))}
      {renderFilter('model_ids', models.map(toOption))}
      <ChoiceField
        control={control}
        name="segment.last_contact"
        label={t('campaigns.filters.last_contact')}
        options={[
          { value: null, label: t('campaigns.anyTime') },
          ...translateOptions(LAST_CONTACT_FILTERS, 'campaigns.lastContact'),
        ]}
      />
      {renderFilter('region_ids', options.regions.map(toOption))}
      {renderFilter('consent_channels', channelOptions)}
    </>
  );
};

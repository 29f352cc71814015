import { listConflictingOptions } from '@showlane/domain/catalogue/configuration';
import { listOptionsOfKind } from '@showlane/domain/catalogue/listModelSummaries';
import CarFront from 'lucide-react-native/icons/car-front';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { EmptyCard } from '../../../components/feedback/EmptyCard';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { SPACING } from '../../../constants/theme';
import { joinDetails } from '../../../utils/joinDetails';
import { useCatalogueText } from '../useCatalogueText';
import { ColourSwatch } from './ColourSwatch';
import { ConflictRow } from './ConflictRow';
import { ExtraRow } from './ExtraRow';
import { SwapSheet } from './SwapSheet';
import { TrimTile } from './TrimTile';

const OptionSection = ({ title, detail, children }) => (
  <Column gap="sm">
    <Row>
      <AppText role="heading" variant="row">
        {title}
      </AppText>
      <AppText colour="secondary" align="right" style={styles.detail}>
        {detail}
      </AppText>
    </Row>
    {children}
  </Column>
);

/** The trims, colours and extras of `model`. A conflicting option is disabled and offers a swap. */
export const OptionSections = ({ model, selectedOptions, priceOptions, onToggle }) => {
  const { t } = useTranslation();
  const { describeConflicts, describeOptionPrice } = useCatalogueText();
  const [swapOption, setSwapOption] = useState(null);

  // Every value is a primitive or has a stable identity, because the controls are memoised.
  const listControlProps = (kind) =>
    listOptionsOfKind(model, kind).map((option) => {
      const conflicts = listConflictingOptions(option, selectedOptions);
      return {
        option,
        isSelected: selectedOptions.includes(option),
        conflictText: conflicts.length > 0 ? describeConflicts(conflicts) : null,
        onToggle,
        onSwap: setSwapOption,
      };
    });

  const renderControls = (Control, propsList) =>
    propsList.map((props) => <Control key={props.option.id} {...props} />);

  const renderChoices = (Control, kind) => {
    const propsList = listControlProps(kind);
    return (
      <>
        <View role="radiogroup" aria-label={t(`configurator.${kind}`)} style={styles[kind]}>
          {renderControls(Control, propsList)}
        </View>
        {renderControls(
          ConflictRow,
          propsList.filter((props) => props.conflictText),
        )}
      </>
    );
  };

  const trim = selectedOptions.find((option) => option.kind === 'trim');
  const colour = selectedOptions.find((option) => option.kind === 'colour');
  const extraPropsList = listControlProps('extra');

  return (
    <>
      {trim && (
        <OptionSection title={t('configurator.trim')}>
          {renderChoices(TrimTile, 'trim')}
          {trim.description && (
            <AppText variant="caption" colour="secondary">
              {trim.description}
            </AppText>
          )}
        </OptionSection>
      )}
      {colour && (
        <OptionSection
          title={t('configurator.colour')}
          detail={joinDetails(colour.name, describeOptionPrice(colour))}
        >
          {renderChoices(ColourSwatch, 'colour')}
        </OptionSection>
      )}
      {extraPropsList.length > 0 && (
        <OptionSection title={t('configurator.extras')}>
          {renderControls(ExtraRow, extraPropsList)}
        </OptionSection>
      )}
      {model.options.length === 0 && (
        <EmptyCard icon={CarFront} message={t('configurator.noOptions')} />
      )}
      {swapOption && (
        <SwapSheet
          model={model}
          option={swapOption}
          selectedOptions={selectedOptions}
          priceOptions={priceOptions}
          onConfirm={onToggle}
          onClose={() => setSwapOption(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  detail: { flex: 1 },
  trim: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  colour: { flexDirection: 'row', flexWrap: 'wrap' },
});

import { listOptionsOfKind } from '@showlane/domain/catalogue/listModelSummaries';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { RowGroup } from '../../../components/common/RowGroup';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { SPACING } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLayout } from '../../../hooks/useLayout';
import { SPECIFICATIONS } from '../specifications';
import { useCatalogueText } from '../useCatalogueText';
import { ColourDots } from './ColourDots';
import { ComparisonBar } from './ComparisonBar';

const ComparisonRow = ({ label, models, renderCell }) => (
  <Column gap="xs" style={styles.row}>
    <AppText role="heading" variant="captionStrong" colour="secondary">
      {label}
    </AppText>
    <Row gap="sm" align="flex-start" style={styles.cells}>
      {models.map((model) => (
        <Column key={model.id} gap="xs" flex={1} style={styles.cell}>
          {renderCell(model) || <AppText colour="secondary">–</AppText>}
        </Column>
      ))}
    </Row>
  </Column>
);

/** Omits a row for which none of `models` has a value. */
export const ComparisonRows = ({ models }) => {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { describeOffer, describeSpecification } = useCatalogueText();
  const { isWide } = useLayout();

  const renderValue = (text, colour) =>
    text && (
      <AppText variant={isWide ? 'row' : 'label'} colour={colour}>
        {text}
      </AppText>
    );

  const renderSpecification = (model, { field, isNumeric }) =>
    Boolean(model[field]) && (
      <>
        {renderValue(describeSpecification(model, field))}
        {isNumeric && (
          <ComparisonBar
            fraction={model[field] / Math.max(...models.map((other) => other[field]))}
          />
        )}
      </>
    );

  const rows = [
    {
      label: t('comparison.from'),
      renderCell: (model) => renderValue(formatPrice(model.from_price), 'accentText'),
    },
    {
      label: t('comparison.offer'),
      renderCell: ({ campaign }) =>
        campaign && renderValue(describeOffer(campaign, 'dated'), 'success'),
    },
    {
      label: t('comparison.bodyStyle'),
      renderCell: (model) => model.body_style && renderValue(t(`bodyStyles.${model.body_style}`)),
    },
    ...SPECIFICATIONS.map((specification) => ({
      label: t(`configurator.specifications.${specification.field}`),
      renderCell: (model) => renderSpecification(model, specification),
    })),
    {
      label: t('comparison.trims'),
      renderCell: (model) =>
        renderValue(
          listOptionsOfKind(model, 'trim')
            .map((trim) => trim.name)
            .join(', '),
        ),
    },
    {
      label: t('comparison.colours'),
      renderCell: (model) =>
        model.colour_hex && <ColourDots colours={listOptionsOfKind(model, 'colour')} />,
    },
  ];

  return (
    <RowGroup>
      {rows
        .filter(({ renderCell }) => models.some(renderCell))
        .map((row) => (
          <ComparisonRow key={row.label} models={models} {...row} />
        ))}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  // The cells span the card's padding, so that each lies under its heading.
  cells: { marginHorizontal: -SPACING.lg },
  cell: { paddingLeft: SPACING.lg },
});

import { buildOptionKey, getFileName } from './referenceFiles.js';

const PARENT_LEVELS = { region: 'national', dealer: 'region' };

function* findModelErrors({ model_code: modelCode }, { modelCodes }) {
  if (modelCode && !modelCodes.has(modelCode)) {
    yield { column: 'model_code', code: 'unknown_model', value: modelCode };
  }
}

function* findOptionErrors(option, context) {
  yield* findModelErrors(option, context);
  for (const value of option.excludes ?? []) {
    if (value === option.code) yield { column: 'excludes', code: 'excludes_itself', value };
    if (!context.options.has(buildOptionKey(option.model_code, value))) {
      yield { column: 'excludes', code: 'unknown_option', value };
    }
  }
}

function* findCampaignErrors(campaign, context) {
  yield* findModelErrors(campaign, context);
  if (campaign.ends < campaign.starts) {
    yield { column: 'ends', code: 'ends_before_start', value: campaign.ends };
  }
}

function* findOrganisationErrors({ code, level, parent_code: parentCode }, context) {
  const storedLevel = context.storedLevelsByCode.get(code);
  if (storedLevel && storedLevel !== level) {
    yield { column: 'level', code: 'level_changed', value: level };
  }
  if (!parentCode) {
    if (level === 'dealer') yield { column: 'parent_code', code: 'required' };
    return;
  }

  const parentLevel =
    context.organisations.get(parentCode)?.level ?? context.storedLevelsByCode.get(parentCode);
  if (!parentLevel) {
    yield { column: 'parent_code', code: 'unknown_parent', value: parentCode };
  } else if (parentLevel !== PARENT_LEVELS[level]) {
    yield { column: 'parent_code', code: 'wrong_parent_level', value: parentCode };
  }
}

const ERROR_FINDERS_BY_TABLE = {
  options: findOptionErrors,
  sales_campaigns: findCampaignErrors,
  organisations: findOrganisationErrors,
};

/** Checks the rules that span cells, rows, files and stored records, and reports to `collector`. */
export async function validateRelations(transaction, recordsByTable, collector) {
  const { models, options, organisations } = recordsByTable;
  const storedModels = await transaction.selectFrom('models').select('code').execute();
  const storedOrganisations = await transaction
    .selectFrom('organisations')
    .select(['code', 'level'])
    .execute();
  const context = {
    options,
    organisations,
    modelCodes: new Set([...storedModels.map(({ code }) => code), ...(models?.keys() ?? [])]),
    storedLevelsByCode: new Map(storedOrganisations.map(({ code, level }) => [code, level])),
  };

  if (organisations && storedOrganisations.length === 0) {
    collector.addError({ file: getFileName('organisations'), code: 'no_national_organisation' });
  }
  for (const [table, findErrors] of Object.entries(ERROR_FINDERS_BY_TABLE)) {
    for (const record of recordsByTable[table]?.values() ?? []) {
      for (const error of findErrors(record, context)) {
        collector.addError({ file: getFileName(table), row: record.row, ...error });
      }
    }
  }
}

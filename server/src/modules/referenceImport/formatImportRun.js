import { MAX_FILE_MEGABYTES } from './parsing/readTextFile.js';
import { CHOICES_BY_COLUMN, getFileName, REFERENCE_FILES } from './referenceFiles.js';

const FILE_NAMES = REFERENCE_FILES.map(({ table }) => getFileName(table));

const MESSAGES_BY_CODE = {
  unreadable_directory: 'The directory does not exist or cannot be read.',
  no_files: `The directory has none of ${FILE_NAMES.join(', ')}.`,
  duplicate_file: 'These file names differ only in case. Remove one.',
  unreadable_file: 'The file cannot be read.',
  file_too_large: `The file is over ${MAX_FILE_MEGABYTES} MB.`,
  not_text: 'This is not a text file. Save it as CSV.',
  missing_header: 'No header row names the expected columns.',
  missing_column: 'The header lacks this required column.',
  duplicate_column: 'The header has this column twice.',
  no_rows: 'The file has no rows. Remove the file to leave its data as it is.',
  invalid_quotes: 'A quoted cell is not closed, or has text after its closing quote.',
  wrong_cell_count:
    'The cells do not match the header. Quote values that contain the delimiter, and check that the file is complete.',
  required: 'A value is required.',
  invalid: 'The value contains a character that cannot be stored.',
  formula_error: 'The cell holds a spreadsheet formula error.',
  too_long: 'The text is too long.',
  too_large: 'The number is too large.',
  invalid_choice: 'Expected one of:',
  invalid_colour: 'Expected a colour such as #1F4E9C.',
  invalid_number: 'Expected a non-negative number with at most two decimals.',
  scientific_notation: 'Scientific notation may have dropped digits. Format the cell as a number.',
  not_integer: 'Expected a whole number.',
  unexpected_currency: 'Only prices may have a currency sign, and it must be that of CURRENCY.',
  ambiguous_number:
    'The separator could mark thousands or decimals. Write the number like 1250 or 1.25.',
  ambiguous_percentage: 'This could be a fraction or a percentage. Write it like 5% or 0.5%.',
  invalid_date: 'Expected a date such as 2027-01-31.',
  ambiguous_date: 'The day or the month could come first. Write the date as YYYY-MM-DD.',
  ends_before_start: 'The campaign ends before it starts.',
  duplicate_code: 'An earlier row has the same code.',
  unknown_model: 'No model has this code.',
  unknown_option: 'No option of the same model has this code.',
  excludes_itself: 'An option cannot exclude itself.',
  unknown_parent: 'No organisation has this code. A region may leave parent_code empty.',
  wrong_parent_level: 'A dealer belongs to a region, and a region to the national organisation.',
  level_changed: 'An existing organisation cannot change its level.',
  no_national_organisation: 'There is no national organisation. Run npm run create-admin first.',
  internal_error: 'An unexpected error occurred. See the log.',
};

function formatError({ file, row, column, code, value }) {
  const location = [
    file,
    row && `row ${row}`,
    column && `column ${column}`,
    value && JSON.stringify(value),
  ]
    .filter(Boolean)
    .join(', ');
  const choices = code === 'invalid_choice' ? ` ${CHOICES_BY_COLUMN[column].join(', ')}.` : '';
  return [location, MESSAGES_BY_CODE[code] + choices].filter(Boolean).join(': ');
}

const formatChange = (change) =>
  `${change.file}: ${change.row_count} read, ${change.added_count} added, ` +
  `${change.changed_count} changed, ${change.deactivated_count} deactivated`;

/** Describes a finished run for the terminal. */
export function formatImportRun({ state, changes, errors, error_count: errorCount }) {
  if (state === 'succeeded') return changes.map(formatChange).join('\n');

  const lines = ['The import failed and changed nothing.', ...errors.map(formatError)];
  if (errorCount > errors.length) lines.push(`Showing ${errors.length} of ${errorCount} errors.`);
  return lines.join('\n');
}

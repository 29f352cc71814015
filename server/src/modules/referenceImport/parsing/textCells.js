import { normaliseSearchText } from '@showlane/domain/common/searchText';
import { colourField, nameField, noteField } from '@showlane/domain/validation/fields';

const FORMULA_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!)$/;

function parseWithField(field, text) {
  if (FORMULA_ERROR.test(text)) return { errorCode: 'formula_error' };
  const { data, error } = field.safeParse(text);
  return error ? { errorCode: error.issues[0].message } : { value: data };
}

export const buildNameParser = () => (text) => parseWithField(nameField, text);

export const buildDescriptionParser = () => (text) => parseWithField(noteField, text);

export const buildColourParser = () => (text) =>
  parseWithField(colourField, text.replace(/^#?/, '#'));

export const buildCodeListParser = () => (text) => {
  const codes = text.split('|').map((code) => code.trim());
  return { value: [...new Set(codes.filter(Boolean))] };
};

export const buildChoiceParser =
  (choices, choiceBySynonym = {}) =>
  (text) => {
    const normalisedText = normaliseSearchText(text);
    const value = choiceBySynonym[normalisedText] ?? normalisedText;
    return choices.includes(value) ? { value } : { errorCode: 'invalid_choice' };
  };

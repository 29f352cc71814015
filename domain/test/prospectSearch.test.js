import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { filterProspects } from '../src/prospects/filterProspects.js';

const PROSPECT = {
  name: 'Anne Marie O’Brien',
  phone: '+353850123456',
  email: 'anne+cars@example.com',
  status: 'new',
};

const searchProspects = (searchText) => filterProspects([PROSPECT], { search_text: searchText });

describe('filterProspects', () => {
  const MATCHING_QUERIES = {
    'a number copied with direction marks': '\u202d+353 85 012 3456\u202c',
    'a number with non-breaking hyphens': '085\u2011012\u20113456',
    'a number with an en dash': '085–012 3456',
    'a number with a slash': '085/0123456',
    'a number with points': '085.012.3456',
    'a number with "(0)"': '00353 (0)85 012',
    'a number with both calling code and trunk prefix': '+353 085 012 3456',
    'a surname, a comma and a first name': 'O’Brien, Anne',
    'a hyphen where the name has a space': 'anne-marie',
    'a name and part of a number': 'anne +353 85-012',
    'an e-mail with a plus sign': 'anne+cars@example.com',
  };

  for (const [description, query] of Object.entries(MATCHING_QUERIES)) {
    it(`matches ${description}`, () => {
      assert.deepEqual(searchProspects(query), [PROSPECT]);
    });
  }

  it('does not match the digit groups of a number in another order', () => {
    assert.deepEqual(searchProspects('3456 012'), []);
  });
});

import { groupByRegion } from '../../src/screens/administration/network/groupByRegion';

const REGION = { id: 'east', name: 'East', level: 'region' };
const NORTHGATE = { id: 'northgate', name: 'Northgate', level: 'dealer', parent_id: REGION.id };
const HARBOUR = { ...NORTHGATE, id: 'harbour', name: 'Harbour', postal_address: 'Dún Laoghaire' };
const ORGANISATIONS = [REGION, HARBOUR, NORTHGATE];

describe('groupByRegion', () => {
  const listMatches = (searchText) =>
    groupByRegion(ORGANISATIONS, searchText).flatMap((group) => group.organisations);

  it('keeps every dealer of a matching region', () => {
    expect(listMatches('east')).toEqual(ORGANISATIONS);
  });

  it('keeps the region of a dealer that matches by address', () => {
    expect(listMatches('dun laoghaire')).toEqual([REGION, HARBOUR]);
  });

  it('drops a region with no match', () => {
    expect(listMatches('cork')).toEqual([]);
  });
});

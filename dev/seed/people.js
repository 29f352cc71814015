import { normaliseSearchText } from '@showlane/domain/common/searchText';
import { faker, pickElement, pickInteger, pickWeightedKey } from './random.js';

const ORIGIN_WEIGHTS = {
  irish: 12,
  british: 3,
  polish: 1,
  indian: 1,
  iberian: 1,
  nigerian: 1,
  european: 1,
};

const FIRST_NAMES = {
  irish:
    'Aoife Barry Bríd Cathal Ciara Cian Clodagh Colm Darragh Deirdre Donal Eimear Fergal Fiona Gráinne Kevin Liam Maeve Niall Niamh Oisín Pádraig Róisín Ronan Saoirse Seán Shane Sinéad Tadhg Úna',
  british: 'Adam Alice Ben Chloe David Emma George Grace Helen Jack Lucy Mark Rachel Simon',
  polish: 'Agnieszka Bartosz Ewa Jakub Kasia Łukasz Magda Marek Tomasz Zofia',
  indian: 'Ananya Arjun Deepa Farah Imran Kavya Meera Nikhil Rohan Sanjay',
  iberian: 'Ana Beatriz Camila Diego Inês João Lucía Mateo Rafael Sofía',
  nigerian: 'Adaeze Bola Chidi Emeka Folake Ifeoma Kemi Ngozi Segun Tunde',
  european: 'Amélie Andrei Elena Henrik Ingrid Jonas Luca Mihai Noémie Petra',
};

const LAST_NAMES = {
  irish:
    'Boyle Brady Burke Carroll Collins Connolly Cullen Dunne Farrell Fitzgerald Flynn Foley Hayes Healy Hogan Kavanagh Kelly Kennedy Lynch Maguire McCarthy McGrath Moran Murphy Nolan O’Brien O’Connor O’Neill O’Sullivan Power Quinn Regan Ryan Sheehan Sweeney Whelan',
  british:
    'Archer Bennett Carter Davies Ellis Fletcher Harris Lawson Mason Palmer Reid Shaw Turner Webb',
  polish: 'Baran Duda Kaczmarek Kowalczyk Król Mazur Pawlak Sikora Wójcik Woźniak',
  indian: 'Desai Gupta Iyer Joshi Khan Menon Nair Patel Reddy Sharma',
  iberian: 'Almeida Costa Fernández García Gonçalves Moreno Oliveira Pereira Santos Silva',
  nigerian: 'Abiodun Adebayo Adeyemi Balogun Eze Nnamdi Obi Ojo Okeke Oyelaran',
  european: 'Andersen Conti Dubois Dvořák Horvat Jansen Müller Nagy Popescu Rossi',
};

const STREETS = [
  'Abbey Road',
  'Beech Park',
  'Castle View',
  'Church Street',
  'Hazel Grove',
  'Meadow Court',
  'Mill Lane',
  'Orchard Close',
  'Riverside Drive',
  'Station Road',
];
const MOBILE_PREFIXES = ['83', '85', '86', '87', '89'];

export function generateName() {
  const origin = pickWeightedKey(ORIGIN_WEIGHTS);
  return [FIRST_NAMES, LAST_NAMES].map((names) => pickElement(names[origin].split(' '))).join(' ');
}

export const toEmailLocalPart = (name) => normaliseSearchText(name).replaceAll(' ', '.');

export const generateMobileNumber = () =>
  `+353${pickElement(MOBILE_PREFIXES)}${faker.string.numeric(7)}`;

export const generatePostalAddress = (town) =>
  `${pickInteger(1, 140)} ${pickElement(STREETS)}, ${town}`;

import assert from 'node:assert/strict';
import {test} from 'node:test';
import {streetName} from '../../src/common/street-name.ts';
import {point, searcherOf} from './tiny-city.ts';

// prettier-ignore
const search = searcherOf([
  point('MN', '10118', '350', '5 AVE', {bin: '1015862'}),
  point('MN', '10118', '350', '5 AVE', {bin: '1015862', house_number_suffix: 'A'}),
  point('BK', '11215', '350', '5 AVE'),
  point('BK', '11215', '350', '5 ST'),
  point('MN', '10001', '38', 'W  34 ST'),
  point('MN', '10027', '60', 'W 125 ST'),
  point('MN', '10020', '1221', 'AVE OF THE AMERICAS'),
  point('MN', '10027', '310', 'LENOX AVE'),
  point('MN', '10009', '96', 'ST MARKS PL', {house_number_range: '100'}),
  point('MN', '10009', '120', '1 AVE', {house_number_suffix: '1/2'}),
  point('MN', '10009', '16', 'AVE A'),
  point('MN', '10038', '8', 'E  BROADWAY'),
  point('MN', '10012', '115', 'MAC DOUGAL ST'),
  point('MN', '10166', '200', 'PARK AVE'),
  point('MN', '10003', '201', 'PARK AVE S'),
  point('MN', '10023', '15', 'CENTRAL PARK W'),
  point('MN', '10007', '1', 'WORLD TRADE CENTER'),
  point('MN', '10463', '2', 'JACOBUS PL'),
  point('MN', '10006', '94', 'WASHINGTON ST'),
  point('MN', '10012', '10', 'BOND ST'),
  point('SI', '10309', '12', 'POND ST'),
  point('SI', '10301', '105', 'JERSEY ST'),
  point('SI', '10309', '30', 'CRANBERRY CT'),
  point('SI', '10306', '14', "O'GORMAN AVE"),
  point('BX', '10454', '423', 'E 137 ST', {house_number_suffix: 'F', house_number_range: '423', house_number_range_suffix: 'S'}),
  point('BX', '10462', '7', 'EAST AVE'),
  point('BK', '11205', '200', 'DEKALB AVE'),
  point('BK', '11217', '40', 'FORT GREENE PL'),
  point('BK', '11234', '5800', 'AVE U'),
  point('BK', '11230', '1500', 'AVE N'),
  point('BK', '11222', '900', 'MANHATTAN AVE'),
  point('QN', '11373', '85-003', '56 AVE'),
  point('QN', '11691', '189', 'BCH  25 ST'),
  point('QN', '11433', '94-20', 'GUY R BREWER BLVD'),
]);

// prettier-ignore
const FOUND = {
  '350 5th Avenue, Manhattan, NY 10118': [
    '350 Fifth Avenue', '350 5 av', '350 5th', '350 fif', '350 5th Aven', '350, 5thAve.', '350 5 th Ave',
    '350 Fifth Ave #2100, NYC 10118-0110', 'Apt. 4B, 350 5th Ave', '350 5th Ave 4B', '4B, 350 5th Ave', '350 5th Ave, 3rd floor',
    'Empire State Building, 350 5th Ave', '350 5th Ave (rear)', '350 5th Ave at 34th St', '350 5th Ave, Manhatten',
    '350 5th Ave\nNew York, N.Y. 10118\nUnited States', '350 5th Ave, Ma', '350 5th Ave, New York, NY 101',
    '350 5th Ave, Empire State Building, New York, NY', '350 5th Ave, Empire State Building', '350 5th Ave Ap',
    'Empire State Building\n350 5th Ave, New York, NY 10118\nhttps://maps.app.goo.gl/AbC12345xyz', '350 5th Ave | Zillow',
    'Address: 350 5th Ave', 'The Aspen at 350 5th Ave', '• 350 5th Ave', '(350 5th Ave)', '**350 5th Ave**',
    '350 5th Ave #GARDEN', '350 5th Ave 4RR', '350 5th Ave, Lower Level', '350 5th Ave, Fourth Floor',
  ],
  '350 5th Avenue, Brooklyn, NY 11215': [
    '350 5th Ave Bklyn', '350 5th Ave 11215', '350 5th Ave, Park Slope', '350 5th Ave, Brooklyn, New York, NY, USA', '350 5th Ave Brook',
    '350 5th Avenue #4B in Park Slope, Brooklyn | StreetEasy', '350 5th Ave in Brooklyn', '📍 350 5th Ave, Brooklyn',
    '350 5th Ave, Brooklyn - $3,500/mo', '350 5th Ave 2 FL, Brooklyn', '350 5th Ave, Unit GA, Brooklyn', '350 5th Ave c/o Acme Co, Brooklyn',
  ],
  '38 West 34th Street, Manhattan, NY 10001': ['38 W. 34th St.', '38W 34 St', '38 w34th', '38 West Thirty-Fourth Street', '38 34th St'],
  '60 West 125th Street, Manhattan, NY 10027': ['60 West One Hundred Twenty-Fifth Street', '60 w 12'],
  '1221 Avenue of the Americas, Manhattan, NY 10020': ['1221 6th Ave', '1221 Ave of Americas', '1221 avenue of th'],
  '310 Lenox Avenue, Manhattan, NY 10027': ['310 Malcolm X Blvd', '310 Lennox Ave', '310 Lneox Avenue, Harlem'],
  '98 St. Marks Place, Manhattan, NY 10009': ['98 Saint Mark’s Place', "98 St. Mark's", '98 sai'],
  '96 St. Marks Place, Manhattan, NY 10009': ['96-100 St Marks Pl', '96 St Marks Pl East Village'],
  '120 1/2 1st Avenue, Manhattan, NY 10009': ['120 1/2 first ave', '120½ 1st Ave', '120-1/2 1st Ave'],
  '16 Avenue A, Manhattan, NY 10009': ['16 avenue a', '16 Ave A 4B'],
  '8 East Broadway, Manhattan, NY 10038': ['8 E Broadway', "8 East B'way"],
  '115 MacDougal Street, Manhattan, NY 10012': ['115 Macdougal St', '115 McDougal Street'],
  '201 Park Avenue South, Manhattan, NY 10003': ['201 Park Ave S', '201 Park Ave So., NYC'],
  '15 Central Park West, Manhattan, NY 10023': ['15 CPW', '15 Central Park West New York'],
  '1 World Trade Center, Manhattan, NY 10007': ['One World Trade Center', '1 WTC'],
  '2 Jacobus Place, Manhattan, NY 10463': ['2 Jacobus Pl., Bronx, New York'],
  '105 Jersey Street, Staten Island, NY 10301': ['105 Jersey St, S.I.', '105 Jersey St St. George'],
  '30 Cranberry Court, Staten Island, NY 10309': ['30 Cranberry Ct', '30 Cranberry Court Staten Island NY 10309 USA'],
  "14 O'Gorman Avenue, Staten Island, NY 10306": ['14 O’Gorman Ave', '14 ogorman ave', '14 O Gorman Ave'],
  '423N East 137th Street, Bronx, NY 10454': ['423N East 137 Street', '423-N E 137th St, The Bronx'],
  '200 Dekalb Avenue, Brooklyn, NY 11205': ['200 De Kalb Ave', '200DeKalb Avenue'],
  '40 Fort Greene Place, Brooklyn, NY 11217': ['40 Ft. Greene Pl', '40 Fort Green Place, Fort Greene'],
  '1500 Avenue N, Brooklyn, NY 11230': ['1500 Ave. N'],
  '900 Manhattan Avenue, Brooklyn, NY 11222': ['900 Manhattan Ave', '900 Manhattan'],
  '85-03 56th Avenue, Queens, NY 11373': [
    '85-03 56 Ave', '8503 56th Ave', '85 03 56th Ave', '85–03 56th Ave, Elmhurst, NY', '85 - 03 56 Ave', '85-3 56 Ave',
  ],
  '189 Beach 25th Street, Queens, NY 11691': ['189 Beach 25th St Far Rockaway', '189 B 25th St'],
  '94-20 Guy R Brewer Boulevard, Queens, NY 11433': ['94-20 Guy Brewer Blvd, Jamaica'],
};

for (const [label, texts] of Object.entries(FOUND)) {
  test(`${label} comes first however it is typed`, () => {
    assert.deepEqual(
      texts.filter(text => search(text).addresses[0]?.label !== label),
      [],
    );
  });
}

// prettier-ignore
const MISSED = {
  'outside-city': [
    '94 Washington St, Hoboken', '94 Washington St Hoboken NJ', '94 Washington St 07030', '94 Washington St, Peekskill, New York',
    '94 Washington St Norwalk CT', '94 Washington St, Ridgewood, NJ', '94 Washington St, Chelsea, MA', '94 Washington St, Brainerd, MN',
    '94 Washington St, Miami, FL 33101', '94 Washington St, Floral Park, NY 11001', '94 Washington St West Orange',
    '94 Washington St CT', '94 Washington St, West New York', '1 Capitol Square, Columbus, OH 43215', 'Hoboken', 'Dayton, Ohio', '07030',
    '94 Washington St, Brooklyn, IN', '94 Washington St Gary IN', '94 Washington St in Hoboken',
  ],
  'not-found': [
    '352 5th Ave', '97 St Marks Pl', '120 1st Ave', '423T E 137 St', '96-104 St Marks Pl', '38 W 35 St', '38 E 34 St',
    '5800 Avenue V', '200 Park Ave S', '200 Park Avenue South, New York', '12 Bond St', '350 5th Zzz Ave Brooklyn',
    '1279 zzqqxx street brooklyn', '31 Cranberry Ct', '33-28 Clearview Expy Sr W, Queens', '38 34 Queens Blvd', '7 E Tremont Bronx',
    '12 N St Austins Pl', '352 5th Ave, Empire State Building', '94 Washington St, Brooklyn', '10 Bond St Brooklyn NY 11201',
  ],
  'house-number': ['Broadway', 'w 59 st new york', '5th Avenue', '59 Street', 'lex & 86', '86 & lex', 'Fulton Street and Broadway, New York', 'marcy houses', 'Broadway at 86 Street'],
  street: ['350', '85-03'],
};

for (const [reason, texts] of Object.entries(MISSED)) {
  test(`no address is offered, and the reason is ${reason}`, () => {
    const wrong = texts.filter(text => {
      const {addresses, noMatch, missingPart} = search(text);
      return addresses.length > 0 || (missingPart ?? noMatch) !== reason;
    });
    assert.deepEqual(wrong, []);
  });
}

test('twins in other boroughs are offered, and a building only once', () => {
  assert.deepEqual(
    search('350 5th, Brooklyn').addresses.map(({label}) => label),
    [
      '350 5th Avenue, Brooklyn, NY 11215',
      '350 5th Street, Brooklyn, NY 11215',
      '350 5th Avenue, Manhattan, NY 10118',
    ],
  );
});

test('an address stays on offer at every keystroke', () => {
  for (const text of [
    '38 West 34th Street, Apartment 4B, New York, NY 10001-1234',
    '85-03 56th Avenue Jackson Heights NY 11373',
    '105 Jersey Street, Staten Island New York',
    '40 Fort Greene Place, Clinton Hill, Brooklyn',
  ]) {
    const [{bin}] = search(text).addresses;
    const lost = Array.from(text, (_, index) => text.slice(0, index + 1))
      .slice(text.indexOf(' ') + 1)
      .filter(
        start => !search(start).addresses.some(address => address.bin === bin),
      );
    assert.deepEqual(lost, []);
  }
});

test("the city's street names are made readable", () => {
  const names = {
    'WEST    9 STREET': 'West 9th Street',
    'E 111 ST': 'East 111th Street',
    'EAST 42ND ST.': 'East 42nd Street',
    'AVE S': 'Avenue S',
    'ST NICHOLAS AVE': 'St. Nicholas Avenue',
    'THOMAS S BOYLAND ST': 'Thomas S Boyland Street',
    'LITTLE W 12 ST': 'Little West 12th Street',
    'DR M L KING JR BLVD': 'Dr M L King Jr Boulevard',
    'MC KIBBIN ST': 'McKibbin Street',
    'FDR DR': 'FDR Drive',
    '': '',
  };
  assert.deepEqual(Object.keys(names).map(streetName), Object.values(names));
});

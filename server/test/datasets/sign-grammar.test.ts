import assert from 'node:assert/strict';
import {test} from 'node:test';
import {meterWords} from '../../src/datasets/sign-grammar/meter-hours.ts';
import {readSign} from '../../src/datasets/sign-grammar/read-sign.ts';

const BROOM = 'NO PARKING (SANITATION BROOM SYMBOL)';

// prettier-ignore
const READINGS = [
  [`${BROOM} TUESDAY FRIDAY 11AM-12:30PM <-> (SUPERSEDES SP-1C & SP-2C)`, 'Street cleaning: Tuesday and Friday, 11 am to 12:30 pm'],
  [`${BROOM}7:30-8AM MON&THURS`, 'Street cleaning: Monday and Thursday, 7:30 am to 8 am'],
  [`${BROOM} MOON & STARS (SYMBOLS) MIDNIGHT-3AM EXCEPT SUNDAY-->`, 'Street cleaning: Monday to Saturday, midnight to 3 am'],
  ['NO PARKING (SANITATIOJN BRROM SYMBOL) THU RSDAY 10A M-NOON', 'Street cleaning: Thursday, 10 am to noon'],
  ['NO STANDING FRI-MON 11PM-6AM', 'No standing: Monday, Friday, Saturday and Sunday, 11 pm to 6 am the next day'],
  ['NO STOPPING ANYTIME <---->', 'No stopping: At all times'],
  ['NO PARKING 7-10AM 4-7PM MON THRU FRI 8AM-1PM SAT', 'No parking: Monday to Friday, 7 am to 10 am and 4 pm to 7 pm; Saturday, 8 am to 1 pm'],
  ['BUS STOP SIGN (BUS & HANDICAP SYMBOLS) NO STANDING W/ SINGLE ARROW', 'No standing, bus stop: At all times'],
  ['STAR (SYMBOL) AVO DEPT OF SANITATION MONDAY-FRIDAY 6AM-6PM', 'Authorized vehicles only (Department of Sanitation): Monday to Friday, 6 am to 6 pm'],
  ['STAR (SYMBOL) AVO SCHOOL FACULTY SCHOOL DAYS 7AM-4PM', 'Authorized vehicles only (School Faculty): School days, 7 am to 4 pm'],
  ['3 HMP COMMERCIAL VEHICLES ONLY MONDAY-FRIDAY 7AM-6PM <-> 6 HMP SATURDAY 8AM-MIDNIGHT <->', '3-hour metered parking, commercial vehicles only: Monday to Friday, 7 am to 6 pm. 6-hour metered parking: Saturday, 8 am to midnight'],
  ['NO STANDING MONDAY 7AM-7PM OTHER TIMES HOTEL LOADING ZONE', 'No standing: Monday, 7 am to 7 pm. Hotel loading zone: At all other times'],
];

for (const [text, meaning] of READINGS) {
  test(`reads ${text}`, () => {
    const {title, understood, broom} = readSign(text);
    assert.deepEqual(
      [title, understood, broom],
      [meaning, true, meaning.startsWith('Street cleaning')],
    );
  });
}

// prettier-ignore
const DOUBTFUL = {
  'a broom with no times': `${BROOM} MONDAY <->`,
  'an AM that must be a PM': `${BROOM} MONDAY 11AM-12:30AM`,
  'a start that cannot share its PM': `${BROOM} MONDAY 11-12:30PM`,
  'cleaning in one season': `${BROOM} APRIL-OCTOBER MONDAY 8AM-9AM`,
  'an hour that no clock has': 'NO PARKING MONDAY 13PM-6PM',
  'days joined like a range': 'NO PARKING MON-WED-FRI 8AM-6PM',
  'days on both sides of the hours': 'NO PARKING MONDAY 8AM-6PM FRIDAY',
  'an exception with hours of its own': 'NO PARKING ALL DAYS 8AM-6PM EXCEPT SUNDAY 1PM-3PM',
  'an exception between two times': 'NO STANDING 7-10AM MON-FRI EXCEPT BUSES 10AM-4PM MON-FRI',
  'days that two rules may share': 'NO STANDING 7-10AM NO PARKING 10AM-4PM EXCEPT SUNDAY',
  'both anytime and hours': 'NO PARKING ANYTIME 8AM-6PM',
  'a condition in brackets': 'NO PARKING ANYTIME (EXCEPT HOLIDAYS)',
  'a condition after a remark': 'NO PARKING ANYTIME (SUPERSEDES SP-1C ON GAME DAYS)',
  'a misspelt day after an agency': 'AVO POLICE DEPARTMENT MONDY FRIDAY 8AM-6PM',
  'rules with different arrows': 'NO STANDING MONDAY 7AM-6PM --> 2 HMP SATURDAY 8AM-6PM <->',
  'times that belong to another sign': '7AM-6PM EXCEPT SUNDAY',
  'a plate that also has a rule': 'PAY-BY-CELL NO PARKING 2AM-6AM',
};

for (const [doubt, text] of Object.entries(DOUBTFUL)) {
  test(`a sign with ${doubt} keeps its own words`, () => {
    const {title, understood, rules} = readSign(text);
    assert.deepEqual([title, understood, rules], [text, false, []]);
  });
}

test('a season and "other times" stay with their rules', () => {
  const {rules} = readSign(
    'FARMERS MARKET ONLY JUNE 1 - NOV 30 TUESDAY 5:30AM-7PM OTHER TIMES NO STANDING',
  );
  assert.deepEqual(rules, [
    {
      type: 'reserved',
      days: [2],
      from: '05:30',
      to: '19:00',
      season: 'June 1 to November 30',
    },
    {type: 'noStanding', days: [1, 2, 3, 4, 5, 6, 7], otherTimes: true},
  ]);
});

test('a plate is understood, and has no rule', () => {
  const {understood, rules} = readSign('PAY-BY-CELL LOCATOR NUMBER');
  assert.deepEqual([understood, rules], [true, []]);
});

test('meter hours are read whole, or left as written', () => {
  assert.equal(
    meterWords(
      '1HR Com Mon-Fri 0700-1600 / 3HR Pas Mon-Fri 1600-2400, Sat 0830-2200',
    ),
    '1-hour meter, commercial vehicles only: Monday to Friday, 7 am to 4 pm. 3-hour meter: Monday to Friday, 4 pm to midnight; Saturday, 8:30 am to 10 pm',
  );
  assert.equal(
    meterWords('2HR Pas Sat 0900-1900 / Bus'),
    'Meter: 2HR Pas Sat 0900-1900 / Bus',
  );
  assert.equal(meterWords(undefined), 'Meter: hours not listed');
});

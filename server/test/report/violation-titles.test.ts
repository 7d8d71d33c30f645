import assert from 'node:assert/strict';
import {test} from 'node:test';
import {orderTitle, withoutContact} from '../../src/datasets/housing-orders.ts';
import {chargeTitle} from '../../src/datasets/summons-wording.ts';
import {topicOf} from '../../src/datasets/violation-topics.ts';

test('every form of legal citation is taken out of a title', () => {
  const citations = [
    '',
    '§ 27-2005 ADM CODE & 309 M/D LAW ',
    '§ 9, 170, 302 M.D.LAW-',
    '§ 27-2046.1, 2046.2 HMC: ',
    '(A) § HMC:',
    'HMC ADM CODE: Â§ 27-2017.4 ',
    'SECTION27-2107 ADMIN.CODE: ',
    'D26-10.01 ADM CODE ',
    '§ 329, M/D LAW AND DEPT. RULES AND REGS. ',
    '§ 27-2005 HMC, §238; § 107 (2) ( C) MDL AND 28 RCNY §25-171: ',
  ];
  for (const citation of citations) {
    assert.equal(
      orderTitle(`${citation}REFIT THE DOOR .. LOCATED AT APT 2, 1st STORY`),
      'Refit the door',
      citation,
    );
  }
});

// prettier-ignore
const ORDERS = [
  ['ABATE THE NUISANCE CONSISTING OF MICE IN THE KITCHEN', 'Mice in the kitchen', 'Pests'],
  ['TRACE AND REPAIR THE SOURCE AND ABATE THE NUISANCE CONSISTING OF MOLD ... AT CEILING', 'Mold at ceiling', 'Mold'],
  ['CORRECT THE LEAD-BASED PAINT HAZARD - PRESUMED LEAD PAINT THAT IS PEELING', 'Peeling or damaged paint, presumed to contain lead', 'Lead paint'],
  ['ABATE THE NUISANCE CONSISTING OF HOT WATER 160 DEGRESS', 'Hot water 160 degress', 'Heat and hot water'],
  ['POST A PROPER NOTICE OF SMOKE DETECTOR REQUIREMENTS', 'Post a proper notice of smoke detector requirements', 'Filings and notices'],
  ['', 'Housing code violation', 'General upkeep'],
];

for (const [order, title, topic] of ORDERS) {
  test(`"${title}" is about ${topic}`, () => {
    assert.equal(orderTitle(`§ 27-2005 ADM CODE ${order}`), title);
    assert.equal(topicOf(title), topic);
  });
}

test('a name and phone number in an old order are dropped', () => {
  const order = '§ 27-2013, 2014 ADM CODE PAINT THE KITCHEN';
  assert.equal(withoutContact(`${order} SURNAME 555 0100 ER1`), order);
});

test('a summons is titled by its charge, without the section of law', () => {
  assert.equal(
    chargeTitle(`${'BC 105.8.2'.padEnd(76)}WORK W/O A PERMIT`),
    'Work without a permit',
  );
  assert.equal(chargeTitle(undefined), 'Building code summons');
});

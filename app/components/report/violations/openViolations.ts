import {HAZARDS, type ReportPart, type ViolationRecord} from '@city/contract';
import {compact} from '../../../common/lists';
import {counted, formatNumber} from '../../../common/numbers';
import type {Block, Fact} from '../model/blocks';
import {previewRows} from '../model/phrases';
import type {Reader} from '../model/presenter';
import {orMore, whatIsMissing} from '../model/sourceLines';
import {age, dollars, HAZARD_BADGES, violationRow} from './violationRow';

type Part = ReportPart<'violations'>;

/** Up to this many, the rows themselves say all that a chart would. */
const FEW = 3;

function perHome(part: Part, homes: number): Fact | undefined {
  const rate = part.summary.count / homes;
  const fact = {
    label: 'Open per home',
    note: `The building has ${counted(homes, 'home')}.`,
  };
  if (rate >= 0.1) {
    const shown = whatIsMissing(part) ? Math.floor(rate * 10) / 10 : rate;
    return {...fact, value: orMore(part, formatNumber(shown))};
  }
  return whatIsMissing(part) ? undefined : {...fact, value: 'Under 0.1'};
}

function figures(part: Part, reader: Reader): Fact[] {
  const {homes, history, summary} = part;
  const {count, fromLastYear, oldestAt, rentImpairing, unpaidDollars} = summary;
  return compact<Fact>([
    count > 0 && !history.isPublicHousing && homes && perHome(part, homes),
    count > FEW &&
      fromLastYear && {
        label: 'From the last 12 months',
        value: orMore(part, formatNumber(fromLastYear)),
      },
    count > FEW &&
      oldestAt && {
        label: 'Longest open',
        value: orMore(part, age(oldestAt, reader)),
      },
    rentImpairing && {
      label: 'Rent-impairing',
      value: orMore(part, formatNumber(rentImpairing)),
      note: 'The city’s term for a fire hazard or a serious threat to life, health or safety.',
    },
    unpaidDollars && {
      label: 'Unpaid building fines',
      value: orMore(part, dollars(unpaidDollars)),
    },
  ]);
}

/** Still worst first, but an order repeated in many homes gives way to others of its class. */
function varied(open: ViolationRecord[]): ViolationRecord[] {
  return HAZARDS.flatMap(hazard => {
    const ofClass = open.filter(item => item.hazard === hazard);
    const titles = ofClass.map(({title}) => title);
    return [
      ...ofClass.filter(({title}, index) => titles.indexOf(title) === index),
      ...ofClass.filter(({title}, index) => titles.indexOf(title) < index),
    ];
  });
}

export function openViolations(part: Part, reader: Reader): Block[] {
  const {count, byHazard, byTopic, inEnforcementProgram} = part.summary;
  const facts = figures(part, reader);
  const partly = whatIsMissing(part) ? ' (incomplete)' : '';
  return compact<Block>([
    inEnforcementProgram && {
      type: 'notice',
      tone: 'danger',
      text: 'An open order places this building in the Alternative Enforcement Program, which is for the city’s most run-down apartment buildings.',
    },
    count > FEW && {
      type: 'shares',
      heading: `By hazard${partly}`,
      shares: HAZARDS.filter(hazard => byHazard[hazard] > 0).map(hazard => ({
        label: HAZARD_BADGES[hazard].text,
        tone: HAZARD_BADGES[hazard].tone,
        value: byHazard[hazard],
      })),
    },
    count > FEW && {
      type: 'text',
      heading: `What is wrong${partly}`,
      text: byTopic
        .map(topic => `${topic.type}\u00a0(${formatNumber(topic.count)})`)
        .join(', '),
    },
    facts.length > 0 && {type: 'facts', facts},
    previewRows(
      `${count > FEW ? 'Most serious' : 'Open now'}${partly}`,
      varied(part.items.filter(({status}) => status === 'open')),
      item => violationRow(item, reader),
      FEW,
    ),
  ]);
}

import {RADIUS_M, type ParkingMeter, type ReportPart} from '@city/contract';
import {formatDay} from '../../../common/dates';
import {compact} from '../../../common/lists';
import {counted} from '../../../common/numbers';
import type {Block} from '../model/blocks';
import {areaScope, unpublished, within} from '../model/phrases';
import type {Presenter, Reader} from '../model/presenter';
import {curbBlocks} from './curbBlocks';
import {cleaningLead} from './nextCleaning';
import {meterRow, signRow} from './signRow';

/** A curb's meters are mostly alike, so the nearest stands for the rest. */
function meterBlock(meters: ParkingMeter[], reader: Reader): Block | undefined {
  const rows = meters
    .filter(
      meter =>
        meter ===
        meters.find(
          ({title, detail, zone}) =>
            title === meter.title &&
            detail === meter.detail &&
            zone === meter.zone,
        ),
    )
    .map(meter => meterRow(meter, reader));
  return rows.length > 0 ? {type: 'rows', heading: 'Meters', rows} : undefined;
}

function cautions({
  items,
  curbs,
  suspensionsThrough,
  suspensionsUrl,
}: ReportPart<'parking'>): Block[] {
  const [nearest] = curbs;
  const bothSides = curbs.some(
    ({street, side}) => street === nearest?.street && side !== nearest.side,
  );
  const cleaned = items.some(({broom}) => broom);
  const text = compact([
    'Always read the signs on the street.',
    nearest &&
      !bothSides &&
      `None was found for the other side of ${nearest.street}, which may still have rules.`,
    cleaned &&
      `Dates skip planned holidays. Snow days, and holidays after ${formatDay(suspensionsThrough)}, are not known.`,
  ]).join(' ');
  return compact<Block>([
    {type: 'notice', tone: 'neutral', text},
    cleaned && {
      type: 'link',
      link: {label: 'The city’s suspension calendar', url: suspensionsUrl},
    },
  ]);
}

export const parkingPresenter: Presenter<'parking'> = {
  order: 'nearest',
  row: signRow,
  account(part, reader) {
    const {items, summary, meters, published} = part;
    const metered = compact([meters && meterBlock(meters, reader)]);
    if (items.length === 0) {
      const scope = areaScope(RADIUS_M.parking, reader);
      return published
        ? {
            outcome: 'none',
            headline: 'No parking signs on the city’s list',
            detail:
              'That does not mean parking is free. The list misses some signs, and rules for hydrants, crosswalks and driveways apply without one.',
            brief: 'which does not mean parking is free',
            scope,
            blocks: metered,
            notes: [],
          }
        : {...unpublished(scope), blocks: metered};
    }
    const others = part.total - summary.count;
    return {
      outcome: 'found',
      ...cleaningLead(part, reader),
      scope: compact([
        `${counted(summary.count, 'sign')} ${within(RADIUS_M.parking, reader)}`,
        others > 0 && `and ${others} more on the same curbs`,
      ]).join(', '),
      blocks: [...curbBlocks(part, reader), ...metered, ...cautions(part)],
      notes: [
        'Times are New York time. Suspension days are from the Department of Transportation’s alternate-side parking calendar.',
        'A rule runs from its sign, in the direction of its arrow, so it may cover only part of a curb.',
        'The city gives no position for any sign on some curbs, and temporary signs may not be listed. A curb that is missing here may still have rules.',
      ],
    };
  },
};

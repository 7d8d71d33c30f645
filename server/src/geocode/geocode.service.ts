import {
  LIFETIME_SEC,
  NO_ADDRESS_NEARBY,
  RADIUS_M,
  type Address,
  type Point,
} from '@city/contract';
import {Injectable} from '@nestjs/common';
import {boxAround} from '../common/geometry.ts';
import {Refusal} from '../common/refusal.ts';
import {addressPoints} from '../datasets/addresses.source.ts';
import {CityData} from '../reading/city-data.ts';
import {refuseOutsideCity} from '../reading/city-limits.ts';
import type {Condition} from '../sources/soql.ts';
import {LocalCopies} from '../storage/local-copies.ts';
import type {Book} from './index/book.ts';
import {directoryPlan} from './index/directory-plan.ts';
import {searchLive, withHouseNumbers} from './index/live-book.ts';
import {pointsPlan} from './index/points-plan.ts';
import {matchAddresses} from './matcher.ts';
import {nearestAddresses} from './nearest.ts';
import {readTypedAddress, type Miss} from './text/typed-address.ts';

@Injectable()
export class GeocodeService {
  constructor(
    private readonly city: CityData,
    private readonly copies: LocalCopies,
  ) {
    copies.keep(pointsPlan);
    copies.keep(directoryPlan);
  }

  async suggest(text: string): Promise<{addresses: Address[]; miss?: Miss}> {
    const {parses, miss} = readTypedAddress(text);
    const addresses =
      parses.length === 0
        ? []
        : await this.search(
            books => matchAddresses(books, parses),
            withHouseNumbers(
              parses.flatMap(({number}) => [
                number.value,
                number.through ?? number.value,
              ]),
            ),
          );
    return addresses.length > 0 ? {addresses} : {addresses, miss};
  }

  async nearest(point: Point): Promise<Address> {
    refuseOutsideCity(this.copies, point);
    const [address] = await this.search(
      books => nearestAddresses(books, point),
      addressPoints.position.inBox(boxAround(point, RADIUS_M.block)),
    );
    if (!address) {
      throw new Refusal(
        404,
        NO_ADDRESS_NEARBY,
        'The city lists no address near this spot.',
      );
    }
    return address;
  }

  /** Searches the index or, while there is none, the live rows that meet the condition. */
  private async search(
    find: (books: Book[]) => Address[],
    liveRows: Condition,
  ): Promise<Address[]> {
    const indexed = this.copies.read(pointsPlan, ({db, summary}) =>
      summary.points > 0
        ? (this.copies.read(directoryPlan, gaps => find([db, gaps.db]))
            ?.value ?? find([db]))
        : undefined,
    );
    return (
      indexed?.value ??
      searchLive(this.city.inquire(LIFETIME_SEC.layer), liveRows, find)
    );
  }
}

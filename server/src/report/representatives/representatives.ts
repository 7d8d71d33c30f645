import {boardOf, DISTRICT_MAPS, districtsAt} from '../../reading/districts.ts';
import {isPublished} from '../../reading/publication.ts';
import type {PartBuilder} from '../part-builder.ts';
import {boroughPresident, citywideOffices} from './city-offices.ts';
import {houseSeat, senateSeats} from './congress.ts';
import {councilSeat} from './council.ts';
import {communityBoard, policePrecinct} from './local-offices.ts';
import {ROSTER_PLANS} from './rosters.ts';
import {assemblySeat, stateSenateSeat} from './state-seats.ts';

export const representatives: PartBuilder<'representatives'> = {
  mainSources: Object.values(DISTRICT_MAPS),
  copies: ROSTER_PLANS,

  async build(inquiry, site) {
    const [{borough, ...at}, published] = await Promise.all([
      districtsAt(inquiry, site),
      isPublished(inquiry, DISTRICT_MAPS.council),
    ]);
    const items = [
      at.council && councilSeat(inquiry, at.council),
      at.communityBoard && communityBoard(inquiry, at.communityBoard),
      at.precinct && policePrecinct(at.precinct),
      borough && boroughPresident(inquiry, borough),
      ...citywideOffices(inquiry),
      at.assembly && assemblySeat(at.assembly),
      at.stateSenate && stateSenateSeat(at.stateSenate),
      at.congress && houseSeat(inquiry, at.congress),
      ...senateSeats(inquiry),
    ].flatMap(item => item || []);
    const nowhere = Object.values(at).every(district => district === null);
    const why = published === false ? 'unpublished' : 'uncovered';
    return {
      items,
      summary: {count: items.length},
      unmapped: nowhere ? why : undefined,
      boardless: at.communityBoard ? !boardOf(at.communityBoard) : undefined,
    };
  },
};

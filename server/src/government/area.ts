import {
  BOROUGH_NAMES,
  boroughOfDigit,
  type Borough,
  type GovItem,
} from '@city/contract';
import {boardOf, type Districts} from '../reading/districts.ts';

/** The parts of the city that an item names. A community district is written as "306". */
export type Area = {boards: string[]; councils: string[]; boroughs: Borough[]};

export type Located = {item: GovItem; area: Area};

const MOST_BOROUGHS_NAMED = 3;

export function boardName(district: string): string | undefined {
  const board = boardOf(district);
  return (
    board &&
    `${BOROUGH_NAMES[board.borough]} Community District ${board.number}`
  );
}

/** How an area reads to someone who lives in these districts. */
export function seenFrom(
  {communityBoard, council, borough}: Districts,
  area: Area,
): Pick<GovItem, 'district' | 'near'> {
  if (communityBoard && area.boards.includes(communityBoard)) {
    return {near: 'district', district: boardName(communityBoard)};
  }
  if (council && area.councils.includes(council)) {
    return {near: 'district', district: `Council District ${council}`};
  }
  const [board, ...otherBoards] = new Set(area.boards);
  const boroughs = [
    ...new Set([
      ...area.boards.flatMap(each => boroughOfDigit(each.charAt(0)) ?? []),
      ...area.boroughs,
    ]),
  ];
  const isOneBoard = otherBoards.length === 0 && boroughs.length === 1;
  const boroughNames =
    boroughs.length > MOST_BOROUGHS_NAMED
      ? 'Several boroughs'
      : boroughs.map(each => BOROUGH_NAMES[each]).join(', ');
  return {
    near: borough && boroughs.includes(borough) ? 'borough' : undefined,
    district:
      (board && isOneBoard && boardName(board)) || boroughNames || undefined,
  };
}

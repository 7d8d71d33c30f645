import {SECTION_KINDS, type SectionKind} from '@city/contract';
import {useCallback, useRef, useState, type RefObject} from 'react';
import type {
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
  View,
} from 'react-native';

/** The room that the sticky chips take, and a little air. */
const CHIPS_HEIGHT = 60;
/** Cards that fill in push the chosen one down, so a jump keeps up with it for this long. */
const PURSUIT_MS = 3000;

/** Phones and browsers both have this method, but React Native's types leave it out. */
type Scroller = ScrollView & {getInnerViewRef(): View | null};

type SectionScroll = {
  scroller: RefObject<Scroller | null>;
  cards: Partial<Record<SectionKind, View | null>>;
  current?: SectionKind;
  jumpTo(kind: SectionKind): void;
  release(): void;
  measure(): void;
  follow(event: NativeSyntheticEvent<NativeScrollEvent>): void;
};

export function useSectionScroll(): SectionScroll {
  const scroller = useRef<Scroller>(null);
  const cards = useRef<SectionScroll['cards']>({}).current;
  const tops = useRef<Partial<Record<SectionKind, number>>>({}).current;
  const pursuit = useRef<{kind: SectionKind; until: number}>(undefined);
  const [current, setCurrent] = useState<SectionKind>();

  // A browser sends no layout event to a card that has only moved, so each is measured.
  const measure = (): void => {
    const content = scroller.current?.getInnerViewRef();
    for (const kind of SECTION_KINDS) {
      if (content) {
        cards[kind]?.measureLayout(content, (_, top) => {
          tops[kind] = top - CHIPS_HEIGHT;
          if (
            pursuit.current?.kind === kind &&
            Date.now() < pursuit.current.until
          ) {
            scroller.current?.scrollTo({y: tops[kind]});
          }
        });
      }
    }
  };
  const follow: SectionScroll['follow'] = ({nativeEvent}) =>
    setCurrent(
      SECTION_KINDS.filter(
        kind =>
          (tops[kind] ?? Infinity) <=
          nativeEvent.contentOffset.y + CHIPS_HEIGHT,
      ).pop(),
    );
  const jumpTo = useCallback(
    (kind: SectionKind) => {
      pursuit.current = {kind, until: Date.now() + PURSUIT_MS};
      scroller.current?.scrollTo({y: tops[kind]});
    },
    [tops],
  );
  const release = (): void => {
    pursuit.current = undefined;
  };

  return {scroller, cards, current, jumpTo, release, measure, follow};
}

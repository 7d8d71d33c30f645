import {useRef, useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {layout} from '../../styles/layout';
import {colors, COLUMN_WIDTH, space} from '../../styles/tokens';
import {Button} from '../../ui/Button';
import {AlertsPicture} from './AlertsPicture';
import {MapPicture} from './MapPicture';
import {OnboardingCard} from './OnboardingCard';
import {ReportPicture} from './ReportPicture';

const CARDS = [
  {
    Picture: ReportPicture,
    title: 'Know the block before you sign',
    text: 'Violations, crime, noise, rats, parking and schools for any New York City address, from the city’s own records.',
  },
  {
    Picture: MapPicture,
    title: 'See what is around the corner',
    text: 'Put incidents, 311 complaints, restaurant grades, construction and street closures on one map.',
  },
  {
    Picture: AlertsPicture,
    title: 'Hear when something changes',
    text: 'With Pro, watch the places you care about and get an alert when the city posts a new violation, permit or complaint.',
  },
];

type Props = {onEnd(): void};

export function OnboardingPager({onEnd}: Props): ReactElement {
  const pager = useRef<ScrollView>(null);
  const [page, setPage] = useState(0);
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  return (
    <>
      <ScrollView
        testID="onboarding"
        ref={pager}
        horizontal
        pagingEnabled
        bounces={false}
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({nativeEvent}) =>
          setPage(Math.round(nativeEvent.contentOffset.x / width))
        }>
        {CARDS.map((card, index) => (
          <OnboardingCard
            key={card.title}
            {...card}
            width={width}
            current={index === page}
          />
        ))}
      </ScrollView>
      <View style={layout.page}>
        <View
          accessible
          role="img"
          aria-label={`Card ${page + 1} of ${CARDS.length}`}
          style={[layout.row, styles.dots]}>
          {CARDS.map(({title}, index) => (
            <View
              key={title}
              style={[styles.dot, index === page && styles.currentDot]}
            />
          ))}
        </View>
        {page < CARDS.length - 1 ? (
          <Button
            label="Next"
            onPress={() => pager.current?.scrollTo({x: (page + 1) * width})}
          />
        ) : (
          <Button label="Get started" onPress={onEnd} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  dots: {alignSelf: 'center', paddingBottom: space.xs},
  dot: {
    width: space.s,
    height: space.s,
    borderRadius: space.xs,
    backgroundColor: colors.outline,
  },
  currentDot: {width: space.l, backgroundColor: colors.title},
});

import type {ComponentType, ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {colors, radius, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';

type Props = {
  Picture: ComponentType;
  title: string;
  text: string;
  width: number;
  current: boolean;
};

export function OnboardingCard({
  Picture,
  title,
  text,
  width,
  current,
}: Props): ReactElement {
  return (
    <View aria-hidden={!current} style={[styles.page, {width}]}>
      <ScrollView contentContainerStyle={styles.card}>
        <View aria-hidden style={styles.picture}>
          <Svg width="100%" height="100%" viewBox="0 0 320 240">
            <Picture />
          </Svg>
        </View>
        <View style={styles.words}>
          <AppText variant="figure" role="heading">
            {title}
          </AppText>
          <AppText style={styles.text}>{text}</AppText>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {height: '100%'},
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.l,
    paddingHorizontal: space.gutter,
  },
  picture: {
    aspectRatio: 4 / 3,
    backgroundColor: colors.accentTint,
    borderRadius: radius.sheet,
  },
  // The same on every card, so that the pictures line up during a swipe.
  words: {minHeight: 176, gap: space.m},
  text: {fontSize: 16, lineHeight: 24},
});

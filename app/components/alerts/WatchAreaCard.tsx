import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';
import {dotted} from '../../common/lists';
import {TRY_AGAIN} from '../../common/wording';
import {CATEGORIES} from '../../notifications/categories';
import {checkAlerts} from '../../notifications/checkAlerts';
import {useAllowed} from '../../redux/pro';
import {switchWatchArea} from '../../services/storage/watchAreas';
import {layout} from '../../styles/layout';
import {colors, radius, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Notice} from '../../ui/Notice';
import {showToast} from '../../ui/Toaster';
import {areaScope} from '../report/model/phrases';
import {useReader} from '../report/useReader';
import {AreaActions} from './AreaActions';
import {formatMoment} from './formatMoment';
import type {PlacedArea} from './usePlacedAreas';

type Props = {area: PlacedArea};

export function WatchAreaCard({area}: Props): ReactElement {
  const {id, place, radiusM, categories, lastCheckedAt, problem} = area;
  const allowed = useAllowed('alerts');
  const reader = useReader();
  const on = area.enabled && allowed;
  const turn = (enabled: boolean): Promise<void> =>
    switchWatchArea(id, enabled).then(checkAlerts, () => showToast(TRY_AGAIN));
  return (
    <View testID="watch-area" style={styles.card}>
      <View style={layout.row}>
        <AppText
          variant="lead"
          color={on ? undefined : colors.secondary}
          style={layout.fill}>
          {place.label}
        </AppText>
        <Switch
          accessibilityLabel={`Watch ${place.label}`}
          value={on}
          disabled={!allowed}
          hitSlop={space.m}
          onValueChange={turn}
        />
      </View>
      <AppText color={colors.secondary}>
        {dotted(
          areaScope(radiusM, reader),
          categories.map(each => CATEGORIES[each].name).join(', '),
        )}
      </AppText>
      {on && problem ? <Notice tone="caution" text={problem} /> : null}
      <View style={[layout.row, styles.foot]}>
        <AppText variant="caption" style={layout.fill}>
          {dotted(
            !on && (allowed ? 'Off' : 'Disabled'),
            lastCheckedAt
              ? `Last checked ${formatMoment(lastCheckedAt)}`
              : 'Not checked yet',
          )}
        </AppText>
        <AreaActions area={area} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.ground,
    borderRadius: radius.field,
    gap: space.s,
    paddingHorizontal: space.gutter,
    paddingTop: space.gutter,
    paddingBottom: space.xs,
  },
  foot: {gap: 0, marginTop: -space.xs, marginRight: -space.s},
});

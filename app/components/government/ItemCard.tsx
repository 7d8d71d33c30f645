import type {GovItem} from '@city/contract';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatDay, formatDayAndTime} from '../../common/dates';
import {dotted} from '../../common/lists';
import {layout} from '../../styles/layout';
import {colors} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Icon} from '../../ui/Icon';
import {FeedCard} from '../feed/FeedCard';

const tile = ({type, date}: GovItem): ReactElement =>
  type === 'hearing' ? (
    <>
      <AppText variant="label" color={colors.accentText}>
        {formatDay(date, 'MMM')}
      </AppText>
      <AppText variant="title">{formatDay(date, 'd')}</AppText>
    </>
  ) : (
    <Icon
      name={type === 'decision' ? 'gavel' : 'file-document-outline'}
      size={28}
      color={colors.accentText}
    />
  );

type Props = {item: GovItem};

export function ItemCard({item}: Props): ReactElement {
  const {type, title, body, agency, date, district, near, sourceUrl} = item;
  const [lead, aside] =
    type === 'hearing'
      ? [formatDayAndTime(date, 'EEEE'), body]
      : [body, formatDay(date, 'MMM\u00a0d,\u00a0yyyy')];
  const tint = near ? colors.accentText : colors.secondary;
  return (
    <FeedCard
      title={title}
      page={{url: sourceUrl, title: agency ?? title}}
      tile={tile(item)}>
      {lead ? <AppText>{lead}</AppText> : null}
      <AppText variant="caption">{dotted(agency, aside)}</AppText>
      {district ? (
        <View style={[layout.row, styles.district]}>
          <Icon
            name={near ? 'map-marker' : 'map-marker-outline'}
            size={14}
            color={tint}
          />
          <AppText variant="label" color={tint} style={layout.fill}>
            {district}
          </AppText>
        </View>
      ) : null}
    </FeedCard>
  );
}

const styles = StyleSheet.create({
  district: {gap: 2, marginTop: 2, marginLeft: -2},
});

import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {dotted} from '../../common/lists';
import {alertHeading} from '../../notifications/categories';
import {DAILY_ALERTS} from '../../notifications/raiseAlerts';
import {useAppSelector} from '../../redux/store';
import type {Alert} from '../../services/storage/alerts';
import type {SavedPlace} from '../../services/storage/places';
import {layout} from '../../styles/layout';
import {colors} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {PageLink} from '../browser/PageLink';
import {BlockView} from '../report/blocks/BlockView';
import {Facts} from '../report/blocks/Facts';
import {alertRecordRow} from './alertRecordRow';
import {formatMoment} from './formatMoment';

type Props = {alert: Alert; place: SavedPlace};

export function AlertDetails({alert, place}: Props): ReactElement {
  const navigation = useNavigation();
  const units = useAppSelector(({settings}) => settings.units);
  const {category, title, records, grouped, receivedAt, sample} = alert;
  const rows = records.map(record => alertRecordRow(record, units));
  const only = grouped ? undefined : rows[0];
  return (
    <ScrollView testID="alert-details" contentContainerStyle={layout.page}>
      <View style={layout.tight}>
        <AppText variant="strong" color={colors.accentText}>
          {alertHeading(alert, place)}
        </AppText>
        <AppText variant="title" role="heading" selectable>
          {title}
        </AppText>
        <AppText variant="caption">
          {dotted(
            `Received ${formatMoment(receivedAt)}`,
            sample && 'Sample data',
          )}
        </AppText>
      </View>
      {only && <Facts facts={only.details} />}
      {only && category === 'crime' && (
        <AppText>
          These figures come from reported incidents and are not a safety
          rating.
        </AppText>
      )}
      {only?.link && <PageLink {...only.link} />}
      {grouped > 0 && (
        <>
          <AppText>
            These came after the day’s first {DAILY_ALERTS} alerts.
            {rows.length < grouped && ` ${rows.length} of them are listed.`}
          </AppText>
          <BlockView block={{type: 'rows', rows}} />
        </>
      )}
      <Button
        look="secondary"
        label={`Open the report for ${place.label}`}
        onPress={() => navigation.navigate('Report', {address: place.address})}
      />
    </ScrollView>
  );
}

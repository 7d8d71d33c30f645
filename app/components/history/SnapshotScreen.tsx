import {SECTION_KINDS} from '@city/contract';
import type {StaticScreenProps} from '@react-navigation/native';
import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {formatInstant} from '../../common/dates';
import {compact} from '../../common/lists';
import type {SavedPlace} from '../../services/storage/places';
import {useSnapshots} from '../../services/storage/snapshots';
import {layout} from '../../styles/layout';
import {colors} from '../../styles/tokens';
import {Notice} from '../../ui/Notice';
import {Screen} from '../../ui/Screen';
import {PlaceName} from '../places/PlaceName';
import {SectionBody} from '../report/SectionBody';
import {SectionFrame} from '../report/SectionFrame';
import {parseStoredReport} from './storedReport';

type Props = StaticScreenProps<{place: SavedPlace; id: string}>;

export function SnapshotScreen({route}: Props): ReactElement {
  const {place, id} = route.params;
  const snapshot = useSnapshots(place.id)?.find(each => each.id === id);
  if (!snapshot) {
    return <Screen title="Report">{null}</Screen>;
  }
  const report = parseStoredReport(snapshot.payload);
  const views = Object.values(report).flatMap(section =>
    'view' in section ? section.view : [],
  );
  const [asOf] = views.map(({fetchedAt}) => fetchedAt).sort();
  const about = compact([
    'A past report, as it read on that day.',
    asOf && `Data as of ${formatInstant(asOf)}.`,
    views.some(({sample}) => sample) && 'It shows sample data.',
  ]);
  return (
    <Screen title={`Report of ${format(snapshot.takenAt, 'MMM d, yyyy')}`}>
      <ScrollView
        testID="snapshot"
        style={styles.report}
        contentContainerStyle={layout.page}>
        <PlaceName place={place} />
        <Notice tone="accent" icon="history" text={about.join(' ')} />
        {compact(views.map(({warning}) => warning)).map(warning => (
          <Notice key={warning} tone="danger" text={warning} />
        ))}
        {SECTION_KINDS.map(kind => {
          const section = report[kind];
          return (
            section && (
              <SectionFrame
                key={kind}
                kind={kind}
                status={'view' in section ? 'ok' : 'error'}>
                {'view' in section ? (
                  <SectionBody view={section.view} />
                ) : (
                  <Notice tone="caution" text={section.failure} />
                )}
              </SectionFrame>
            )
          );
        })}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({report: {backgroundColor: colors.ground}});

import type {MapRecord} from '@city/contract';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {layout} from '../../styles/layout';
import {AppText} from '../../ui/AppText';
import {Badge} from '../../ui/Badge';
import {PageLink} from '../browser/PageLink';
import {Facts} from '../report/blocks/Facts';
import {useReader} from '../report/useReader';
import {recordRow} from './model/recordRow';

type Props = {record: MapRecord};

export function PinCard({record}: Props): ReactElement {
  const {title, subtitle, badge, details, link} = recordRow(
    record,
    useReader(),
  );
  const repeated = details.some(({value}) => value === subtitle);
  return (
    <>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="lead">{title}</AppText>
          {subtitle && !repeated ? <AppText>{subtitle}</AppText> : null}
        </View>
        {badge && <Badge {...badge} />}
      </View>
      <View>
        <Facts facts={details} />
        {link && <PageLink {...link} />}
      </View>
    </>
  );
}

import type {GovTopic, SourceStatus} from '@city/contract';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {layout} from '../../styles/layout';
import {AppText} from '../../ui/AppText';
import {PageLink} from '../browser/PageLink';
import {sourceLine} from '../report/model/sourceLines';
import {TOPICS} from './topics';

type Props = {topic: GovTopic; sources: SourceStatus[]};

export function TopicSources({topic, sources}: Props): ReactElement {
  return (
    <View style={layout.tight}>
      <AppText variant="caption">{TOPICS[topic].scope}</AppText>
      {sources
        .filter(({main}) => main)
        .map(sourceLine)
        .map(({name, url, recency}) => (
          <PageLink key={name} label={name} note={recency} url={url} />
        ))}
      <PageLink
        label="City Council bills and meetings"
        note="on the Council’s own site"
        url="https://legistar.council.nyc.gov/Legislation.aspx"
      />
    </View>
  );
}

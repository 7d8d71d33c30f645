import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import {Notice} from '../../../ui/Notice';
import {PageLink} from '../../browser/PageLink';
import type {Block} from '../model/blocks';
import {RecordRow} from '../records/RecordRow';
import {Bars} from './Bars';
import {Columns} from './Columns';
import {Facts} from './Facts';
import {Shares} from './Shares';
import {Sparkline} from './Sparkline';
import {WeekStrip} from './WeekStrip';

type Props = {block: Block};

function content(block: Block): ReactElement {
  switch (block.type) {
    case 'text':
      return <AppText>{block.text}</AppText>;
    case 'notice':
      return <Notice text={block.text} tone={block.tone} />;
    case 'link':
      return <PageLink {...block.link} />;
    case 'facts':
      return <Facts facts={block.facts} />;
    case 'rows':
      return (
        <View>
          {block.rows.map(row => (
            <RecordRow key={row.id} row={row} />
          ))}
        </View>
      );
    case 'bars':
      return <Bars {...block} />;
    case 'shares':
      return <Shares {...block} />;
    case 'columns':
      return <Columns {...block} />;
    case 'sparkline':
      return <Sparkline {...block} />;
    case 'week':
      return <WeekStrip {...block} />;
  }
}

export function BlockView({block}: Props): ReactElement {
  return (
    <View style={styles.block}>
      {block.heading ? (
        <AppText variant="label" role="heading" style={styles.heading}>
          {block.heading}
        </AppText>
      ) : null}
      {content(block)}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {gap: space.s},
  heading: {
    marginTop: space.xs,
    textTransform: 'uppercase',
    letterSpacing: 0.4,
  },
});

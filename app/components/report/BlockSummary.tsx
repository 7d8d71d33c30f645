import type {Address, SectionKind} from '@city/contract';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Card} from '../../ui/Card';
import {SUMMARY_LINES} from './model/sectionNames';
import {SummaryLine} from './SummaryLine';

type Props = {address: Address; onChoose(kind: SectionKind): void};

export function BlockSummary({address, onChoose}: Props): ReactElement {
  return (
    <Card role="region" aria-label="Block summary" style={styles.card}>
      <AppText variant="heading" role="heading" style={styles.heading}>
        Block summary
      </AppText>
      {SUMMARY_LINES.map(({kind, label}) => (
        <SummaryLine
          key={kind}
          kind={kind}
          label={label}
          address={address}
          onPress={() => onChoose(kind)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingBottom: space.xs},
  heading: {marginBottom: space.m},
});

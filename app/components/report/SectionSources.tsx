import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {colors, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Icon} from '../../ui/Icon';
import {Touchable} from '../../ui/Touchable';
import {PageLink} from '../browser/PageLink';
import type {SectionView} from './model/presentSection';

type Props = {view: SectionView};

export function SectionSources({view: {sources, notes}}: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const [first, ...others] = sources;
  return (
    <View style={[layout.ruled, styles.sources]}>
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="label" color={colors.body}>
            Sources and notes
          </AppText>
          {first && !open && (
            <AppText variant="caption">
              {`${first.name}: ${first.recency}`}
              {others.length > 0 && `, and ${others.length} more`}
            </AppText>
          )}
        </View>
        <Icon
          name={open ? 'chevron-up' : 'chevron-down'}
          color={colors.secondary}
        />
      </Touchable>
      {open && notes.map(note => <AppText key={note}>{note}</AppText>)}
      {open &&
        sources.map(({name, url, recency}) => (
          <PageLink key={name} label={name} note={recency} url={url} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sources: {gap: space.s, paddingTop: space.s},
});

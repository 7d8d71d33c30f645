import type {Address, SectionKind} from '@city/contract';
import {useNavigation} from '@react-navigation/native';
import {memo, useDeferredValue, type ReactElement} from 'react';
import {Notice} from '../../ui/Notice';
import {Skeleton} from '../../ui/Skeleton';
import {SECTION_NAMES} from './model/sectionNames';
import {SectionBody} from './SectionBody';
import {SectionFrame} from './SectionFrame';
import {useSection} from './useSection';

type Props = {kind: SectionKind; address: Address};

function LiveSection({kind, address}: Props): ReactElement | null {
  const navigation = useNavigation();
  const section = useSection(kind, address, {unhurried: true});
  // The cards begin below the first screen, which is painted without them.
  if (!useDeferredValue(true, false)) {
    return null;
  }
  const retry = {label: 'Retry', onPress: section.retry};
  return (
    <SectionFrame
      kind={kind}
      status={section.status}
      busy={'view' in section && section.refreshing}>
      {section.status === 'loading' && (
        <Skeleton
          label={`Loading ${SECTION_NAMES[kind].title}`}
          lines={[
            [55, 32],
            [85, 14],
            [100, 64],
            [70, 14],
          ]}
        />
      )}
      {section.status === 'offline' && (
        <Notice
          icon="cloud-off-outline"
          text={section.message}
          action={retry}
        />
      )}
      {section.status === 'error' && (
        <Notice
          tone="caution"
          text={`Could not be checked. ${section.message}`}
          action={retry}
        />
      )}
      {'view' in section && (
        <>
          {section.refreshFailed && (
            <Notice
              tone="caution"
              text="Could not be refreshed, so this is the earlier answer."
              action={retry}
            />
          )}
          <SectionBody
            view={section.view}
            onRetry={section.retry}
            onSeeAll={() => navigation.navigate('Records', {address, kind})}
          />
        </>
      )}
    </SectionFrame>
  );
}

export const SectionCard = memo(LiveSection);

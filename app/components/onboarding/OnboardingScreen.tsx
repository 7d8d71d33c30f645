import {useState, type ReactElement} from 'react';
import {SafeAreaView} from 'react-native-safe-area-context';
import {onboardingFinished} from '../../redux/settings';
import {useAppDispatch} from '../../redux/store';
import {layout} from '../../styles/layout';
import {Button} from '../../ui/Button';
import {Screen} from '../../ui/Screen';
import {LocationPrompt} from './LocationPrompt';
import {OnboardingPager} from './OnboardingPager';

export function OnboardingScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const [prompting, setPrompting] = useState(false);
  const finish = (): void => {
    dispatch(onboardingFinished());
  };
  return (
    <SafeAreaView edges={['bottom']} style={layout.fill}>
      <Screen
        tab
        title="City Data Explorer"
        actions={<Button look="plain" label="Skip" onPress={finish} />}>
        <OnboardingPager onEnd={() => setPrompting(true)} />
        {prompting && <LocationPrompt onDone={finish} />}
      </Screen>
    </SafeAreaView>
  );
}

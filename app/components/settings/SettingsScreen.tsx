import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {billing} from '../../services/billing/billing';
import {layout} from '../../styles/layout';
import {colors} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Screen} from '../../ui/Screen';
import {BillingSimulator} from './BillingSimulator';
import {DataRows} from './DataRows';
import {SettingsGroup} from './SettingsGroup';
import {Subscription} from './Subscription';
import {UnitsPicker} from './UnitsPicker';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <ScrollView contentContainerStyle={layout.page}>
        <Subscription />
        <SettingsGroup title="Units">
          <UnitsPicker />
        </SettingsGroup>
        <SettingsGroup title="Data">
          <DataRows />
        </SettingsGroup>
        <SettingsGroup title="Privacy">
          <AppText variant="lead">
            We never collect, sell or share your data
          </AppText>
          <AppText color={colors.secondary}>
            There is no account and no tracking. Your places and alerts stay on
            this device. An address that you look up goes only to our server,
            which keeps no record of who asked, and to the city’s data service.
            On a phone, Google draws the map and sees the area that it shows.
          </AppText>
        </SettingsGroup>
        {billing.simulate && <BillingSimulator simulate={billing.simulate} />}
      </ScrollView>
    </Screen>
  );
}

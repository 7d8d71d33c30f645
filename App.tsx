import type {ReactElement} from 'react';
import {Shell} from './app/navigation/Shell';
import {Providers} from './app/providers/Providers';

export function App(): ReactElement {
  return (
    <Providers>
      <Shell />
    </Providers>
  );
}

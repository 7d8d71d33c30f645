import {
  configureStore,
  createAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {useDispatch, useSelector} from 'react-redux';
import {readPreference, writePreference} from '../services/storage/preferences';
import {SLICE_SCHEMAS, slicesReducer, type AppState} from './slices';

/** A slice that is left out goes back to its initial state. */
export const stateReplaced = createAction<Partial<AppState>>('stateReplaced');

const NAMES = Object.keys(SLICE_SCHEMAS) as (keyof AppState)[];

export const store = configureStore({
  reducer: (state: AppState | undefined, action: UnknownAction) =>
    slicesReducer(stateReplaced.match(action) ? action.payload : state, action),
  middleware: defaults =>
    defaults().concat(
      ({getState}: {getState(): AppState}) =>
        (next: (action: unknown) => unknown) =>
        (action: unknown) => {
          const before = getState();
          const result = next(action);
          const changed = stateReplaced.match(action)
            ? []
            : NAMES.filter(name => getState()[name] !== before[name]);
          // A choice that cannot be stored still holds until the app is closed.
          changed.forEach(name =>
            writePreference(name, getState()[name]).catch(() => {}),
          );
          return result;
        },
    ),
});

export async function restoreState(): Promise<void> {
  const stored = await Promise.all(
    NAMES.map(async name => [
      name,
      await readPreference<unknown>(name, SLICE_SCHEMAS[name]).catch(
        () => undefined,
      ),
    ]),
  );
  store.dispatch(stateReplaced(Object.fromEntries(stored)));
}

export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppDispatch = useDispatch.withTypes<typeof store.dispatch>();

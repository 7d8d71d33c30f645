import {onlineManager} from '@tanstack/react-query';
import {act, configure} from '@testing-library/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {stateReplaced, store} from '../../redux/store';
import {queryClient} from '../../services/api/queryClient';
import {database} from '../../services/storage/database';
import {serve} from './fakeServer';

// Native libraries are faked at their edge, one to a file in ../__mocks__.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('../../config/databaseName', () => ({DATABASE_NAME: ':memory:'}));

jest.mock('@nozbe/watermelondb/utils/common/logger');

configure({asyncUtilTimeout: 10_000});

// The query client, lists and the tab bar all update from timers, which run for real
// here. One that fires between a test's steps is a step too; `waitFor` covers the rest.
const startTimer = setTimeout;
global.setTimeout = (work, delay, ...values) =>
  startTimer(() => {
    const run = () => {
      work(...values);
    };
    return global.IS_REACT_ACT_ENVIRONMENT ? act(run) : run();
  }, delay);

// Timers that wait to collect unused answers would keep Jest alive.
const {queries, mutations} = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: {...queries, gcTime: Infinity},
  mutations: {...mutations, gcTime: Infinity},
});

beforeEach(async () => {
  serve({});
  queryClient.clear();
  onlineManager.setOnline(true);
  store.dispatch(stateReplaced({}));
  await AsyncStorage.clear();
  await database.write(() => database.unsafeResetDatabase());
});

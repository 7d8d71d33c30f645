import {useMemo} from 'react';
import {useMinute} from '../../common/useMinute';
import {useAppSelector} from '../../redux/store';
import type {Reader} from './model/presenter';

export function useReader(): Reader {
  const units = useAppSelector(state => state.settings.units);
  const now = useMinute();
  return useMemo(() => ({units, now}), [units, now]);
}

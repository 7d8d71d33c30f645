import type {LayerKey, TimeWindow} from '@city/contract';
import {useMemo} from 'react';
import {layersChosen} from '../../redux/layers';
import {useAllowance} from '../../redux/pro';
import {useAppDispatch, useAppSelector} from '../../redux/store';
import {useProGate} from '../paywall/useProGate';

type LayerChoices = {
  enabled: LayerKey[];
  timeWindow: TimeWindow;
  toggle(key: LayerKey): void;
  chooseWindow(timeWindow: TimeWindow): void;
};

export function useLayerChoices(): LayerChoices {
  const dispatch = useAppDispatch();
  const gate = useProGate();
  const allowance = useAllowance('layers');
  const stored = useAppSelector(({layers}) => layers);
  // When Pro lapses, the layers that were turned on first stay on.
  const enabled = useMemo(
    () => stored.enabled.slice(0, allowance),
    [stored.enabled, allowance],
  );
  const enable = (keys: LayerKey[]): void => {
    dispatch(layersChosen({enabled: keys}));
  };
  return {
    enabled,
    timeWindow: stored.timeWindow,
    toggle: key =>
      enabled.includes(key)
        ? enable(enabled.filter(other => other !== key))
        : gate('layers', () => enable([...enabled, key]), enabled.length + 1),
    chooseWindow: timeWindow => dispatch(layersChosen({timeWindow})),
  };
}

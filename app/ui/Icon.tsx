import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {ComponentProps, ReactElement} from 'react';
import {colors} from '../styles/tokens';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

type Props = {name: IconName; size?: number; color?: string};

/** Decorative: whatever holds it gives the name that is read aloud. */
export function Icon({
  name,
  size = 22,
  color = colors.title,
}: Props): ReactElement {
  return (
    <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />
  );
}

import type {Fact} from '../../report/model/blocks';

export const factLine = ({label, value, note}: Fact): string =>
  `${label}: ${value}${note ? ` (${note})` : ''}`;

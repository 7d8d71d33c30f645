import type {LayerKey, TimeWindow} from '@city/contract';
import type {IconName} from '../../../ui/Icon';

type LayerName = {title: string; about: string; icon: IconName};

// prettier-ignore
export const LAYER_NAMES: Record<LayerKey, LayerName> = {
  incidents: {title: 'Incidents', about: 'Reported crime and traffic crashes', icon: 'police-badge'},
  complaints311: {title: '311', about: 'Noise, heat and other complaints', icon: 'phone'},
  restaurants: {title: 'Restaurant grades', about: 'The card in each window', icon: 'silverware-fork-knife'},
  construction: {title: 'Construction', about: 'Permits issued or renewed', icon: 'hammer'},
  closures: {title: 'Street closures', about: 'Permits to close a street for work', icon: 'traffic-cone'},
  violations: {title: 'Building violations', about: 'What housing inspectors found', icon: 'home-alert'},
  rodents: {title: 'Rodent activity', about: 'Rat inspections and treatments', icon: 'rodent'},
  schools: {title: 'Schools', about: 'Public and charter, as listed in 2019–20', icon: 'school'},
  parking: {title: 'Parking regulations', about: 'The signs that the city has mapped', icon: 'parking'},
};

export const WINDOW_NAMES: Record<TimeWindow, {short: string; long: string}> = {
  '24h': {short: '24 h', long: '24 hours'},
  '7d': {short: '7 d', long: '7 days'},
  '30d': {short: '30 d', long: '30 days'},
};

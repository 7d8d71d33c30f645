import type {AlertCategory} from '@city/contract';
import type {Alert} from '../services/storage/alerts';
import type {SavedPlace} from '../services/storage/places';
import type {IconName} from '../ui/Icon';

type Naming = {name: string; one: string; icon: IconName};

export const CATEGORIES: Record<AlertCategory, Naming> = {
  violations: {
    name: 'Violations',
    one: 'Violation',
    icon: 'office-building-outline',
  },
  complaints311: {
    name: '311 complaints',
    one: '311 complaint',
    icon: 'phone-outline',
  },
  streetConditions: {
    name: 'Street conditions',
    one: 'Street condition',
    icon: 'road-variant',
  },
  permits: {name: 'Permits', one: 'Permit', icon: 'crane'},
  crime: {name: 'Crime', one: 'Police figures', icon: 'police-badge-outline'},
};

/** "Violation near Home". */
export const alertHeading = (
  {category, grouped}: Alert,
  {label}: SavedPlace,
): string =>
  `${grouped ? 'More activity' : CATEGORIES[category].one} near ${label}`;

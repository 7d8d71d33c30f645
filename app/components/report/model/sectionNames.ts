import type {SectionKind} from '@city/contract';
import type {IconName} from '../../../ui/Icon';

export const SECTION_NAMES: Record<
  SectionKind,
  {title: string; short: string; icon: IconName}
> = {
  crime: {title: 'Crime', short: 'Crime', icon: 'police-badge-outline'},
  parking: {title: 'Parking rules', short: 'Parking', icon: 'car-outline'},
  violations: {
    title: 'Building violations',
    short: 'Violations',
    icon: 'office-building-outline',
  },
  complaints311: {title: '311 complaints', short: '311', icon: 'phone-outline'},
  rodents: {title: 'Rodent inspections', short: 'Rodents', icon: 'rodent'},
  permits: {title: 'Permits and construction', short: 'Permits', icon: 'crane'},
  restaurants: {
    title: 'Restaurants',
    short: 'Restaurants',
    icon: 'silverware-fork-knife',
  },
  schools: {title: 'Schools', short: 'Schools', icon: 'school-outline'},
  representatives: {
    title: 'Representatives',
    short: 'Representatives',
    icon: 'bank-outline',
  },
  trends: {title: 'Neighborhood trends', short: 'Trends', icon: 'chart-line'},
};

/** The sections that the block summary gives a line to. */
export const SUMMARY_LINES: {kind: SectionKind; label: string}[] = [
  {kind: 'crime', label: 'Crime'},
  {kind: 'violations', label: 'Building'},
  {kind: 'parking', label: 'Parking'},
  {kind: 'schools', label: 'School'},
  {kind: 'complaints311', label: 'Neighborhood conditions'},
];

import type {Representative} from '@city/contract';
import {
  assemblyDistricts,
  stateSenateDistricts,
} from '../../datasets/districts.source.ts';
import {seatRecord} from './seat.ts';

// Neither house of the Legislature publishes an open roster, so these carry no name.

export const assemblySeat = (district: string): Representative =>
  seatRecord({
    office: 'assembly',
    district,
    title: `State Assembly District ${district}`,
    source: assemblyDistricts,
    page: `https://nyassembly.gov/mem/?ad=${district.padStart(3, '0')}`,
  });

export const stateSenateSeat = (district: string): Representative =>
  seatRecord({
    office: 'stateSenate',
    district,
    title: `State Senate District ${district}`,
    source: stateSenateDistricts,
    page: `https://www.nysenate.gov/district/${district}`,
  });

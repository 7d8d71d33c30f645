import type {SectionKind} from '@city/contract';
import {complaints311Presenter} from '../complaints311/complaints311Presenter';
import {crimePresenter} from '../crime/crimePresenter';
import {parkingPresenter} from '../parking/parkingPresenter';
import {permitsPresenter} from '../permits/permitsPresenter';
import {representativesPresenter} from '../representatives/representativesPresenter';
import {restaurantsPresenter} from '../restaurants/restaurantsPresenter';
import {rodentsPresenter} from '../rodents/rodentsPresenter';
import {schoolsPresenter} from '../schools/schoolsPresenter';
import {trendsPresenter} from '../trends/trendsPresenter';
import {violationsPresenter} from '../violations/violationsPresenter';
import type {Presenter} from './presenter';

export const PRESENTERS: {[K in SectionKind]: Presenter<K>} = {
  complaints311: complaints311Presenter,
  crime: crimePresenter,
  parking: parkingPresenter,
  permits: permitsPresenter,
  representatives: representativesPresenter,
  restaurants: restaurantsPresenter,
  rodents: rodentsPresenter,
  schools: schoolsPresenter,
  trends: trendsPresenter,
  violations: violationsPresenter,
};

import {unpublished} from '../model/phrases';
import type {Presenter} from '../model/presenter';

export const schoolsPresenter: Presenter<'schools'> = {
  order: 'newest',
  account: () => unpublished(''),
  row: ({id, title}) => ({id, title, details: [], tags: []}),
};

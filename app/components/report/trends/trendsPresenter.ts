import {unpublished} from '../model/phrases';
import type {Presenter} from '../model/presenter';

export const trendsPresenter: Presenter<'trends'> = {
  order: 'newest',
  account: () => unpublished(''),
  row: ({id, title}) => ({id, title, details: [], tags: []}),
};

import {unpublished} from '../model/phrases';
import type {Presenter} from '../model/presenter';

export const rodentsPresenter: Presenter<'rodents'> = {
  order: 'newest',
  account: () => unpublished(''),
  row: ({id, title}) => ({id, title, details: [], tags: []}),
};

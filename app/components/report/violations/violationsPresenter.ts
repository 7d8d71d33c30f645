import {unpublished} from '../model/phrases';
import type {Presenter} from '../model/presenter';

export const violationsPresenter: Presenter<'violations'> = {
  order: 'newest',
  account: () => unpublished(''),
  row: ({id, title}) => ({id, title, details: [], tags: []}),
};

import {unpublished} from '../model/phrases';
import type {Presenter} from '../model/presenter';

export const parkingPresenter: Presenter<'parking'> = {
  order: 'newest',
  account: () => unpublished(''),
  row: ({id, title}) => ({id, title, details: [], tags: []}),
};

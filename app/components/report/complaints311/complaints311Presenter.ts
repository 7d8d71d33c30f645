import {unpublished} from '../model/phrases';
import type {Presenter} from '../model/presenter';

export const complaints311Presenter: Presenter<'complaints311'> = {
  order: 'newest',
  account: () => unpublished(''),
  row: ({id, title}) => ({id, title, details: [], tags: []}),
};

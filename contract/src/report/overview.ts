import {partSchema} from './base.ts';

export const overviewSchema = partSchema.meta({id: 'Overview'});

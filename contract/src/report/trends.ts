import {partSchema} from './base.ts';

export const trendsSchema = partSchema.meta({id: 'Trends'});

import {partSchema} from './base.ts';

export const representativesSchema = partSchema.meta({id: 'Representatives'});

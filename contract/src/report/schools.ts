import {partSchema} from './base.ts';

export const schoolsSchema = partSchema.meta({id: 'Schools'});

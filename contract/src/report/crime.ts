import {partSchema} from './base.ts';

export const crimeSchema = partSchema.meta({id: 'Crime'});

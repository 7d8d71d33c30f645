import {partSchema} from './base.ts';

export const rodentsSchema = partSchema.meta({id: 'Rodents'});

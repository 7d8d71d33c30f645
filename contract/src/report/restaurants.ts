import {partSchema} from './base.ts';

export const restaurantsSchema = partSchema.meta({id: 'Restaurants'});

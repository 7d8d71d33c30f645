import type {Borough} from '@city/contract';
import {Model} from '@nozbe/watermelondb';
import {field} from '@nozbe/watermelondb/decorators';

export class PlaceModel extends Model {
  static table = 'places';

  @field('label') label!: string;
  @field('address') address!: string;
  @field('borough') borough!: Borough;
  @field('lat') lat!: number;
  @field('lon') lon!: number;
  @field('bbl') bbl!: string | null;
  @field('bin') bin!: string | null;
  @field('created_at') createdAt!: number;
}

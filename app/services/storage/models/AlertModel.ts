import type {AlertCategory} from '@city/contract';
import {Model} from '@nozbe/watermelondb';
import {field, json} from '@nozbe/watermelondb/decorators';
import {z} from 'zod';

// Apart from the server's contract, so that a change there leaves old alerts readable.
const alertRecordSchema = z.object({
  id: z.string(),
  title: z.string(),
  source: z.string(),
  detail: z.string().optional(),
  status: z.string().optional(),
  date: z.string().optional(),
  period: z.object({from: z.string(), to: z.string()}).optional(),
  address: z.string().optional(),
  distanceM: z.number().optional(),
  sourceUrl: z.string().optional(),
});
export type AlertRecord = z.infer<typeof alertRecordSchema>;

const recordsSchema = z.array(alertRecordSchema).catch([]);

export class AlertModel extends Model {
  static table = 'alerts';

  @field('watch_area_id') watchAreaId!: string;
  @field('category') category!: AlertCategory;
  @field('title') title!: string;
  @field('record_id') recordId!: string;
  @json('records', stored => recordsSchema.parse(stored), {memo: true})
  records!: AlertRecord[];
  /** How many records a day's summary stands for; 0 in any other alert. */
  @field('grouped') grouped!: number;
  @field('sample') sample!: boolean;
  @field('received_at') receivedAt!: number;
  @field('is_read') read!: boolean;
  @field('announced') announced!: boolean;
}

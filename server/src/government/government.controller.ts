import {
  apiErrorSchema,
  GOV_TOPICS,
  govListSchema,
  govQuerySchema,
  type GovList,
  type GovQuery,
  type GovTopic,
} from '@city/contract';
import {Controller, Get, Param, Query} from '@nestjs/common';
import {ApiDefaultResponse, ApiOkResponse} from '@nestjs/swagger';
import {z} from 'zod';
import {GovernmentService} from './government.service.ts';

const topicSchema = z.enum(
  GOV_TOPICS,
  `The topic must be ${GOV_TOPICS.join(' or ')}`,
);

@Controller('government')
export class GovernmentController {
  constructor(private readonly government: GovernmentService) {}

  @Get(':topic')
  @ApiOkResponse({standardSchema: govListSchema})
  @ApiDefaultResponse({standardSchema: apiErrorSchema})
  list(
    @Param('topic', {schema: topicSchema}) topic: GovTopic,
    @Query({schema: govQuerySchema}) {lat, lon}: GovQuery,
  ): Promise<GovList> {
    const placed = lat !== undefined && lon !== undefined;
    return this.government.list(topic, placed ? {lat, lon} : undefined);
  }
}

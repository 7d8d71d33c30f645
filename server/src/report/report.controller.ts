import {
  apiErrorSchema,
  PART_KINDS,
  PART_SCHEMAS,
  reportQuerySchema,
  type PartKind,
  type ReportPart,
  type ReportQuery,
} from '@city/contract';
import {negotiate} from '@fastify/accept-negotiator';
import {Controller, Get, Param, Query, Res} from '@nestjs/common';
import {ApiDefaultResponse, ApiOkResponse} from '@nestjs/swagger';
import type {FastifyReply} from 'fastify';
import {z} from 'zod';
import {unpack, type PackedPage} from './packed-page.ts';
import {ReportService} from './report.service.ts';

const kindSchema = z.enum(
  PART_KINDS,
  `The section must be one of ${PART_KINDS.join(', ')}`,
);

@Controller('report')
export class ReportController {
  constructor(private readonly reports: ReportService) {}

  @Get(':section')
  @ApiOkResponse({standardSchema: z.union(Object.values(PART_SCHEMAS))})
  @ApiDefaultResponse({standardSchema: apiErrorSchema})
  async section(
    @Param('section', {schema: kindSchema}) kind: PartKind,
    @Query({schema: reportQuerySchema}) query: ReportQuery,
    @Res({passthrough: true}) reply: FastifyReply,
  ): Promise<PackedPage | ReportPart> {
    const page = await this.reports.page(kind, query);
    reply
      .type('application/json; charset=utf-8')
      .header('Vary', 'Accept-Encoding');
    if (!negotiate(reply.request.headers['accept-encoding'] ?? '', ['gzip'])) {
      return unpack(page);
    }
    reply.header('Content-Encoding', 'gzip');
    return page;
  }
}

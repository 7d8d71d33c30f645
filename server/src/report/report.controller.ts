import {
  apiErrorSchema,
  PART_KINDS,
  PART_SCHEMAS,
  reportQuerySchema,
  type PartKind,
  type ReportPart,
  type ReportQuery,
} from '@city/contract';
import {Controller, Get, Param, Query} from '@nestjs/common';
import {ApiDefaultResponse, ApiOkResponse} from '@nestjs/swagger';
import {z} from 'zod';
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
  section(
    @Param('section', {schema: kindSchema}) kind: PartKind,
    @Query({schema: reportQuerySchema}) query: ReportQuery,
  ): Promise<ReportPart> {
    return this.reports.page(kind, query);
  }
}

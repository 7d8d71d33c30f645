import {apiErrorSchema, newsSchema, type News} from '@city/contract';
import {Controller, Get} from '@nestjs/common';
import {ApiDefaultResponse, ApiOkResponse} from '@nestjs/swagger';
import {NewsService} from './news.service.ts';

@Controller('news')
export class NewsController {
  constructor(private readonly news: NewsService) {}

  @Get()
  @ApiOkResponse({standardSchema: newsSchema})
  @ApiDefaultResponse({standardSchema: apiErrorSchema})
  latest(): Promise<News> {
    return this.news.latest();
  }
}

import {Module} from '@nestjs/common';
import {LayersController} from './layers.controller.ts';
import {LayersService} from './layers.service.ts';

@Module({controllers: [LayersController], providers: [LayersService]})
export class LayersModule {}

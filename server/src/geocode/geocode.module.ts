import {Module} from '@nestjs/common';
import {GeocodeController} from './geocode.controller.ts';
import {GeocodeService} from './geocode.service.ts';

@Module({controllers: [GeocodeController], providers: [GeocodeService]})
export class GeocodeModule {}

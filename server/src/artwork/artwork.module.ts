import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module.ts';
import { ArtworkController } from './artwork.controller.ts';
import { ArtworkService } from './artwork.service.ts';

@Module({ imports: [CatalogModule], controllers: [ArtworkController], providers: [ArtworkService] })
export class ArtworkModule {}

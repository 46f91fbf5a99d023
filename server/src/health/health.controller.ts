import { Controller, Get } from '@nestjs/common';
import { z } from 'zod';
import { Public } from '../auth/auth.decorators.ts';
import { Database } from '../database/database.ts';
import { Returns } from '../http/returns.decorator.ts';

const healthSchema = z.object({ status: z.literal('ok') });

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @Public()
  @Returns(healthSchema)
  async getHealth(): Promise<z.infer<typeof healthSchema>> {
    await this.database.query('SELECT 1');
    return { status: 'ok' };
  }
}

import type { INestApplication } from '@nestjs/common';
import { Database } from '../../../src/database/database.ts';
import { GuidesRepository, type StoredGuide } from '../../../src/guides/guides.repository.ts';
import { createText } from '../sample-text.ts';
import { createSampleTimeGetter } from '../sample-time.ts';
import { EGG_POOLS } from './egg-pools.ts';
import { RESEARCH_TASKS } from './research-tasks.ts';
import { VILLAIN_LINEUPS } from './villain-lineups.ts';

const PROMO_CODES = [
  {
    code: 'SAMPLEBALLS',
    reward: createText(
      '20 Great Balls and a Lucky Egg',
      '20 Super Balls y un Huevo Suerte',
      '20 Grandes Bolas e um Ovo da Sorte',
      'スーパーボール20個としあわせタマゴ1個',
    ),
  },
  {
    code: 'SAMPLESCARF',
    reward: createText(
      'A winter scarf for your avatar',
      'Una bufanda para tu avatar',
      'Um cachecol para o seu avatar',
      '着せ替えアイテム「冬のマフラー」',
    ),
  },
];

export async function loadSampleGuides(app: INestApplication, nowMs: number): Promise<void> {
  const getTime = createSampleTimeGetter(nowMs);
  const createFields = <Kind extends string>(
    kind: Kind,
    index: number,
    validTo: string | null = null,
  ) => ({
    id: `sample-${kind}-${String(index + 1).padStart(2, '0')}`,
    kind,
    validTo,
    isPublished: true,
    isSample: true,
    updatedAt: getTime(-7, 12),
  });
  const guides: StoredGuide[] = [
    ...EGG_POOLS.map((payload, index) => ({ ...createFields('egg', index), payload })),
    ...RESEARCH_TASKS.map((payload, index) => ({
      ...createFields('research', index, payload.category === 'event' ? getTime(7, 20) : null),
      payload,
    })),
    ...VILLAIN_LINEUPS.map((payload, index) => ({ ...createFields('rocket', index), payload })),
    ...PROMO_CODES.map((payload, index) => ({
      ...createFields('promo', index, index === 0 ? getTime(20, 12) : null),
      payload,
    })),
  ];
  await app.get(Database).runTransaction(async transaction => {
    await transaction.query('DELETE FROM guides WHERE is_sample');
    await app.get(GuidesRepository).upsert(guides, transaction);
  });
}

import sharp from 'sharp';
import { beforeEach } from 'vitest';
import { MediaService } from '../../../src/media/media.service.ts';
import { buildAdminEvent } from '../admin.ts';
import { buildCreature } from '../build-creature.ts';
import { setUpRaids } from '../raid-players.ts';

export const IDLE_BOSS_ID = 'idle-boss';
export const IMAGE = await sharp({
  create: { width: 8, height: 8, channels: 3, background: 'red' },
})
  .png()
  .toBuffer();

const SMALL_BODY_BYTES = '100000';
const SETTINGS = {
  MAX_BODY_BYTES: SMALL_BODY_BYTES,
  MAX_IMPORT_BYTES: SMALL_BODY_BYTES,
  MAX_MEDIA_BYTES: SMALL_BODY_BYTES,
};

/**
 * Runs a server on which each test starts with private data of every kind. `owner` has a
 * collection and hosts a room that `guest` waits in, `editor` has a draft, `outsider` has nothing.
 */
export function setUpPrivateData() {
  const { server, saveBoss, createPlayer, createJoiner } = setUpRaids(SETTINGS);
  const data = {};

  beforeEach(async () => {
    await server.query('TRUNCATE events, content_changes, rate_limits, sign_in_codes');
    await saveBoss({ id: IDLE_BOSS_ID });
    const owner = await createPlayer({ email: 'owner@example.com', isSubscriber: true });
    const editor = await createPlayer({ email: 'editor@example.com', isEditor: true });
    const creature = buildCreature({ nickname: 'Nickname42' });
    await owner.request('PUT', `/creatures/${creature.id}`, creature);
    const room = (await owner.host({ admitsAutomatically: false })).body;
    const guest = await createJoiner();
    const draft = buildAdminEvent({ name: { en: 'Unannounced' }, isPublished: false });

    Object.assign(data, {
      owner,
      editor,
      guest,
      outsider: await createPlayer(),
      creature,
      room,
      mediaId: await server.app.get(MediaService).saveScreenshot(owner.id, IMAGE),
      draft: (await editor.request('POST', '/admin/records/events', draft)).body,
      change: (await editor.request('GET', '/admin/changes')).body.changes[0],
      privateTexts: [
        ...[owner, guest].flatMap(({ id, trainerName, trainerCode }) => [
          id,
          `"${trainerName}"`,
          trainerCode,
        ]),
        'owner@example.com',
        'editor@example.com',
        creature.nickname,
        draft.name.en,
        guest.ticketId,
      ],
    });
  });

  /** Returns each row of each table as `<table> <JSON>`. */
  async function listRows() {
    const tables = await server.query(
      "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
    );
    const selects = tables.map(
      ({ tablename }) => `SELECT '${tablename} ' || to_jsonb(t)::text AS text FROM ${tablename} t`,
    );
    return (await server.query(`${selects.join(' UNION ALL ')} ORDER BY 1`)).map(row => row.text);
  }

  return { server, data, listRows };
}

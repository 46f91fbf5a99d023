import { findDevSources } from '../findDevSources';

const PROJECT_ROOT = '/home/dev/dexday';

test.each(['dev/fakes/push.ts', 'server/dev/main.ts'])('%s is a dev source', source => {
  expect(findDevSources([`${PROJECT_ROOT}/${source}`], PROJECT_ROOT)).toEqual([source]);
});

test.each(['src/device.ts', 'node_modules/library/dev/index.js'])('%s is no dev source', source => {
  expect(findDevSources([`${PROJECT_ROOT}/${source}`], PROJECT_ROOT)).toEqual([]);
});

import { useState } from 'react';
import type { RaidBoss } from '../../../../domain/src';
import { type CounterConditions, DEFAULT_CONDITIONS } from '../utils/counterConditions';
import { BossMoves } from './BossMoves';
import { DeferredContent } from './DeferredContent';
import { OwnedTeamSection } from './OwnedTeamSection';
import { TopCounters } from './TopCounters';

/** The sections that need `canRankCounters`. The conditions apply to both rankings. */
export function BossBattle({ boss }: { boss: RaidBoss }) {
  const [conditions, setConditions] = useState(DEFAULT_CONDITIONS);
  const changeConditions = (changes: Partial<CounterConditions>) =>
    setConditions(current => ({ ...current, ...changes }));
  return (
    <>
      <OwnedTeamSection boss={boss} conditions={conditions} />
      <DeferredContent>
        <TopCounters boss={boss} conditions={conditions} onChangeConditions={changeConditions} />
        <BossMoves boss={boss} />
      </DeferredContent>
    </>
  );
}

// The English labels, which the app's locale and the admin tool share.
import type { ResearchTask, VillainLineup } from './guide.ts';

export const RESEARCH_CATEGORY_LABELS: Record<ResearchTask['category'], string> = {
  event: 'Event tasks',
  catch: 'Catching',
  throw: 'Throwing',
  battle: 'Battling',
  explore: 'Exploring',
  training: 'Training',
  buddy: 'Buddy and friends',
  rocket: 'Villains',
  other: 'Other tasks',
};

export const VILLAIN_RANK_LABELS: Record<VillainLineup['rank'], string> = {
  boss: 'Boss',
  leader: 'Leader',
  grunt: 'Grunt',
};

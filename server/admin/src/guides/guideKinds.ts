import { ClipboardList, Egg, type LucideIcon, ShieldAlert, Ticket } from 'lucide-react';
import type { EggPool, GuideKind } from '../../../../domain/src/index.ts';
import type { AdminGuide } from '../api/types.ts';

export const GUIDE_KIND_LABELS: Record<GuideKind, { label: string; icon: LucideIcon }> = {
  egg: { label: 'Egg pool', icon: Egg },
  research: { label: 'Research task', icon: ClipboardList },
  rocket: { label: 'Villain lineup', icon: ShieldAlert },
  promo: { label: 'Promo code', icon: Ticket },
};

export const EGG_SOURCE_LABELS: Record<EggPool['source'], string> = {
  standard: 'Standard',
  adventure_sync: 'Adventure Sync',
  gift_exchange: 'Gift exchange',
};

const COMMON_FIELDS = { id: '', validTo: null, isPublished: false };

export const BLANK_GUIDES: Record<GuideKind, AdminGuide> = {
  egg: {
    ...COMMON_FIELDS,
    kind: 'egg',
    payload: { distanceKm: 2, source: 'standard', entries: [] },
  },
  research: {
    ...COMMON_FIELDS,
    kind: 'research',
    payload: { category: 'catch', task: { en: '' }, encounters: [], items: [] },
  },
  rocket: {
    ...COMMON_FIELDS,
    kind: 'rocket',
    payload: {
      rank: 'grunt',
      name: { en: '' },
      quote: null,
      type: null,
      slots: [true, false, false].map(isCatchable => ({ options: [], isCatchable })),
    },
  },
  promo: { ...COMMON_FIELDS, kind: 'promo', payload: { code: '', reward: { en: '' } } },
};

export function formatGuide({ kind, payload }: AdminGuide): string {
  switch (kind) {
    case 'egg':
      return `${payload.distanceKm} km eggs · ${EGG_SOURCE_LABELS[payload.source]}`;
    case 'research':
      return payload.task.en ?? '';
    case 'rocket':
      return payload.name.en ?? '';
    case 'promo':
      return payload.code ?? '';
  }
}

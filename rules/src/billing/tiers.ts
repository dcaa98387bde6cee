import { compareText } from '../names';
import type { Tier } from '../records/types';
import type { LimitName, Refusal } from '../refusal';

export interface TierAllowance {
  groups: number;
  championships: number;
  /** Archived teams aside. */
  teams: number;
  /** Per group, invited ones included. */
  coorganizers: number;
  photos: boolean;
  /** Whether shared images carry the app's footer. */
  footer: boolean;
}

const BASIC = {
  groups: 3,
  championships: Infinity,
  teams: Infinity,
  coorganizers: 0,
  photos: false,
  footer: true,
};

export const TIER_ALLOWANCES: Record<Tier, TierAllowance> = {
  free: { ...BASIC, groups: 1, championships: 1, teams: 8 },
  basic: BASIC,
  pro: { ...BASIC, coorganizers: 5, photos: true },
  premium: { ...BASIC, coorganizers: Infinity, photos: true, footer: false },
};

export const TIER_NAMES: Record<Tier, string> = {
  free: 'Free',
  basic: 'Basic',
  pro: 'Pro',
  premium: 'Premium',
};

interface Dated {
  id: string;
  createdAt: string;
}

/** What a group's owner has, over all the groups they own, deleted records aside. */
export interface TierUsage {
  tier: Tier;
  groups: readonly Dated[];
  championships: readonly Dated[];
  activeTeams: number;
  /** In the group that is being added to. */
  coorganizers: number;
}

/** Something new. Bringing a team out of the archive, or changing a photo, counts as new. */
export type Addition =
  | { kind: 'group' }
  | { kind: 'team' | 'athlete' | 'championship' | 'photo'; groupId: string }
  | {
      kind: 'coorganizer';
      groupId: string;
      /** Has an invite already, which holds while those who have joined leave a place. */
      isInvited?: boolean;
    }
  | { kind: 'match'; groupId: string; championshipId: string };

const NOUNS = {
  groups: 'group',
  championships: 'championship',
  teams: 'team',
  coorganizers: 'co-organizer',
  photos: 'crests or photo',
};

const overLimit = (tier: Tier, limit: LimitName, detail = ''): Refusal => {
  const allowed = Number(TIER_ALLOWANCES[tier][limit]);
  const amount = `${allowed || 'no'} ${NOUNS[limit]}${allowed === 1 ? '' : 's'}`;
  return {
    code: 'tier_limit',
    limit,
    message: `The ${TIER_NAMES[tier]} tier includes ${amount}${detail}.`,
  };
};

/** After a downgrade the oldest stay within the limit. */
const isAboveLimit = (
  id: string,
  items: readonly Dated[],
  allowed: number,
): boolean =>
  items.length > allowed &&
  [...items]
    .sort(
      (a, b) =>
        Date.parse(a.createdAt) - Date.parse(b.createdAt) ||
        compareText(a.id, b.id),
    )
    .findIndex(item => item.id === id) >= allowed;

/** Only additions are ever refused: recording and finishing an existing match are not. */
export const checkTier = (
  addition: Addition,
  usage: TierUsage,
): Refusal | null => {
  const { tier } = usage;
  const allowed = TIER_ALLOWANCES[tier];
  const when = (
    reached: boolean,
    limit: LimitName,
    detail?: string,
  ): Refusal | null => (reached ? overLimit(tier, limit, detail) : null);
  const closed = ', so nothing new can be added to this one';

  if (addition.kind === 'group') {
    return when(usage.groups.length >= allowed.groups, 'groups');
  }
  if (isAboveLimit(addition.groupId, usage.groups, allowed.groups)) {
    return overLimit(tier, 'groups', closed);
  }
  switch (addition.kind) {
    case 'team':
      return when(usage.activeTeams >= allowed.teams, 'teams');
    case 'championship':
      return when(
        usage.championships.length >= allowed.championships,
        'championships',
      );
    case 'coorganizer':
      return when(usage.coorganizers >= allowed.coorganizers, 'coorganizers');
    case 'photo':
      return when(!allowed.photos, 'photos');
    case 'match':
      return when(
        isAboveLimit(
          addition.championshipId,
          usage.championships,
          allowed.championships,
        ),
        'championships',
        closed,
      );
    case 'athlete':
      return null;
  }
};

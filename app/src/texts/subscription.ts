import {
  TIER_ALLOWANCES,
  TIER_NAMES,
  type LimitName,
  type Tier,
  type TierAllowance,
} from '@league/rules';
import { counted } from './setup';

const allowed = (count: number, noun: string): string =>
  count === 0 || count === Infinity
    ? `${count ? 'unlimited' : 'no'} ${noun}s`
    : counted(count, noun);

const FEATURES: Record<keyof TierAllowance, (has: TierAllowance) => string> = {
  groups: ({ groups }) => allowed(groups, 'group'),
  championships: ({ championships }) => allowed(championships, 'championship'),
  teams: ({ teams }) => allowed(teams, 'team'),
  coorganizers: ({ coorganizers }) =>
    allowed(coorganizers, 'co-organizer') + (coorganizers ? ' per group' : ''),
  photos: ({ photos }) =>
    photos ? 'crests and photos' : 'no crests or photos',
  footer: ({ footer }) =>
    `shared images ${footer ? 'with' : 'without'} the app's footer`,
};

const feature = (tier: Tier, name: keyof TierAllowance): string =>
  FEATURES[name](TIER_ALLOWANCES[tier]);

export const subscriptionTexts = {
  title: 'Subscription',
  tiers: 'Tiers',
  current: 'Current',
  currentTier: (tier: Tier): string => `Current tier: ${TIER_NAMES[tier]}`,
  feature,
  addsTo: (tier: Tier): string => `All of ${TIER_NAMES[tier]}, and:`,
  noPayment: 'This version takes no payment: choosing a tier switches it on.',
  choose: (tier: Tier): string => `Choose ${TIER_NAMES[tier]}`,
  isCurrent: (tier: Tier): string => `You are on ${TIER_NAMES[tier]}`,
  restore: 'Restore purchases',
  changed: (tier: Tier): string => `Your tier is ${TIER_NAMES[tier]}.`,
  reached: (tier: Tier, limit: LimitName): string =>
    `The ${TIER_NAMES[tier]} tier includes ${feature(tier, limit)}.`,
  upgradeTo: (tier: Tier): string => `${TIER_NAMES[tier]} lifts this limit.`,
  noHigher: 'No tier includes more, so delete one to make room.',
  ownerMustUpgrade: "The group's owner must upgrade",
  downgrade: (tier: Tier) => ({
    title: `Change to ${TIER_NAMES[tier]}?`,
    message:
      'Nothing is hidden or deleted, and you can still record your existing matches. You cannot add more of what is over the limits.',
    confirmLabel: `Change to ${TIER_NAMES[tier]}`,
  }),
};

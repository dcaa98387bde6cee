export * from './adjustments';
export * from './days';
export * from './matches';
export * from './session';
export * from './setUp';
export * from './tiers';
export * from './unlisted';

export * from './adjustments';
export * from './days';
export * from './matches';
export * from './pictures';
export * from './session';
export * from './setUp';
export * from './tiers';
export * from './unlisted';

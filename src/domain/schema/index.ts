export * from './achievement';
export * from './assignment';
export * from './device';
export * from './fields';
export * from './focus';
export * from './mark';
export * from './reminder';
export * from './series';
export * from './settings';
export * from './subject';
export * from './tables';

/** The impure inputs of a write, passed in so that the rules stay pure. */
export interface WriteContext {
  now: Date;
  createId: () => string;
}

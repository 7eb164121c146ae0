import { evaluateAchievements } from '@/domain/achievements';
import { describeAchievement } from '@/formatting/descriptions';

import type { StoreContext } from './context';

const MEASURED_TABLES = ['assignments', 'marks', 'sessions'] as const;

/** Follows the store: evaluates achievements after a relevant write, once the gesture has been rendered. */
export function trackAchievements({ store, services: { clock } }: StoreContext): void {
  function updateAchievements(): void {
    const { tables, pendingUnlocks } = store.getState();
    const { achievements, unlockedKeys } = evaluateAchievements(tables, clock.now(), describeAchievement);
    if (achievements === tables.achievements) return;
    store.setState({
      tables: { ...tables, achievements },
      pendingUnlocks: [...pendingUnlocks, ...unlockedKeys],
    });
  }

  store.subscribe(({ tables }, previous) => {
    // Loading has just evaluated them.
    if (previous.status !== 'ready') return;
    if (MEASURED_TABLES.some((name) => tables[name] !== previous.tables[name]))
      clock.runWhenIdle(updateAchievements);
  });
}

import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Tables } from '@/domain/schema';
import type { Formatter } from '@/formatting/formatter';
import type { Services } from '@/services';
import type { Planner, PlannerActions } from '@/store/planner';
import type { PlannerState } from '@/store/state';

export const PlannerContext = createContext<Planner | null>(null);

export function usePlanner(): Planner {
  const planner = useContext(PlannerContext);
  if (!planner) throw new Error('usePlanner was called outside PlannerContext');
  return planner;
}

export function usePlannerState<Value>(selector: (state: PlannerState) => Value): Value {
  return useStore(usePlanner().store, selector);
}

export function useTable<Name extends keyof Tables>(name: Name): Tables[Name] {
  return usePlannerState((state) => state.tables[name]);
}

export function useFormatter(): Formatter {
  return usePlannerState((state) => state.formatter);
}

export function useActions(): PlannerActions {
  return usePlanner().actions;
}

export function useServices(): Services {
  return usePlanner().services;
}

import { useAppState } from './useAppStore';

/** The arguments that most rules about plans take. */
export function useQuotaHistory() {
  const history = useAppState(({ plans, pauses }) => ({ plans, pauses }));
  const todayKey = useAppState((state) => state.todayKey);
  return { history, todayKey };
}

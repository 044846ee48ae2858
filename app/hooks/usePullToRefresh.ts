import { useSubmission } from '@app/hooks/useSubmission';

/** Shows the spinner only for a pull, and not for a refetch in the background. */
export function usePullToRefresh(refetch: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const { isBusy, submit } = useSubmission();
  return { refreshing: isBusy, onRefresh: () => void submit(refetch) };
}

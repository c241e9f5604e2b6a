import { receiptListQuerySchema, receiptViewSchema } from '@finish-tally/core/schemas/receipt';
import { useNavigation, useRoute, type NavigationProp } from '@react-navigation/native';
import type { z } from 'zod';

const filterViewSchema = receiptViewSchema.exclude(['all', 'unfinished']);
export const FILTER_VIEWS = filterViewSchema.options;

const feedFilterSchema = receiptListQuerySchema
  .pick({ userId: true, projectId: true })
  .extend({ view: filterViewSchema.optional() })
  .catch({});
type FeedFilter = z.infer<typeof feedFilterSchema>;
type FeedParams = Partial<Record<keyof FeedFilter, string>>;

/** The filter lives in the route's params, so that "Needs you" and a browser's address can open it. */
export function useFeedFilter(): [FeedFilter, (changes: FeedParams) => void] {
  const navigation = useNavigation<NavigationProp<{ receipts: FeedParams }>>();
  return [feedFilterSchema.parse(useRoute().params), (changes) => navigation.setParams(changes)];
}
